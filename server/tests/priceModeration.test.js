import { describe, expect, it } from 'vitest';
import {
  getStationDetail,
  importFeed,
  importPriceCsv,
  listRanking,
  sendPriceReport,
} from './support/fuelFixtures.js';
import { createTestContext } from './support/testContext.js';

/** Stations 4 to 6 sell Super 100 at a median of 1.800. */
async function createModerationContext() {
  const server = await createTestContext();
  await importFeed(
    server,
    [1, 2, 3, 4, 5, 6].map(id => ({ id, northMeters: id < 4 ? 0 : 15_000 })),
  );
  await importPriceCsv(server, ['4,super100,1.700,', '5,super100,1.800,', '6,super100,2.100,']);
  const reporter = server.createAccount('reporter');
  const staff = server.createAccount('staff');
  const { api } = server;
  return {
    ...server,
    reporter,
    createReport: async report => (await sendPriceReport(server, reporter, report).expect(201)).body,
    deleteReport: ({ id }) => api.delete(`/staff/price-reports/${id}`).set(staff.headers),
    publishReport: ({ id }) => api.post(`/staff/price-reports/${id}/publish`).set(staff.headers),
    getQueue: async query =>
      (await api.get('/staff/price-reports').query(query).set(staff.headers).expect(200)).body,
  };
}

/** Reports 1.790, then the outlier 2.700, then 1.810, a minute apart. */
async function createFilledQueue() {
  const server = await createModerationContext();
  for (const [index, priceEur] of [1.79, 2.7, 1.81].entries()) {
    await server.createReport({ stationId: `feed-${index + 1}`, priceEur });
    server.clock.advanceMinutes(1);
  }
  return server;
}

const getPrices = ({ items }) => items.map(item => item.priceEur);

describe('price report queue', () => {
  it('lists outliers first and then the newest', async () => {
    const { getQueue } = await createFilledQueue();

    expect(getPrices(await getQueue({}))).toEqual([2.7, 1.81, 1.79]);
  });

  it('shows a report beside the local median', async () => {
    const { getQueue } = await createFilledQueue();

    const { items } = await getQueue({ isOutlier: true });

    expect(items).toMatchObject([{ localMedianEur: 1.8, deviationPercent: 50, isOutlier: true }]);
  });

  it('has no median where no other station sells the fuel', async () => {
    const { createReport, getQueue } = await createModerationContext();
    await createReport({ fuelType: 'lpg' });

    expect((await getQueue({})).items).toMatchObject([{ localMedianEur: null, isOutlier: false }]);
  });

  it('is paged', async () => {
    const { getQueue } = await createFilledQueue();

    const queue = await getQueue({ page: 2, pageSize: 2 });

    expect([getPrices(queue), queue.totalCount]).toEqual([[1.79], 3]);
  });

  it.each([
    [{ status: 'published' }, [1.79]],
    [{ fuel: 'lpg' }, []],
    [{ isOutlier: false }, [1.81, 1.79]],
    [{ query: 'station 3' }, [1.81]],
  ])('filters by %j', async (filter, expectedPrices) => {
    const { clock, getQueue } = await createFilledQueue();
    clock.advanceMinutes(2);

    expect(getPrices(await getQueue(filter))).toEqual(expectedPrices);
  });
});

describe('price report moderation', () => {
  it('publishes a pending report at once and records who did', async () => {
    const server = await createModerationContext();

    const response = await server.publishReport(await server.createReport());

    expect(response.body.staffActions).toMatchObject([{ action: 'publish', staffName: 'Leitstelle Wien' }]);
    expect(await listRanking(server, 'super100')).toHaveLength(1);
  });

  it('shows a deleted pending report as deleted and never publishes it', async () => {
    const server = await createModerationContext();

    await server.deleteReport(await server.createReport()).expect(204);
    server.clock.advanceMinutes(10);

    const ownReports = await server.api.get('/price-reports').set(server.reporter.headers);
    expect(ownReports.body.items).toMatchObject([{ status: 'deleted' }]);
    expect(await listRanking(server, 'super100')).toEqual([]);
  });

  it('restores the previous price and chart after a deletion', async () => {
    const server = await createModerationContext();
    await server.createReport({ priceEur: 1.789 });
    server.clock.advanceMinutes(30);
    const wrongReport = await server.createReport({ priceEur: 0.789 });
    await server.publishReport(wrongReport);
    expect((await getStationDetail(server)).prices).toMatchObject([{ priceEur: 0.789 }]);

    await server.deleteReport(wrongReport);

    expect(await getStationDetail(server)).toMatchObject({
      prices: [{ priceEur: 1.789 }],
      priceHistories: { super100: [{ priceEur: 1.789 }] },
    });
  });

  it('refuses to publish a deleted report', async () => {
    const { createReport, deleteReport, publishReport } = await createModerationContext();
    const report = await createReport();
    await deleteReport(report);

    expect((await publishReport(report)).status).toBe(409);
  });

  it('refuses a deletion by the reporter', async () => {
    const { api, createReport, reporter } = await createModerationContext();
    const { id } = await createReport();

    expect((await api.delete(`/staff/price-reports/${id}`).set(reporter.headers)).status).toBe(403);
  });
});
