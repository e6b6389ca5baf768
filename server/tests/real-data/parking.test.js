import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { runImport } from '../../src/importers/index.js';
import { getRealDataPath } from '../support/realData.js';
import { startTestServer } from '../support/testContext.js';

const AUSTRIA = '9,46,18,50';
const ON_WAEHRINGER_STRASSE = { lat: 48.22697, lng: 16.3402 };
const IMPORTS = [
  [
    'garages',
    'parking/GARAGENOGD.json',
    { fieldMap: { id: 'GARAGE_ID', name: 'BEZEICHNUNG', address: 'ADRESSE', operator: 'BETREIBER' } },
  ],
  ['zones', 'parking/wien-zones.geojson'],
  ['zones', 'parking/salzburg-zones.geojson'],
  [
    'zones',
    'parking/PARKENANRAINEROGD.json',
    {
      fieldMap: { id: 'OBJECTID', name: 'ADRESSE', spaces: 'STELLPL_ANZ' },
      constants: { city: 'Wien', residentsOnly: 'true' },
    },
  ],
];

let server;
beforeAll(async () => {
  server = await startTestServer();
  for (const [kind, relativePath, options] of IMPORTS) {
    await runImport(server.context, kind, { filePath: getRealDataPath(relativePath), ...options });
  }
});
afterAll(() => server.close());

async function listItems(path) {
  return (await server.api.get(path).expect(200)).body.items;
}

describe('real parking files', () => {
  it("import Vienna's 373 garages with unknown prices and spaces", async () => {
    const garages = await listItems(`/garages?bbox=${AUSTRIA}`);

    expect(garages.filter(garage => garage.spaces === null && garage.priceText === null)).toHaveLength(373);
  });

  it('mark 26 garages as park and ride', async () => {
    expect((await listItems(`/garages?bbox=${AUSTRIA}`)).filter(garage => garage.isParkAndRide)).toHaveLength(
      26,
    );
  });

  it.each([
    ['Wien', false, 901],
    ['Wien', true, 1118],
    ['Salzburg', false, 40],
  ])('give %s, residentsOnly %s, %i zones', async (city, residentsOnly, expectedCount) => {
    const zones = await listItems(`/zones?city=${city}`);

    expect(zones.filter(zone => zone.residentsOnly === residentsOnly)).toHaveLength(expectedCount);
  });

  it('list all 2,059 zones of Austria in under 150 KB', async () => {
    const zones = await listItems(`/zones?bbox=${AUSTRIA}`);

    expect(zones).toHaveLength(2059);
    expect(gzipSync(JSON.stringify(zones)).length).toBeLessThan(150_000);
  });

  it.each([
    ['2027-01-12T10:00:00+01:00', 90],
    ['2027-01-12T19:00:00+01:00', 120],
    ['2027-01-06T10:00:00+01:00', null],
  ])('limit a stay on Währinger Straße at %s to %s minutes', async (dateTime, maxMinutes) => {
    const response = await server.api.get('/parking').query({ ...ON_WAEHRINGER_STRASSE, dateTime });

    expect(response.body).toMatchObject({ zone: { city: 'Wien' }, maxMinutes });
  });
});
