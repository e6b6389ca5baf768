import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { encodeOsmPbf } from '../dev/sample/network/osmPbf.js';
import { calculateDetourSaving } from '../src/services/fuelDetour.service.js';
import { CENTER, getLatitudeNorth, importFeed } from './support/fuelFixtures.js';
import { createTestContext, startTestServer } from './support/testContext.js';

const STATIONS = [
  { id: 1, diesel: 1.6, northMeters: 1000 },
  { id: 2, diesel: 1.5, northMeters: 6000, hours: '06:00-22:00' },
  { id: 3, diesel: 1.7, northMeters: 500, hours: '06:00-18:00' },
];

async function getDetour({ api }, stationId) {
  const query = { ...CENTER, fuel: 'diesel', litresPerFill: 50, litresPer100Km: 6 };
  return (await api.get(`/fuel/${stationId}/detour`).query(query).expect(200)).body;
}

describe('detour saving', () => {
  const fill = { nearest: { priceEur: 1.6, roadDistanceMeters: 1000 }, litresPerFill: 50, litresPer100Km: 6 };

  it('is 4.10: 50 l at 0.10 less, minus 10 km at 6 l/100 km and 1.50', () => {
    const saving = calculateDetourSaving({ ...fill, target: { priceEur: 1.5, roadDistanceMeters: 6000 } });

    expect(saving).toEqual({
      extraDistanceMeters: 10_000,
      priceSavingEur: 5,
      detourCostEur: 0.9,
      netSavingEur: 4.1,
    });
  });

  it('is negative when the drive costs more than the price saves', () => {
    const saving = calculateDetourSaving({ ...fill, target: { priceEur: 1.59, roadDistanceMeters: 6000 } });

    expect(saving.netSavingEur).toBe(-0.45);
  });

  it('counts no detour for a station that is nearer by road', () => {
    const saving = calculateDetourSaving({ ...fill, target: { priceEur: 1.5, roadDistanceMeters: 800 } });

    expect(saving.detourCostEur).toBe(0);
  });
});

describe('detour on a straight road at 21:58', () => {
  let server;

  beforeAll(async () => {
    server = await startTestServer({ now: '2027-01-12T21:58:00+01:00' });
    const nodes = [-1000, 3000, 7000].map((northMeters, index) => ({
      id: index + 1,
      lat: getLatitudeNorth(northMeters),
      lng: CENTER.lng,
      tags: {},
    }));
    const ways = [{ id: 1, nodeIds: [1, 2, 3], tags: { highway: 'primary', maxspeed: '50' } }];
    await server.importContent('osm', { fileName: 'road.osm.pbf', content: encodeOsmPbf({ nodes, ways }) });
    await importFeed(server, STATIONS);
  });
  afterAll(() => server.close());

  it('compares by road distance with the nearest station that is open', async () => {
    const { comparison } = await getDetour(server, 'feed-2');

    expect(comparison).toMatchObject({ nearestStation: { id: 'feed-1' }, netSavingEur: 4.1 });
  });

  it('reports that a station closing at 22:00 is closed on arrival', async () => {
    expect((await getDetour(server, 'feed-2')).drive.isOpenOnArrival).toBe(false);
  });

  it('has no comparison for the nearest open station', async () => {
    expect(await getDetour(server, 'feed-1')).toMatchObject({ isNearestOpen: true, comparison: null });
  });
});

describe('detour without street data', () => {
  it('has no drive and no comparison', async () => {
    const server = await createTestContext();
    await importFeed(server, STATIONS);

    expect(await getDetour(server, 'feed-2')).toEqual({
      isNearestOpen: false,
      drive: null,
      comparison: null,
    });
  });
});
