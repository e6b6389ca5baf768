import { describe, expect, it } from 'vitest';
import { runImport } from '../../src/importers/index.js';
import { listAllStations } from '../support/fuelFixtures.js';
import { getRealDataPath } from '../support/realData.js';
import { createTestContext } from '../support/testContext.js';

const DIESEL_FEED = 'fuel/econtrol-by-address-die.json';
const GAS_FEED = 'fuel/econtrol-by-address-gas.json';
const VIENNA_CENTER = { lat: 48.2082, lng: 16.3738 };

function importRealFile({ context }, kind, relativePath) {
  return runImport(context, kind, { filePath: getRealDataPath(relativePath) });
}

describe('E-Control responses', () => {
  it('rank the five priced Vienna stations as official', async () => {
    const server = await createTestContext();
    await importRealFile(server, 'fuel-prices', DIESEL_FEED);

    const response = await server.api.get('/fuel/cheapest').query({ ...VIENNA_CENTER, fuel: 'diesel' });

    expect(response.body.items).toMatchObject(
      [2.094, 2.129, 2.149, 2.154, 2.174].map(priceEur => ({
        isOpen: true,
        price: { priceEur, source: 'official' },
      })),
    );
  });

  it('add nothing when imported twice', async () => {
    const server = await createTestContext();
    await importRealFile(server, 'fuel-prices', DIESEL_FEED);
    server.clock.advanceMinutes(10);

    const { counts } = await importRealFile(server, 'fuel-prices', DIESEL_FEED);

    expect(counts).toMatchObject({ 'stations added': 0, 'prices changed': 0, 'prices unchanged': 5 });
    expect(await listAllStations(server)).toHaveLength(10);
  });

  it('give GAS prices as CNG', async () => {
    const server = await createTestContext();
    await importRealFile(server, 'fuel-prices', GAS_FEED);

    const stations = await listAllStations(server, { fuel: 'cng' });

    expect(stations.map(station => station.prices[0].priceEur).sort()).toEqual([
      1.5, 1.649, 1.799, 1.799, 1.799, 1.799, 1.799,
    ]);
  });
});

describe('Salzburg extract', () => {
  it('gives five stations from nine fuel objects', async () => {
    const server = await createTestContext();

    await importRealFile(server, 'osm', 'osm/salzburg-centre.osm.pbf');

    const stations = await listAllStations(server);
    expect(stations.map(station => station.brand).sort()).toEqual(['BP', 'Eni', 'Eni', 'Shell', 'Shell']);
  });
});
