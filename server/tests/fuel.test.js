import { describe, expect, it } from 'vitest';
import { listStationSummaries } from '../src/services/fuel.service.js';
import { findRecommendedStation } from '../src/services/fuelRanking.service.js';
import {
  AUSTRIA_BBOX,
  CENTER,
  getStationDetail,
  importFeed,
  importPriceCsv,
  listAllStations,
  listRanking,
} from './support/fuelFixtures.js';
import { createTestContext } from './support/testContext.js';

const NIGHT = '2027-01-12T23:00:00+01:00';
const CLOSED_CHEAP_AND_OPEN_EXPENSIVE = [
  { id: 1, name: 'A', diesel: 1.499, hours: '06:00-22:00' },
  { id: 2, name: 'B', diesel: 1.559, northMeters: 1000 },
];

const getIds = stations => stations.map(station => station.id);
const findDieselRecommendation = server =>
  findRecommendedStation(server.context, { ...CENTER, fuelType: 'diesel' });

async function createServerWithFeed(stations, options) {
  const server = await createTestContext(options);
  await importFeed(server, stations);
  return server;
}

describe('cheapest stations', () => {
  it('ranks by price and then by distance', async () => {
    const server = await createServerWithFeed([
      { id: 1, diesel: 1.599, northMeters: 500 },
      { id: 2, diesel: 1.499, northMeters: 3000 },
      { id: 3, diesel: 1.499, northMeters: 2000 },
    ]);

    expect(getIds(await listRanking(server))).toEqual(['feed-3', 'feed-2', 'feed-1']);
  });

  it('returns at most 10 stations', async () => {
    const stations = Array.from({ length: 11 }, (unused, index) => ({ id: index, diesel: 1.5 }));
    const server = await createServerWithFeed(stations);

    expect(await listRanking(server)).toHaveLength(10);
  });

  it('excludes a station beyond 10 km', async () => {
    const server = await createServerWithFeed([
      { id: 1, diesel: 1.599, northMeters: 9950 },
      { id: 2, diesel: 1.299, northMeters: 10_050 },
    ]);

    expect(getIds(await listRanking(server))).toEqual(['feed-1']);
  });

  it('ranks a closed station first and marks it', async () => {
    const server = await createServerWithFeed(CLOSED_CHEAP_AND_OPEN_EXPENSIVE, { now: NIGHT });

    expect(await listRanking(server)).toMatchObject([
      { name: 'A', isOpen: false, nextChangeAt: '2027-01-13T05:00:00.000Z' },
      { name: 'B', isOpen: true },
    ]);
  });

  it('drops a price when it becomes 7 days old', async () => {
    const server = await createServerWithFeed([{ id: 1, diesel: 1.599 }]);
    server.clock.advanceMinutes(7 * 24 * 60 - 1);
    expect(await listRanking(server)).toHaveLength(1);

    server.clock.advanceMinutes(1);

    expect(await listRanking(server)).toEqual([]);
  });
});

describe('recommended station', () => {
  it('passes over a closed station', async () => {
    const server = await createServerWithFeed(CLOSED_CHEAP_AND_OPEN_EXPENSIVE, { now: NIGHT });

    expect(findDieselRecommendation(server)).toMatchObject({ name: 'B', differenceToAverageEur: 0.03 });
  });

  it('passes over a price older than 48 hours', async () => {
    const server = await createServerWithFeed([{ id: 1, diesel: 1.399 }]);
    server.clock.advanceMinutes(48 * 60 + 1);
    await importFeed(server, [{ id: 2, diesel: 1.599 }]);

    expect(findDieselRecommendation(server).id).toBe('feed-2');
  });

  it('is null when every station is closed', async () => {
    const server = await createServerWithFeed([CLOSED_CHEAP_AND_OPEN_EXPENSIVE[0]], { now: NIGHT });

    expect(findDieselRecommendation(server)).toBeNull();
  });

  it('neither ranks nor averages a price of null or 0', async () => {
    const server = await createServerWithFeed([
      { id: 1, diesel: null },
      { id: 2, diesel: 0 },
      { id: 3, diesel: 1.599 },
    ]);

    expect(getIds(await listRanking(server))).toEqual(['feed-3']);
    expect(findDieselRecommendation(server).differenceToAverageEur).toBe(0);
  });
});

describe('stations in a box', () => {
  it('lists the stations inside, with or without a price for the fuel', async () => {
    const server = await createServerWithFeed([
      { id: 1, diesel: 1.599 },
      { id: 2 },
      { id: 3, northMeters: 50_000 },
    ]);

    const stations = await listAllStations(server, { bbox: '16.3,48.1,16.5,48.3', fuel: 'diesel' });

    expect(stations).toMatchObject([
      { id: 'feed-1', prices: [{ priceEur: 1.599, source: 'official' }] },
      { id: 'feed-2', prices: [] },
    ]);
  });

  it('answers 304 while the data is unchanged', async () => {
    const { api, clock } = await createServerWithFeed([{ id: 1, diesel: 1.599 }]);
    const { headers } = await api.get('/fuel').query({ bbox: AUSTRIA_BBOX });
    clock.advanceMinutes(10);

    const response = await api.get('/fuel').query({ bbox: AUSTRIA_BBOX }).set('If-None-Match', headers.etag);

    expect(response.status).toBe(304);
  });
});

describe('station detail', () => {
  it('starts the history with the price that was in effect 7 days ago', async () => {
    const server = await createServerWithFeed([{ id: 1 }]);
    await importPriceCsv(server, [
      '1,diesel,1.700,2027-01-01T12:00:00Z',
      '1,diesel,1.650,2027-01-03T12:00:00Z',
      '1,diesel,1.600,2027-01-10T12:00:00Z',
    ]);

    const { priceHistories } = await getStationDetail(server);

    expect(priceHistories.diesel.map(point => point.priceEur)).toEqual([1.65, 1.6]);
  });

  it('answers 404 for an unknown station', async () => {
    const { api } = await createTestContext();

    expect((await api.get('/fuel/feed-1')).status).toBe(404);
  });

  it('omits unknown IDs from summaries', async () => {
    const server = await createServerWithFeed([{ id: 1 }]);

    expect(getIds(listStationSummaries(server.context, ['feed-9', 'feed-1']))).toEqual(['feed-1']);
  });
});
