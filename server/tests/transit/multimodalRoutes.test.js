import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { importFeed, STOPS } from '../support/gtfsFeed.js';
import { importOsmElements } from '../support/osmFile.js';
import { startTestServer } from '../support/testContext.js';

const createStreet = (name, points) => ({ points, tags: { highway: 'secondary', name } });

// A road from south of A to north of C. The stop E lies 150 m from B, but the street to it makes a 2.4 km loop.
const STREETS = [
  createStreet(
    'Talstraße',
    [47.97, 47.997, 48, 48.05, 48.06, 48.1, 48.103].map(lat => [lat, 16]),
  ),
  createStreet('Uferstraße', [
    [48.06, 16],
    [48.06, 16.002],
    [48.05, 16.002],
  ]),
];
const RIVER_STOP = { stop_id: 'E', stop_name: 'Ebenau', stop_lat: 48.05, stop_lon: 16.002 };
const TRIPS = [
  { line: 'S1', calls: ['A 10:30', 'B 10:35', 'C 10:40'] },
  { line: 'missed', calls: ['E 10:42', 'D 10:50'] },
  { line: 'reached', calls: ['E 11:30', 'D 11:38'] },
];
const GARAGES_CSV = `id,name,lat,lng,isParkAndRide,openingHours
g1,P+R Aachdorf,47.997,16,yes,Mo-Fr 05:00-23:00`;

let server;

beforeAll(async () => {
  server = await startTestServer();
  await importOsmElements(server, { ways: STREETS });
  await importFeed(server, { stops: [...Object.values(STOPS), RIVER_STOP], trips: TRIPS });
  await server.importContent('garages', { fileName: 'garages.csv', content: GARAGES_CSV });
});
afterAll(() => server.close());

async function planRoutes(query) {
  return (await server.api.get('/routes').query({ from: '47.97,16', to: '48.103,16', ...query })).body;
}

describe('GET /routes with streets and a timetable', () => {
  it('ranks car, bike and walk by arrival, each with its line', async () => {
    const { items } = await planRoutes({ to: '48,16', modes: 'walk,bike,car' });

    expect(items).toMatchObject(
      ['car', 'bike', 'walk'].map(mode => ({
        mode,
        departAt: '2027-01-12T09:00:00.000Z',
        legs: [{ polyline: expect.any(String), isEstimated: false, mainRoadName: 'Talstraße' }],
      })),
    );
  });

  it('times a drive in whole minutes, so that the shown times add up', async () => {
    const { items } = await planRoutes({ modes: 'car' });

    expect(items[0].durationSeconds % 60).toBe(0);
  });

  it('leaves out a walk of hours and says so', async () => {
    const { unavailableModes } = await planRoutes({ modes: 'car,walk' });

    expect(unavailableModes).toEqual([{ mode: 'walk', reason: 'too_slow' }]);
  });

  it('answers outside_area for a destination far from any street', async () => {
    const plan = await planRoutes({ to: '47,10', modes: 'car' });

    expect(plan).toEqual({ items: [], unavailableModes: [{ mode: 'car', reason: 'outside_area' }] });
  });

  it('walks to and from the stops on the streets', async () => {
    const { items } = await planRoutes({ from: '47.997,16', modes: 'transit' });

    const streetWalk = { mode: 'walk', polyline: expect.any(String), isEstimated: false };
    expect(items[0].legs).toMatchObject([streetWalk, { line: 'S1' }, streetWalk]);
  });

  it('takes a later connection where the streets make a change longer than the straight line', async () => {
    const { items } = await planRoutes({ from: '48,16', to: '48.15,16', modes: 'transit' });

    expect(items[0].legs.map(leg => leg.line ?? leg.mode)).toEqual(['S1', 'walk', 'reached']);
  });

  it('offers park and ride, with five minutes to park', async () => {
    const { items } = await planRoutes({ modes: 'combined' });

    const { legs } = items.find(item => item.legs[0].mode === 'car');
    expect(legs).toMatchObject([
      { mode: 'car', to: { name: 'P+R Aachdorf' }, arriveAt: '2027-01-12T09:21:00.000Z' },
      { mode: 'walk', departAt: '2027-01-12T09:26:00.000Z' },
      { line: 'S1', departAt: '2027-01-12T09:30:00.000Z' },
      { mode: 'walk' },
    ]);
  });

  it('offers bike and ride', async () => {
    const { items } = await planRoutes({ modes: 'combined' });

    const { legs } = items.find(item => item.legs[0].mode === 'bike');
    expect(legs).toMatchObject([{ to: { name: 'Aachdorf' } }, { line: 'S1' }, { mode: 'walk' }]);
  });

  it('offers no garage that is closed on arrival', async () => {
    const { items } = await planRoutes({ modes: 'combined', departAt: '2027-01-16T09:00:00Z' });

    expect(items.map(item => item.legs[0].mode)).toEqual(['bike']);
  });
});
