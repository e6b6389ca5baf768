import { describe, expect, it } from 'vitest';
import { openDatabase } from '../src/config/database.js';
import { deleteSpatialRow } from '../src/repositories/spatialTable.repository.js';
import { upsertTrafficEvent } from '../src/repositories/trafficEvent.repository.js';
import { createTestContext } from './support/testContext.js';

const CHARGERS_URL = '/chargers?bbox=16,48,17,49';
const CHARGER_COUNT = 30;

function importChargers(server, operator) {
  const rows = Array.from({ length: CHARGER_COUNT }, (unused, index) => `c${index},${operator},48.2,16.4`);
  const content = ['id,operator,lat,lng', ...rows].join('\n');
  return server.importContent('chargers', { fileName: 'chargers.csv', content });
}

async function createCachedLayer() {
  const server = await createTestContext();
  await importChargers(server, 'Alpenvolt');
  return { ...server, firstResponse: await server.api.get(CHARGERS_URL) };
}

describe('a cached map layer', () => {
  it('is compressed for a client that accepts gzip', async () => {
    const { firstResponse } = await createCachedLayer();

    expect(firstResponse.headers).toMatchObject({ 'content-encoding': 'gzip', vary: 'Accept-Encoding' });
  });

  it('is sent uncompressed to a later client that does not accept gzip', async () => {
    const { api, firstResponse } = await createCachedLayer();

    const response = await api.get(CHARGERS_URL).set('Accept-Encoding', 'identity');

    expect(response.headers['content-encoding']).toBeUndefined();
    expect(response.body).toEqual(firstResponse.body);
  });

  it('answers 304 after an import that changed nothing', async () => {
    const server = await createCachedLayer();
    await importChargers(server, 'Alpenvolt');

    const response = await server.api
      .get(CHARGERS_URL)
      .set('If-None-Match', server.firstResponse.headers.etag);

    expect(response.status).toBe(304);
  });

  it('shows the changes of an import', async () => {
    const server = await createCachedLayer();
    await importChargers(server, 'Donaustrom');

    const response = await server.api
      .get(CHARGERS_URL)
      .set('If-None-Match', server.firstResponse.headers.etag);

    expect(response.body.items[0].operator).toBe('Donaustrom');
  });

  it('drops a row that another connection has deleted', async () => {
    const { api, config } = await createCachedLayer();
    const otherDatabase = openDatabase(config.dataDirectory);
    deleteSpatialRow(otherDatabase, 'chargers', 'c0');
    otherDatabase.close();

    const response = await api.get(CHARGERS_URL);

    expect(response.body.items).toHaveLength(29);
  });

  it('drops a traffic event that has ended', async () => {
    const { api, database, clock } = await createTestContext({ now: '2027-01-12T09:00:00Z' });
    upsertTrafficEvent(database, {
      id: 'jam',
      source: 'test',
      type: 'jam',
      description: 'Stau',
      coordinates: [[16.4, 48.2]],
      start: '2027-01-12T08:00:00.000Z',
      end: '2027-01-12T09:00:30.000Z',
    });
    const responseBefore = await api.get('/traffic');
    clock.advanceMinutes(1);

    const responseAfter = await api.get('/traffic');

    expect([responseBefore.body.items.length, responseAfter.body.items.length]).toEqual([1, 0]);
  });
});
