import { describe, expect, it } from 'vitest';
import {
  createDatexXml,
  createLineLocation,
  createPointLocation,
  importTrafficRecords,
} from './support/datex.js';
import { createTestContext } from './support/testContext.js';

const CODED_LOCATION =
  '<locationReference><alertCPoint><specificLocation>7</specificLocation></alertCPoint></locationReference>';
const DELAY = '<impact><delays><delayTimeValue>840.0</delayTimeValue></delays></impact>';
const createManagement = code =>
  `<roadOrCarriagewayOrLaneManagementType>${code}</roadOrCarriagewayOrLaneManagementType>`;
const createComment = (values, type = 'description') =>
  `<generalPublicComment><comment><values>${values}</values></comment><commentType>${type}</commentType></generalPublicComment>`;
const createPeriod = (start, end) =>
  `<validPeriod><startOfPeriod>${start}</startOfPeriod><endOfPeriod>${end}</endOfPeriod></validPeriod>`;

const listEvents = async api => (await api.get('/traffic')).body.items;
const listEventIds = async api => (await listEvents(api)).map(event => event.id);

async function createTrafficContext(records) {
  const testContext = await createTestContext();
  const importResult = await importTrafficRecords(testContext, records);
  return { ...testContext, ...importResult, events: await listEvents(testContext.api) };
}

describe('import traffic', () => {
  it('reads position, road, direction, delay and times', async () => {
    const road = '<roadNumber>A23</roadNumber><directionBoundAtPoint>southBound</directionBoundAtPoint>';
    const location = createPointLocation(48.19, 16.41, road);

    const { events } = await createTrafficContext([
      {
        id: 'jam',
        recordType: 'AbnormalTraffic',
        location,
        start: '2027-01-12T08:40:00+01:00',
        detail: DELAY,
      },
    ]);

    expect(events).toMatchObject([
      {
        type: 'jam',
        lat: 48.19,
        lng: 16.41,
        roadRef: 'A23',
        direction: 'south',
        delaySeconds: 840,
        start: '2027-01-12T07:40:00.000Z',
        end: null,
        isPlanned: false,
      },
    ]);
  });

  it('types a traffic measure by its effect, else by its cause', async () => {
    const recordType = 'RoadOrCarriagewayOrLaneManagement';
    const cause = '<cause><causeType>roadMaintenance</causeType></cause>';

    const { events } = await createTrafficContext([
      { id: 'road', recordType, detail: cause + createManagement('roadClosed') },
      { id: 'lane', recordType, detail: cause + createManagement('laneClosures') },
      { id: 'weight', recordType, detail: createManagement('weightRestrictionInOperation') },
    ]);

    expect(events.map(event => event.type)).toEqual(['closure', 'roadworks', 'other']);
  });

  it('takes the German public comment and omits internal notes', async () => {
    const detail =
      createComment(
        '<value lang="en">Jam</value><value lang="de-at">Stau bei M&#246;dling &amp; Baden</value>',
      ) + createComment('<value lang="de">Nur intern</value>', 'internalNote');

    const { events } = await createTrafficContext([{ id: 'jam', detail }]);

    expect(events[0].description).toBe('Stau bei Mödling & Baden');
  });

  it('places a linear event at the start of its line', async () => {
    const { api } = await createTrafficContext([
      { id: 'line', location: createLineLocation('48.1 16.3 48.2 16.4') },
    ]);

    const response = await api.get('/traffic/line');

    expect(response.body).toMatchObject({ lat: 48.1, lng: 16.3, polyline: expect.any(String) });
  });

  it('labels roadworks that start next month as planned, without a delay', async () => {
    const { events } = await createTrafficContext([
      { id: 'works', recordType: 'MaintenanceWorks', start: '2027-02-15T06:00:00Z', detail: DELAY },
    ]);

    expect(events).toMatchObject([{ type: 'roadworks', isPlanned: true, delaySeconds: null }]);
  });

  it('shows a nightly closure as planned between two nights', async () => {
    const periods =
      createPeriod('2027-01-11T21:00:00Z', '2027-01-12T04:00:00Z') +
      createPeriod('2027-01-12T21:00:00Z', '2027-01-13T04:00:00Z');

    const { events } = await createTrafficContext([{ id: 'night', start: '2027-01-11T21:00:00Z', periods }]);

    expect(events).toMatchObject([{ start: '2027-01-12T21:00:00.000Z', isPlanned: true }]);
  });

  it('keeps an overrunning record, without an end', async () => {
    const { events } = await createTrafficContext([
      { id: 'late', end: '2027-01-12T08:30:00Z', validity: '<overrunning>true</overrunning>' },
    ]);

    expect(events).toMatchObject([{ id: 'late', end: null }]);
  });

  it('omits ended, cancelled and test records', async () => {
    const { events } = await createTrafficContext([
      { id: 'ended', end: '2027-01-12T08:30:00Z' },
      {
        id: 'cancelled',
        detail: '<management><lifeCycleManagement><cancel>true</cancel></lifeCycleManagement></management>',
      },
      {
        id: 'test',
        header: '<headerInformation><informationStatus>test</informationStatus></headerInformation>',
      },
    ]);

    expect(events).toEqual([]);
  });

  it('drops an event when its end passes', async () => {
    const { api, clock } = await createTrafficContext([{ id: 'short', end: '2027-01-12T09:30:00Z' }]);

    clock.advanceMinutes(30);

    expect([await listEventIds(api), (await api.get('/traffic/short')).status]).toEqual([[], 404]);
  });

  it('removes an event that is missing from the next snapshot', async () => {
    const testContext = await createTrafficContext([{ id: 'first' }, { id: 'second' }]);

    await importTrafficRecords(testContext, [{ id: 'second' }]);

    expect(await listEventIds(testContext.api)).toEqual(['second']);
  });

  it('counts and names the records that it cannot place', async () => {
    const { counts, notices } = await createTrafficContext([
      { id: 'placed' },
      { id: 'coded', location: CODED_LOCATION },
      { id: 'zero', lat: 0, lng: 0 },
    ]);

    expect(counts).toMatchObject({ added: 1, 'skipped without coordinates': 2 });
    expect(notices).toEqual(['Records skipped because they have no coordinates (2): coded, zero']);
  });

  it.each([
    [
      'no record can be placed',
      createDatexXml([{ id: 'coded', location: CODED_LOCATION }]),
      /No record can be placed/,
    ],
    ['the file is cut off', createDatexXml([{ id: 'cut' }]).replace('</payload>', ''), /not complete XML/],
    ['the file is no situation publication', '<html><body>503</body></html>', /SituationPublication/],
    ['a time is malformed', createDatexXml([{ id: 'bad', start: '12.01.2027' }]), /bad: overallStartTime/],
  ])('changes nothing when %s', async (description, content, expectedMessage) => {
    const { api, importContent } = await createTrafficContext([{ id: 'kept' }]);

    await expect(importContent('traffic', { fileName: 'traffic.xml', content })).rejects.toThrow(
      expectedMessage,
    );

    expect(await listEventIds(api)).toEqual(['kept']);
  });
});
