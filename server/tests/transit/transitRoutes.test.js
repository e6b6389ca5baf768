import polyline from '@mapbox/polyline';
import { describe, expect, it } from 'vitest';
import { formatStopPosition, importFeed, STOPS } from '../support/gtfsFeed.js';
import { createFileContext } from '../support/sharedServer.js';
import { createTestContext } from '../support/testContext.js';

const A_TO_C = { from: formatStopPosition(STOPS.A), to: formatStopPosition(STOPS.C), modes: 'transit' };
const DIRECT_TRIP = { line: 'S1', calls: ['A 10:10', 'B 10:20', 'C 10:30'] };

const sharedServer = await createFileContext();

async function planRoutes(feed, query) {
  await importFeed(sharedServer, feed, { allowRemovals: true });
  return (await sharedServer.api.get('/routes').query({ ...A_TO_C, ...query })).body;
}

const listLines = option => option.legs.filter(leg => leg.mode === 'transit').map(leg => leg.line);

describe('GET /routes by public transport', () => {
  it('walks, rides and walks on, with walks marked as estimates without street data', async () => {
    const { items } = await planRoutes({ trips: [DIRECT_TRIP] }, { from: '47.9973,16', to: '48.1016,16' });

    expect(items[0]).toMatchObject({
      departAt: '2027-01-12T09:05:00.000Z',
      arriveAt: '2027-01-12T09:33:00.000Z',
      durationSeconds: 28 * 60,
      legs: [
        { mode: 'walk', to: { name: 'Aachdorf' }, durationSeconds: 300, isEstimated: true, polyline: null },
        { mode: 'transit', line: 'S1', intermediateStops: [{ name: 'Bergheim' }] },
        { mode: 'walk', from: { name: 'Carlsfeld' }, durationSeconds: 180, isEstimated: true },
      ],
    });
  });

  it('offers the next three departures', async () => {
    const trips = [10, 11, 12, 13].map(hour => ({
      line: `S${hour}`,
      calls: [`A ${hour}:10`, `C ${hour}:30`],
    }));

    const { items } = await planRoutes({ trips });

    expect(items.map(listLines)).toEqual([['S10'], ['S11'], ['S12']]);
  });

  it('offers a later express that overtakes a stopping train', async () => {
    const { items } = await planRoutes({
      trips: [DIRECT_TRIP, { line: 'RJ', calls: ['A 10:15', 'C 10:25'] }],
    });

    expect(items.map(listLines)).toEqual([['RJ']]);
  });

  it('makes no change that gains nothing', async () => {
    const trips = [{ line: 'S2', calls: ['A 10:12', 'B 10:15'] }, DIRECT_TRIP];

    const { items } = await planRoutes({ trips });

    expect(items.map(listLines)).toEqual([['S1']]);
  });

  it('takes the last feeder that still reaches the connection', async () => {
    const trips = [
      { line: 'early', calls: ['A 10:05', 'B 10:15'] },
      { line: 'late', calls: ['A 10:45', 'B 10:55'] },
      { line: 'S1', calls: ['B 11:00', 'C 11:10'] },
    ];

    const { items } = await planRoutes({ trips });

    expect(items.map(listLines)).toEqual([['late', 'S1']]);
  });

  it("respects the feed's minimum transfer time", async () => {
    const trips = [
      { line: 'S1', calls: ['A 10:05', 'B 10:15'] },
      { line: 'missed', calls: ['B 10:20', 'C 10:30'] },
      { line: 'reached', calls: ['B 10:25', 'C 10:35'] },
    ];
    const transfers = [{ from_stop_id: 'B', to_stop_id: 'B', transfer_type: 2, min_transfer_time: 600 }];

    const { items } = await planRoutes({ trips, tables: { 'transfers.txt': transfers } });

    expect(listLines(items[0])).toEqual(['S1', 'reached']);
  });

  it('changes on foot between two feeds', async () => {
    const server = await createTestContext();
    const busStop = { stop_id: 'A', stop_name: 'Busbahnhof', stop_lat: 48.0516, stop_lon: 16 };
    await importFeed(server, { trips: [{ line: 'S1', calls: ['A 10:05', 'B 10:15'] }] }, { source: 'rail' });
    const busFeed = { stops: [busStop, STOPS.C], trips: [{ line: '7', calls: ['A 10:20', 'C 10:30'] }] };
    await importFeed(server, busFeed, { source: 'bus' });

    const response = await server.api.get('/routes').query(A_TO_C);

    expect(response.body.items[0].legs).toMatchObject([
      { line: 'S1' },
      { mode: 'walk', to: { name: 'Busbahnhof' }, durationSeconds: 180 },
      { line: '7' },
    ]);
  });

  it("draws a ride along the feed's shape, from its first stop to its last", async () => {
    const points = [
      [48, 16],
      [48.05, 16],
      [48.07, 16.02],
      [48.1, 16],
    ];
    const shapes = points.map(([lat, lng], index) => ({
      shape_id: 'curve',
      shape_pt_lat: lat,
      shape_pt_lon: lng,
      shape_pt_sequence: index,
    }));
    const feed = { trips: [{ ...DIRECT_TRIP, shapeId: 'curve' }], tables: { 'shapes.txt': shapes } };

    const { items } = await planRoutes(feed, { from: formatStopPosition(STOPS.B) });

    const uniquePoints = new Set(polyline.decode(items[0].legs[0].polyline, 6).map(String));
    expect([...uniquePoints]).toEqual(['48.05,16', '48.07,16.02', '48.1,16']);
  });

  it.each([
    ['no_route', { from: A_TO_C.to, to: A_TO_C.from }],
    ['outside_area', { to: '47,10' }],
    ['outside_area', { from: '47,10' }],
    ['no_data', { departAt: '2029-01-01T00:00:00Z' }],
  ])('answers %s for %o', async (reason, query) => {
    const plan = await planRoutes({ trips: [DIRECT_TRIP] }, query);

    expect(plan).toEqual({ items: [], unavailableModes: [{ mode: 'transit', reason }] });
  });
});

describe('GET /routes without data', () => {
  it('answers no_data for every mode and draws no straight line', async () => {
    const { api } = await createTestContext();

    const response = await api.get('/routes').query({ from: A_TO_C.from, to: A_TO_C.to });

    expect(response.body).toEqual({
      items: [],
      unavailableModes: ['car', 'transit', 'bike', 'walk', 'combined'].map(mode => ({
        mode,
        reason: 'no_data',
      })),
    });
  });

  it.each([
    ['from', '95,16'],
    ['to', '48'],
    ['modes', 'plane'],
    ['departAt', 'tomorrow'],
  ])('rejects %s=%s', async (parameterName, value) => {
    const response = await sharedServer.api.get('/routes').query({ ...A_TO_C, [parameterName]: value });

    expect(Object.keys(response.body.fields)).toEqual([parameterName]);
  });
});
