import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { importFeed } from './support/gtfsFeed.js';
import { createHouse, createPlace, importOsmElements, searchLabels } from './support/osmFile.js';
import { createTestContext, startTestServer } from './support/testContext.js';

const NODES = [
  createPlace('city', 'Wien', [48.2085, 16.3721]),
  createPlace('suburb', 'Landstraße', [48.198, 16.395]),
  createPlace('town', 'Mödling', [48.0856, 16.2833]),
  createPlace('town', 'St. Pölten', [48.2047, 15.6256]),
  createPlace('village', 'Grafendorf', [47.34, 15.99]),
  createPlace('city', 'Graz', [47.0707, 15.4395]),
  createHouse('Mariahilfer Straße', '10', 'Wien', [48.2, 16.355]),
  createHouse('Erdbergstraße', '54', 'Wien', [48.1988, 16.4001], { 'addr:postcode': '1030' }),
  createHouse('Erdbergstraße', '5', 'Wien', [48.2, 16.397]),
  createHouse('Erdbergstraße', '5a', 'Wien', [48.2001, 16.3968]),
  createHouse('Hauptstraße', '1', 'Mödling', [48.086, 16.284]),
  createHouse('Hauptstraße', '1', 'St. Pölten', [48.205, 15.626]),
  createHouse('Straße des 8. Mai', '2', 'Graz', [47.07, 15.44]),
  createHouse('Doktor-Karl-Renner-Ring', '3', 'Wien', [48.208, 16.359]),
  createHouse('Lärmschutzweg', '7', 'Wien', [48.1803, 16.405]),
  createHouse('Tunnelgasse', '9', 'Wien', [48.1801, 16.425]),
  { lat: 48.1845, lng: 16.3122, tags: { tourism: 'attraction', name: 'Schloss Schönbrunn' } },
];
const MOTORWAY_TAGS = { highway: 'motorway', ref: 'A 23', name: 'Südosttangente' };
const WAYS = [
  {
    points: [
      [48.18, 16.4],
      [48.18, 16.41],
      [48.18, 16.42],
    ],
    tags: MOTORWAY_TAGS,
  },
  {
    points: [
      [48.18, 16.42],
      [48.18, 16.43],
    ],
    tags: { ...MOTORWAY_TAGS, tunnel: 'yes' },
  },
  {
    points: [
      [48.18, 16.41],
      [48.178, 16.412],
    ],
    tags: { highway: 'motorway_link' },
  },
  {
    points: [
      [48.1804, 16.4],
      [48.1804, 16.409],
    ],
    tags: { highway: 'residential', name: 'Lärmschutzweg' },
  },
];

let server;

beforeAll(async () => {
  server = await startTestServer();
  await importOsmElements(server, { nodes: NODES, ways: WAYS });
  await importFeed(server, { trips: [{ line: 'S1', calls: ['A 10:00', 'B 10:10'] }] });
});
afterAll(() => server.close());

describe('GET /geocode', () => {
  it.each([
    ['Mariahilferstr.', 'Mariahilfer Straße, Wien'],
    ['Mariahilfer Strasse', 'Mariahilfer Straße, Wien'],
    ['Erdberg Str', 'Erdbergstraße, Wien'],
    ['Moedling', 'Mödling'],
    ['Modling', 'Mödling'],
    ['Mo\u0308dling', 'Mödling'],
    ['Sankt Poelten', 'St. Pölten'],
    ['st.pölten', 'St. Pölten'],
    ['Dr. Karl Renner Ring', 'Doktor-Karl-Renner-Ring, Wien'],
    ['mariah', 'Mariahilfer Straße, Wien'],
    ['schoenbrunn', 'Schloss Schönbrunn, Wien'],
    ['A23', 'A23 Südosttangente, Wien'],
    ['Bergheim', 'Bergheim'],
    ['Straße des 8. Mai', 'Straße des 8. Mai, Graz'],
    ['Straße des 8. Mai 2', 'Straße des 8. Mai 2, Graz'],
    ['Erdbergstr. 54', 'Erdbergstraße 54, Wien'],
    ['Erdbergstr.54/2/14', 'Erdbergstraße 54, Wien'],
    ['Erdbergstraße 5 A', 'Erdbergstraße 5a, Wien'],
    ['1030 Wien, Erdbergstraße 54', 'Erdbergstraße 54, Wien'],
    ['Hauptstraße 1, A-3100 St. Pölten, Österreich', 'Hauptstraße 1, St. Pölten'],
  ])('resolves "%s" to "%s"', async (query, expectedLabel) => {
    const [label] = await searchLabels(server.api, query);

    expect(label).toBe(expectedLabel);
  });

  it('lists streets of one name nearest first', async () => {
    const labels = await searchLabels(server.api, 'Hauptstraße', { lat: 48.2, lng: 15.7 });

    expect(labels).toEqual(['Hauptstraße, St. Pölten', 'Hauptstraße, Mödling']);
  });

  it('ranks a city above a village without a position', async () => {
    expect((await searchLabels(server.api, 'Gra')).slice(0, 2)).toEqual(['Graz', 'Grafendorf']);
  });

  it('lists the exact house number before its lettered neighbours', async () => {
    const labels = await searchLabels(server.api, 'Erdbergstraße 5');

    expect(labels).toEqual(['Erdbergstraße 5, Wien', 'Erdbergstraße 5a, Wien']);
  });

  it('offers the street when the house number is unknown', async () => {
    expect(await searchLabels(server.api, 'Erdbergstraße 999')).toEqual(['Erdbergstraße, Wien']);
  });

  it.each(['"', '*', 'NEAR(x OR y)', ' ', 'Atlantis'])('returns no items for "%s"', async query => {
    expect(await searchLabels(server.api, query)).toEqual([]);
  });

  it.each([
    [{ query: 'x'.repeat(101) }, 'query'],
    [{ query: 'Wien', lat: 48 }, 'lng'],
  ])('rejects invalid parameters with a field error (%#)', async (parameters, expectedField) => {
    const response = await server.api.get('/geocode').query(parameters).expect(422);

    expect(Object.keys(response.body.fields)).toEqual([expectedField]);
  });

  it('answers no_data before any import', async () => {
    const { api } = await createTestContext();

    const response = await api.get('/geocode').query({ query: 'Wien' }).expect(503);

    expect(response.body.code).toBe('no_data');
  });
});

describe('GET /geocode/reverse', () => {
  const listItems = async (lat, lng) =>
    (await server.api.get('/geocode/reverse').query({ lat, lng })).body.items;

  it('names the nearest house with its town and district', async () => {
    expect(await listItems(48.19872, 16.40011)).toMatchObject([
      { type: 'address', label: 'Erdbergstraße 54, Wien', locality: 'Wien, Landstraße' },
    ]);
  });

  it('names the motorway on its hard shoulder, although a house is nearer', async () => {
    expect(await listItems(48.18018, 16.405)).toMatchObject([
      { type: 'motorway', name: 'A23 Südosttangente' },
    ]);
  });

  it('names the motorway on its unnamed slip road', async () => {
    expect(await listItems(48.179, 16.411)).toMatchObject([{ name: 'A23 Südosttangente' }]);
  });

  it('names the house on a street beside the motorway', async () => {
    expect(await listItems(48.1804, 16.405)).toMatchObject([{ name: 'Lärmschutzweg 7' }]);
  });

  it('names the house above a motorway tunnel', async () => {
    expect(await listItems(48.18, 16.425)).toMatchObject([{ name: 'Tunnelgasse 9' }]);
  });

  it('names the town where no road is near', async () => {
    expect(await listItems(48.07, 16.26)).toMatchObject([{ type: 'town', label: 'Mödling' }]);
  });

  it('returns no item far from all data', async () => {
    expect(await listItems(45, 10)).toEqual([]);
  });
});
