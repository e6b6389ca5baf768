import { describe, expect, it } from 'vitest';
import { chargerHandler } from '../src/importers/osm/chargers.js';
import { findNearestCharger } from '../src/services/chargingPoint.service.js';
import { parseConnectorList } from '../src/utils/connectors.js';
import { createTestContext } from './support/testContext.js';

async function createChargerContext() {
  const context = await createTestContext();
  const content =
    'id;operator;lat;lng;connectors;maxKw\nc1;Donaustrom;48,2;16,38;"Typ2; CCS";50 kW\nc2;;47,07;15,44;;0\n';
  await context.importContent('chargers', { fileName: 'chargers.csv', content });
  return context;
}

describe('chargers', () => {
  it('lists operator, connectors and power in a box', async () => {
    const { api } = await createChargerContext();

    const response = await api.get('/chargers?bbox=16,48,17,49');

    expect(response.body.items).toMatchObject([
      { id: 'c1', operator: 'Donaustrom', connectors: ['Type 2', 'CCS'], maxKw: 50 },
    ]);
  });

  it('returns unknown values as null', async () => {
    const { api } = await createChargerContext();

    expect((await api.get('/chargers/c2')).body).toMatchObject({
      operator: null,
      connectors: [],
      maxKw: null,
    });
  });

  it('answers 404 for an unknown ID', async () => {
    const { api } = await createTestContext();

    expect((await api.get('/chargers/c9')).status).toBe(404);
  });

  it('finds the nearest charger', async () => {
    const { context } = await createChargerContext();

    expect(findNearestCharger(context, { lat: 47.1, lng: 15.44 }).id).toBe('c2');
  });

  it.each([
    ['["type2","chademo"]', ['Type 2', 'CHAdeMO']],
    ['Type 2 Combo | CCS2', ['CCS']],
    ['Schuko und NACS', ['Schuko', 'NACS']],
  ])('reads the connector list %s', (text, expected) => {
    expect(parseConnectorList(text)).toEqual(expected);
  });
});

describe('chargers from OpenStreetMap', () => {
  it.each([
    [{}, true],
    [{ access: 'customers' }, true],
    [{ bicycle: 'yes', 'socket:type2': '2' }, true],
    [{ bicycle: 'yes', 'socket:schuko': '4' }, false],
    [{ motorcar: 'no' }, false],
    [{ access: 'private' }, false],
  ])('with tags %j are listed: %s', (tags, isListed) => {
    expect(chargerHandler.matchesTags({ amenity: 'charging_station', ...tags })).toBe(isListed);
  });

  it('take the highest output of their sockets', async () => {
    const { context, api } = await createTestContext();
    const tags = {
      'socket:type2': '2',
      'socket:type2:output': '22000 W',
      'socket:type2_combo': '1',
      'socket:type2_combo:output': '50 kW;150 kW',
      'socket:chademo': 'no',
    };

    await chargerHandler.prepareImport(context, [{ osmId: 'node/7', lat: 47.8, lng: 13, tags }], {
      source: 'osm',
    })();

    expect((await api.get('/chargers/osm-node-7')).body).toMatchObject({
      connectors: ['CCS', 'Type 2'],
      maxKw: 150,
    });
  });
});
