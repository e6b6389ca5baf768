import { describe, expect, it } from 'vitest';
import { fuelStationHandler } from '../src/importers/osm/fuelStations.js';
import { CENTER, getLatitudeNorth, importFeed, listAllStations } from './support/fuelFixtures.js';
import { createTestContext } from './support/testContext.js';

function createMapObject(osmId, northMeters, tags) {
  return { osmId, lat: getLatitudeNorth(northMeters), lng: CENTER.lng, tags: { amenity: 'fuel', ...tags } };
}

async function importMapObjects({ context }, objects, { allowRemovals = false } = {}) {
  const writeStations = fuelStationHandler.prepareImport(context, objects, { source: 'map', allowRemovals });
  return writeStations();
}

const ALPIN = createMapObject('node/1', 0, { name: 'Alpin' });
const STEINBOCK = createMapObject('node/2', 40, { name: 'Steinbock' });

describe('fuel stations from the map', () => {
  it('merges a roof and a building into one station', async () => {
    const server = await createTestContext();

    await importMapObjects(server, [
      createMapObject('way/1', 0, { building: 'roof', opening_hours: '24/7' }),
      createMapObject('way/2', 20, { building: 'yes', name: 'Alpin' }),
    ]);

    expect(await listAllStations(server)).toMatchObject([{ name: 'Alpin', openingHours: '24/7' }]);
  });

  it('keeps two brands across the road apart', async () => {
    const server = await createTestContext();

    await importMapObjects(server, [ALPIN, STEINBOCK]);

    expect(await listAllStations(server)).toHaveLength(2);
  });

  it('leaves out a private station', () => {
    expect(fuelStationHandler.matchesTags({ amenity: 'fuel', access: 'private' })).toBe(false);
  });

  it('gives an official price to the map station 30 m away', async () => {
    const server = await createTestContext();
    await importMapObjects(server, [ALPIN]);

    await importFeed(server, [{ id: 7, name: 'Huber GmbH', northMeters: 30, diesel: 1.599 }]);

    expect(await listAllStations(server)).toMatchObject([
      { id: 'osm-node-1', prices: [{ priceEur: 1.599 }] },
    ]);
  });

  it('prefers the station of the same name to a nearer one', async () => {
    const server = await createTestContext();
    await importMapObjects(server, [ALPIN, STEINBOCK]);

    await importFeed(server, [{ id: 7, name: 'STEINBOCK Austria', northMeters: 10, diesel: 1.599 }]);

    expect(await listAllStations(server)).toMatchObject([
      { name: 'Alpin', prices: [] },
      { name: 'Steinbock', prices: [{ priceEur: 1.599 }] },
    ]);
  });

  it('joins a station that the feed created first', async () => {
    const server = await createTestContext();
    await importFeed(server, [{ id: 7, northMeters: 30, diesel: 1.599 }]);

    await importMapObjects(server, [ALPIN]);

    expect(await listAllStations(server)).toMatchObject([{ id: 'feed-7', name: 'Alpin' }]);
  });

  it('keeps the ID when a node is redrawn as a way', async () => {
    const server = await createTestContext();
    await importMapObjects(server, [ALPIN]);

    await importMapObjects(server, [createMapObject('way/9', 15, { name: 'Alpin' })]);

    expect(await listAllStations(server)).toMatchObject([{ id: 'osm-node-1' }]);
  });

  it('refuses to remove over a fifth of the stations', async () => {
    const server = await createTestContext();
    await importMapObjects(server, [ALPIN, STEINBOCK]);

    await expect(importMapObjects(server, [ALPIN])).rejects.toThrow('--allow-removals');
  });

  it('removes a station that left the map unless the feed lists it', async () => {
    const server = await createTestContext();
    await importMapObjects(server, [ALPIN, STEINBOCK]);
    await importFeed(server, [{ id: 7, name: 'Alpin', diesel: 1.599 }]);

    await importMapObjects(server, [], { allowRemovals: true });

    expect(await listAllStations(server)).toMatchObject([{ name: 'Alpin' }]);
  });
});
