import { describe, expect, it } from 'vitest';
import { listTrafficEventsAlongLine } from '../src/services/traffic.service.js';
import { importTrafficRecords } from './support/datex.js';
import { createTestContext } from './support/testContext.js';

// The test clock starts on Tuesday, 12 January 2027, at 10:00 in Vienna.
const DELAY = '<impact><delays><delayTimeValue>600</delayTimeValue></delays></impact>';

const createTimeRange = (start, end) =>
  `<recurringTimePeriodOfDay>
    <startTimeOfPeriod>${start}</startTimeOfPeriod><endTimeOfPeriod>${end}</endTimeOfPeriod>
  </recurringTimePeriodOfDay>`;
const createDayPattern = (name, values) =>
  `<recurringDayWeekMonthPeriod>${values.map(value => `<${name}>${value}</${name}>`).join('')}</recurringDayWeekMonthPeriod>`;

const NIGHTS = createTimeRange('21:00:00', '05:00:00');
const WEEKENDS = createDayPattern('applicableDay', ['saturday', 'sunday']);

async function importRoadworks(pattern, { exceptions = '', ...record } = {}) {
  const testContext = await createTestContext();
  const periods = `<validPeriod>${pattern}</validPeriod>${exceptions}`;
  await importTrafficRecords(testContext, [
    { id: 'works', start: '2027-01-04T00:00:00Z', periods, detail: DELAY, ...record },
  ]);
  return { ...testContext, listEvents: async () => (await testContext.api.get('/traffic')).body.items };
}

describe('recurring DATEX II periods', () => {
  it('labels night roadworks as planned by day, without a delay', async () => {
    const { listEvents } = await importRoadworks(NIGHTS);

    expect(await listEvents()).toMatchObject([{ isPlanned: true, delaySeconds: null }]);
  });

  it('counts the delay in a later night without another import', async () => {
    const { clock, listEvents } = await importRoadworks(NIGHTS);

    clock.setTime('2027-01-14T01:00:00Z');

    expect(await listEvents()).toMatchObject([
      { isPlanned: false, delaySeconds: 600, end: '2027-01-14T04:00:00.000Z' },
    ]);
  });

  it.each([
    ['nights in Vienna time', NIGHTS, '2027-01-12T20:00', '2027-01-13T04:00'],
    [
      'times with an offset',
      createTimeRange('21:00:00Z', '23:00:00Z'),
      '2027-01-12T21:00',
      '2027-01-12T23:00',
    ],
    [
      'a range that began yesterday',
      createTimeRange('22:00:00', '11:00:00'),
      '2027-01-11T21:00',
      '2027-01-12T10:00',
    ],
    ['whole weekends', WEEKENDS, '2027-01-15T23:00', '2027-01-17T23:00'],
    ['weekend nights', NIGHTS + WEEKENDS, '2027-01-16T20:00', '2027-01-17T04:00'],
    ['a summer month', createDayPattern('applicableMonth', ['july']), '2027-06-30T22:00', '2027-07-31T22:00'],
  ])('gives the current or next period of %s', async (description, pattern, start, end) => {
    const { listEvents } = await importRoadworks(pattern);

    expect(await listEvents()).toMatchObject([{ start: `${start}:00.000Z`, end: `${end}:00.000Z` }]);
  });

  it('gives a later trip the night in which it departs', async () => {
    const { context } = await importRoadworks(NIGHTS);
    const line = [
      [16.39, 48.2],
      [16.41, 48.2],
    ];

    const events = listTrafficEventsAlongLine(context, line, new Date('2027-01-15T22:00:00Z'));

    expect(events).toMatchObject([{ start: '2027-01-15T20:00:00.000Z' }]);
  });

  it('skips an exception period', async () => {
    const exceptions = `<exceptionPeriod>${createDayPattern('applicableDay', ['tuesday'])}</exceptionPeriod>`;

    const { listEvents } = await importRoadworks(createTimeRange('08:00:00', '16:00:00'), { exceptions });

    expect(await listEvents()).toMatchObject([{ start: '2027-01-13T07:00:00.000Z' }]);
  });

  it('omits a record whose last night is over', async () => {
    const { listEvents } = await importRoadworks(NIGHTS, { end: '2027-01-12T18:00:00Z' });

    expect(await listEvents()).toEqual([]);
  });

  it('refuses a malformed time of day', async () => {
    await expect(importRoadworks(createTimeRange('9 pm', '05:00:00'))).rejects.toThrow(
      'Record works: startTimeOfPeriod is "9 pm"',
    );
  });
});
