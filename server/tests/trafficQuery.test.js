import { describe, expect, it } from 'vitest';
import { listTrafficEventsAlongLine, listTrafficEventsNear } from '../src/services/traffic.service.js';
import { createLineLocation, importTrafficRecords } from './support/datex.js';
import { createTestContext } from './support/testContext.js';

const METERS_PER_LATITUDE_DEGREE = 111_190;
// Runs 37 km east along the 48th parallel, with no vertex between its ends.
const ROUTE_LINE = [
  [16, 48],
  [16.5, 48],
];

const getLatitudeNorthOfRoute = offsetMeters => 48 + offsetMeters / METERS_PER_LATITUDE_DEGREE;

async function createTrafficContext(records) {
  const testContext = await createTestContext();
  await importTrafficRecords(testContext, records);
  return testContext;
}

function importFlow({ importContent }, properties) {
  const feature = {
    type: 'Feature',
    properties: {
      id: 'A2-1',
      roadRef: 'A2',
      level: 'jammed',
      measuredAt: '2027-01-12T08:55:00Z',
      ...properties,
    },
    geometry: { type: 'LineString', coordinates: ROUTE_LINE },
  };
  const content = JSON.stringify({ type: 'FeatureCollection', features: [feature] });
  return importContent('traffic-flow', { fileName: 'flow.geojson', content });
}

function importCamera({ importContent }, imageUrl) {
  const content = `id;name;lat;lng;imageUrl;updatedAt\nc1;A2 Baden;48,0;16,28;${imageUrl};2027-01-12 09:58\n`;
  return importContent('cameras', { fileName: 'cameras.csv', content });
}

describe('events along a line', () => {
  it('keeps an event at 950 m from the line and drops one at 1,050 m', async () => {
    const { context } = await createTrafficContext([
      { id: 'inside', lat: getLatitudeNorthOfRoute(950), lng: 16.25 },
      { id: 'outside', lat: getLatitudeNorthOfRoute(1050), lng: 16.25 },
    ]);

    expect(listTrafficEventsAlongLine(context, ROUTE_LINE).map(event => event.id)).toEqual(['inside']);
  });

  it('lists events once each, in driving order, with their distance along the line', async () => {
    const denseLine = Array.from({ length: 501 }, (value, index) => [16.5 - index / 1000, 48]);
    const { context } = await createTrafficContext([
      { id: 'west', lat: 48.001, lng: 16.1 },
      { id: 'east', lat: 48.001, lng: 16.4 },
    ]);

    const events = listTrafficEventsAlongLine(context, denseLine);

    expect(events.map(event => [event.id, Math.round(event.distanceMeters / 100)])).toEqual([
      ['east', 75],
      ['west', 299],
    ]);
  });

  it('keeps a jam that begins off the route and reaches it', async () => {
    const { context } = await createTrafficContext([
      { id: 'jam', location: createLineLocation('48.05 16.2 48 16.2 48 16.3') },
    ]);

    expect(listTrafficEventsAlongLine(context, ROUTE_LINE)).toHaveLength(1);
  });
});

describe('events near a position', () => {
  it('lists started events, nearest first', async () => {
    const { context } = await createTrafficContext([
      { id: 'far', lat: 48.3 },
      { id: 'near', lat: 48.21 },
      { id: 'planned', start: '2027-02-15T06:00:00Z' },
    ]);

    const events = listTrafficEventsNear(context, { lat: 48.2, lng: 16.4 });

    expect(events.map(event => event.id)).toEqual(['near', 'far']);
  });
});

describe('GET /traffic', () => {
  it('limits events to bbox', async () => {
    const { api } = await createTrafficContext([{ id: 'vienna' }, { id: 'graz', lat: 47.07, lng: 15.44 }]);

    const response = await api.get('/traffic?bbox=15,47,16,47.5');

    expect(response.body.items.map(event => event.id)).toEqual(['graz']);
  });

  it('answers 503 for a route without street data', async () => {
    const { api } = await createTestContext();

    const response = await api.get('/traffic?route=48,16,48,16.5');

    expect([response.status, response.body.code]).toEqual([503, 'routing_unavailable']);
  });
});

describe('traffic flow', () => {
  it('lists current segments with their time', async () => {
    const testContext = await createTestContext();
    await importFlow(testContext);

    const response = await testContext.api.get('/traffic-flow?bbox=16.2,47.9,16.3,48.1');

    expect(response.body.items).toMatchObject([{ level: 'jammed', measuredAt: '2027-01-12T08:55:00.000Z' }]);
  });

  it('withholds segments older than 30 minutes and states their time', async () => {
    const testContext = await createTestContext();
    await importFlow(testContext, { measuredAt: '2027-01-12T08:29:00Z' });

    const response = await testContext.api.get('/traffic-flow');

    expect(response.body).toEqual({ items: [], measuredAt: '2027-01-12T08:29:00.000Z' });
  });

  it('refuses a measurement from the future', async () => {
    const result = importFlow(await createTestContext(), { measuredAt: '2027-01-12T11:00:00Z' });

    await expect(result).rejects.toThrow(/in the future/);
  });
});

describe('cameras', () => {
  it('lists imported cameras', async () => {
    const testContext = await createTestContext();
    await importCamera(testContext, 'https://cameras.example/1.jpg');

    const response = await testContext.api.get('/cameras?bbox=16,47,17,49');

    expect(response.body.items).toEqual([
      {
        id: 'c1',
        name: 'A2 Baden',
        lat: 48,
        lng: 16.28,
        imageUrl: 'https://cameras.example/1.jpg',
        updatedAt: '2027-01-12T08:58:00.000Z',
      },
    ]);
  });

  it('refuses an imageUrl that is no web address', async () => {
    const result = importCamera(await createTestContext(), 'C:\\Bilder\\1.jpg');

    await expect(result).rejects.toThrow(/Line 2: imageUrl/);
  });
});
