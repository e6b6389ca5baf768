import { describe, expect, it, vi } from 'vitest';
import { importTrafficRecords } from './support/datex.js';
import { CENTER, getLatitudeNorth, importFeed } from './support/fuelFixtures.js';
import { createTestContext } from './support/testContext.js';

/** Imports one row per entry of `northMetersById`, each with the same `fields`. */
function importPoints({ importContent }, kind, northMetersById, fields) {
  const rows = Object.entries(northMetersById).map(([id, northMeters]) => [
    id,
    getLatitudeNorth(northMeters),
    CENTER.lng,
    ...Object.values(fields),
  ]);
  const content = [['id', 'lat', 'lng', ...Object.keys(fields)], ...rows].join('\n');
  return importContent(kind, { fileName: `${kind}.csv`, content });
}

async function getOverview({ api }, query) {
  const response = await api
    .get('/overview')
    .query({ ...CENTER, ...query })
    .expect(200);
  return response.body;
}

describe('overview', () => {
  it('is empty for a guest where nothing is near', async () => {
    const server = await createTestContext();

    expect(await getOverview(server)).toEqual({
      position: CENTER,
      locality: null,
      fuelStation: null,
      charger: null,
      garage: null,
      trafficEvents: [],
      partners: [],
      failedFields: [],
    });
  });

  it('puts 1.479 at 8.1 cents below the average of 1.479, 1.561 and 1.640', async () => {
    const server = await createTestContext();
    await importFeed(
      server,
      [1.561, 1.479, 1.64].map((diesel, index) => ({ id: index + 1, diesel, northMeters: index * 1200 })),
    );

    const { fuelStation } = await getOverview(server);

    expect(fuelStation).toMatchObject({ id: 'feed-2', differenceToAverageEur: -0.081 });
  });

  it('recommends the open station at 23:00, although a closed one is cheaper', async () => {
    const server = await createTestContext({ now: '2027-01-12T22:00:00Z' });
    await importFeed(server, [
      { id: 1, diesel: 1.499, hours: '06:00-22:00' },
      { id: 2, diesel: 1.559, northMeters: 2000 },
    ]);

    expect((await getOverview(server)).fuelStation.id).toBe('feed-2');
  });

  it('recommends no station that lacks a price for the requested fuel', async () => {
    const server = await createTestContext();
    await importFeed(server, [{ id: 1, diesel: 1.499 }]);

    expect((await getOverview(server, { fuel: 'super95' })).fuelStation).toBeNull();
  });

  it.each([
    ['garage', 'garages', { name: 'Garage' }],
    ['charger', 'chargers', { operator: 'Donaustrom' }],
  ])('returns the nearest %s', async (fieldName, kind, fields) => {
    const server = await createTestContext();
    await importPoints(server, kind, { far: 900, near: -350 }, fields);

    expect((await getOverview(server))[fieldName]).toMatchObject({ id: 'near', distanceMeters: 350 });
  });

  it('returns the nearest two partners', async () => {
    const server = await createTestContext();
    const fields = { partnerName: 'Reifen Huber', category: 'car', discountText: '10 %' };
    await importPoints(server, 'partners', { third: 900, first: 100, second: 600 }, fields);

    expect((await getOverview(server)).partners).toMatchObject([{ id: 'first' }, { id: 'second' }]);
  });

  it('returns traffic within 25 km', async () => {
    const server = await createTestContext();
    await importTrafficRecords(server, [
      { id: 'inside', lat: getLatitudeNorth(24_000) },
      { id: 'outside', lat: getLatitudeNorth(26_000) },
    ]);

    expect((await getOverview(server)).trafficEvents).toMatchObject([{ id: 'inside' }]);
  });

  it('keeps the other fields when the garage query fails', async () => {
    const server = await createTestContext();
    const logError = vi.spyOn(server.logger, 'error').mockImplementation(() => {});
    await importFeed(server, [{ id: 1, diesel: 1.499 }]);
    server.database.exec('ALTER TABLE garages RENAME TO renamed_garages');

    const overview = await getOverview(server);

    expect(overview).toMatchObject({ fuelStation: { id: 'feed-1' }, garage: null, failedFields: ['garage'] });
    expect(logError).toHaveBeenCalledOnce();
  });

  it('rejects an unknown fuel', async () => {
    const { api } = await createTestContext();

    const response = await api.get('/overview').query({ ...CENTER, fuel: 'coal' });

    expect(response.status).toBe(422);
  });
});
