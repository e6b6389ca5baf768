import fs from 'node:fs';
import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { runImport } from '../../src/importers/index.js';
import { searchLabels } from '../support/osmFile.js';
import { getRealDataPath } from '../support/realData.js';
import { startTestServer } from '../support/testContext.js';

const referenceRoutes = parse(fs.readFileSync(getRealDataPath('expected/salzburg-route-distances.csv')), {
  columns: true,
});

let server;

beforeAll(async () => {
  server = await startTestServer();
  await runImport(server.context, 'osm', { filePath: getRealDataPath('osm/salzburg-centre.osm.pbf') });
});
afterAll(() => server.close());

async function getLengthRatio({ mode, fromLat, fromLng, toLat, toLng, distanceMeters }) {
  const response = await server.api.get(
    `/routes?from=${fromLat},${fromLng}&to=${toLat},${toLng}&modes=${mode}`,
  );
  return response.body.items?.[0]?.distanceMeters / distanceMeters;
}

describe('the centre of Salzburg', () => {
  it.each(['car', 'bike', 'walk'])(
    'finds all 40 %s routes with a median length within a fifth',
    async mode => {
      const ratios = await Promise.all(
        referenceRoutes.filter(route => route.mode === mode).map(getLengthRatio),
      );

      const medianRatio = ratios.toSorted((first, second) => first - second)[20];
      expect(ratios.filter(Number.isFinite)).toHaveLength(40);
      expect(Math.abs(medianRatio - 1)).toBeLessThan(0.2);
    },
  );

  it.each([
    ['Getreideg. 9', 'Getreidegasse 9, Salzburg'],
    ['linzergasse', 'Linzer Gasse, Salzburg'],
    ['Rainerstr 4, 5020 Salzburg', 'Rainerstraße 4, Salzburg'],
    ['Sankt Peter Bezirk', 'St.-Peter-Bezirk, Salzburg'],
    ['Schloss Mirabell', 'Schloss Mirabell, Salzburg'],
  ])('resolves "%s" to "%s"', async (query, expectedLabel) => {
    const [label] = await searchLabels(server.api, query);

    expect(label).toBe(expectedLabel);
  });

  it('names a position by its house', async () => {
    const response = await server.api.get('/geocode/reverse').query({ lat: 47.7984579, lng: 13.0497384 });

    expect(response.body.items).toMatchObject([{ label: 'Sebastian-Stief-Gasse 6, Salzburg' }]);
  });
});
