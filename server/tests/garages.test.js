import { describe, expect, it } from 'vitest';
import { garageHandler } from '../src/importers/osm/garages.js';
import { findNearestGarage, listNearbyGarages } from '../src/services/garage.service.js';
import { createTestContext } from './support/testContext.js';

const HEADER = 'id,name,lat,lng,priceText,openingHours,spaces,memberBenefit,isParkAndRide';
const ROWS = [
  '1,Stadtpark,48.2,16.38,"3,20 €/h",Mo-Sa 07:00-22:00,420,10 % Rabatt,',
  '2,Erdberg,48.19,16.41,,,,,ja',
  '3,Hauptplatz,47.07,15.44,,,0,,',
  '4,Donau,48.3,14.29,,,,,',
  '5,Markt,47.26,11.39,,,,,',
];
const AUSTRIA_PATH = '/garages?bbox=9,46,18,50';

function importRows({ importContent }, rows, options) {
  return importContent('garages', {
    fileName: 'garages.csv',
    content: [HEADER, ...rows].join('\n'),
    ...options,
  });
}

async function createGarageContext() {
  const context = await createTestContext();
  await importRows(context, ROWS);
  return context;
}

async function listNames({ api }, path = AUSTRIA_PATH) {
  return (await api.get(path)).body.items.map(garage => garage.name);
}

describe('garages', () => {
  it('lists the garages in a box', async () => {
    expect(await listNames(await createGarageContext(), '/garages?bbox=16,48,17,49')).toEqual([
      'Stadtpark',
      'Erdberg',
    ]);
  });

  it('returns prices, hours, spaces and the member benefit', async () => {
    const { api } = await createGarageContext();

    expect((await api.get('/garages/1')).body).toMatchObject({
      priceText: '3,20 €/h',
      spaces: 420,
      memberBenefit: '10 % Rabatt',
      hours: { isOpen: true, nextChangeAt: '2027-01-12T21:00:00.000Z' },
    });
  });

  it('returns unknown values as null, never as 0', async () => {
    const { api } = await createGarageContext();

    expect((await api.get('/garages/3')).body).toMatchObject({
      priceText: null,
      spaces: null,
      hours: { isOpen: null },
    });
  });

  it('answers 304 after a re-import of the same file', async () => {
    const context = await createGarageContext();
    const { headers } = await context.api.get(AUSTRIA_PATH);
    await importRows(context, ROWS);

    const response = await context.api.get(AUSTRIA_PATH).set('If-None-Match', headers.etag);

    expect(response.status).toBe(304);
  });

  it('finds the nearest garage', async () => {
    const { context } = await createGarageContext();

    expect(findNearestGarage(context, { lat: 48.21, lng: 16.38 })).toMatchObject({
      id: '1',
      distanceMeters: 1112,
    });
  });

  it('finds no garage beyond 10 km', async () => {
    const { context } = await createGarageContext();

    expect(findNearestGarage(context, { lat: 48.4, lng: 16.38 })).toBeNull();
  });

  it('limits a search to park and ride', async () => {
    const { context } = await createGarageContext();

    const garages = listNearbyGarages(context, {
      position: { lat: 48.2, lng: 16.38 },
      limit: 5,
      isParkAndRideOnly: true,
    });

    expect(garages.map(garage => garage.name)).toEqual(['Erdberg']);
  });
});

describe('re-importing garages', () => {
  it('counts updates in place and removals', async () => {
    const context = await createGarageContext();

    const { counts } = await importRows(context, ['1,Neu,48.2,16.38,,,,,', ...ROWS.slice(1, 4)]);

    expect(counts).toEqual({ added: 0, updated: 1, unchanged: 3, removed: 1 });
  });

  it('moves a garage in the spatial index', async () => {
    const context = await createGarageContext();

    await importRows(context, ['1,Bregenz,47.5,9.74,,,,,', ...ROWS.slice(1)]);

    expect(await listNames(context, '/garages?bbox=9,47,10,48')).toEqual(['Bregenz']);
  });

  it('refuses a file cut off at a line end and removes nothing', async () => {
    const context = await createGarageContext();

    await expect(importRows(context, ROWS.slice(0, 2))).rejects.toThrow(
      /remove 3 of the 5 garages.*--allow-removals/,
    );
    expect(await listNames(context)).toHaveLength(5);
  });

  it('removes more than a fifth with allowRemovals', async () => {
    const context = await createGarageContext();

    await importRows(context, ROWS.slice(0, 1), { allowRemovals: true });

    expect(await listNames(context)).toEqual(['Stadtpark']);
  });

  it('changes nothing when a later row is invalid', async () => {
    const context = await createGarageContext();

    await expect(
      importRows(context, ['1,Neu,48.2,16.38,,,,,', '2,Erdberg,16.41,48.19,,,,,']),
    ).rejects.toThrow('swapped');
    expect(await listNames(context)).toContain('Stadtpark');
  });

  it('keeps both garages when another source uses the same ID elsewhere', async () => {
    const context = await createGarageContext();
    await importRows(context, ['1,Bregenz,47.5,9.74,,,,,'], { source: 'west' });

    const { counts } = await importRows(context, ['1,Bregenz,47.5,9.74,,,,,'], { source: 'west' });

    expect(counts.unchanged).toBe(1);
    expect(await listNames(context)).toEqual([
      'Stadtpark',
      'Erdberg',
      'Hauptplatz',
      'Donau',
      'Markt',
      'Bregenz',
    ]);
  });

  it('creates no duplicates from a renamed file', async () => {
    const context = await createGarageContext();

    await importRows(context, ROWS, { fileName: 'garages (1).csv' });

    expect(await listNames(context)).toHaveLength(5);
  });

  it('reports hours that it cannot read', async () => {
    const { notices } = await importRows(await createTestContext(), ['1,A,48.2,16.38,,nach Bedarf,,,']);

    expect(notices).toEqual([expect.stringContaining('id "1" with "nach Bedarf"')]);
  });
});

describe('garages from OpenStreetMap', () => {
  it.each([
    [{ parking: 'underground', access: 'yes' }, true],
    [{ parking: 'multi-storey', name: 'Parkhaus' }, true],
    [{ parking: 'surface', park_ride: 'train' }, true],
    [{ parking: 'surface', fee: 'yes' }, false],
    [{ parking: 'underground' }, false],
    [{ parking: 'underground', access: 'private', fee: 'yes' }, false],
  ])('with tags %j are listed: %s', (tags, isListed) => {
    expect(garageHandler.matchesTags({ amenity: 'parking', ...tags })).toBe(isListed);
  });

  it('take their price and spaces from the tags', async () => {
    const { context, api } = await createTestContext();
    const tags = { capacity: '150', charge: '3.30 EUR/hour;max. 24 EUR/day' };

    await garageHandler.prepareImport(context, [{ osmId: 'way/7', lat: 47.8, lng: 13, tags }], {
      source: 'osm',
    })();

    expect((await api.get('/garages/osm-way-7')).body).toMatchObject({
      spaces: 150,
      priceText: '3,30 €/h; max. 24 €/Tag',
    });
  });
});
