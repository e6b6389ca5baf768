import polyline from '@mapbox/polyline';
import { filterTrafficEvents, sortTrafficEvents } from '../../src/utils/trafficEvent';
import { createFlowLines } from '../../src/utils/trafficFlow';
import { trafficReportSchema } from '../../src/utils/trafficReport';
import { createTrafficEvent } from '../support/trafficFixtures';

const createSegment = (level, startLng, endLng) => ({
  id: `${startLng}`,
  level,
  polyline: polyline.encode([
    [48, startLng],
    [48, endLng],
  ]),
});
const isReportValid = fields =>
  trafficReportSchema.isValidSync({ type: 'jam', position: { lat: 48, lng: 16 }, text: '', ...fields });

it('drops a stored event once its end has passed', () => {
  const events = [createTrafficEvent({ end: '2027-01-12T09:00:00Z' })];

  expect(filterTrafficEvents(events, { nowMs: Date.parse('2027-01-12T09:01:00Z') })).toEqual([]);
});

it('sorts events by road number without a position', () => {
  const events = ['S1', '', 'A10', 'A2'].map(roadRef => createTrafficEvent({ roadRef }));

  expect(sortTrafficEvents(events, null).map(event => event.roadRef)).toEqual(['A2', 'A10', 'S1', '']);
});

it('joins adjoining flow segments of one level', () => {
  const lines = createFlowLines([
    createSegment('free', 1, 2),
    createSegment('free', 2, 3),
    createSegment('slow', 3, 4),
  ]);

  expect(lines.map(line => [line.level, line.coordinates.length])).toEqual([
    ['free', 3],
    ['slow', 2],
  ]);
});

it('keeps the jam when there are too many flow lines to draw', () => {
  const freeSegments = Array.from({ length: 170 }, (unused, index) =>
    createSegment('free', index, index + 0.5),
  );

  const lines = createFlowLines([createSegment('jammed', -2, -1), ...freeSegments]);

  expect([lines.length, lines[149].level]).toEqual([150, 'jammed']);
});

it('counts an emoji as one character, like the server', () => {
  expect([500, 501].map(count => isReportValid({ text: '🚧'.repeat(count) }))).toEqual([true, false]);
});

it('requires a text only for the type "other"', () => {
  expect(['jam', 'other'].map(type => isReportValid({ type }))).toEqual([true, false]);
});
