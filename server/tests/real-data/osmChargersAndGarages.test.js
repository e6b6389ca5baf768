import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { runImport } from '../../src/importers/index.js';
import { getRealDataPath } from '../support/realData.js';
import { startTestServer } from '../support/testContext.js';

const IMPORT_TIMEOUT_MS = 120_000;

let server;
beforeAll(async () => {
  server = await startTestServer();
  await runImport(server.context, 'osm', { filePath: getRealDataPath('osm/salzburg-centre.osm.pbf') });
}, IMPORT_TIMEOUT_MS);
afterAll(() => server.close());

async function listItems(path) {
  return (await server.api.get(path).query({ bbox: '12.9,47.7,13.2,47.9' })).body.items;
}

describe('the Salzburg extract', () => {
  it('gives its 39 chargers except the private one for bicycles', async () => {
    expect(await listItems('/chargers')).toHaveLength(38);
  });

  it('gives the connector and power of its fast charger', async () => {
    expect(await listItems('/chargers')).toContainEqual(
      expect.objectContaining({ operator: 'Salzburg AG', connectors: ['CCS'], maxKw: 300 }),
    );
  });

  it('gives a garage once, without its entrances', async () => {
    const garages = (await listItems('/garages')).filter(garage => garage.name === 'Altstadtgarage B');

    expect(garages).toMatchObject([{ spaces: 685, priceText: '3,60 €/h' }]);
  });
});
