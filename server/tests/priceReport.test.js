import { describe, expect, it } from 'vitest';
import { updateReporterRights } from '../src/repositories/user.repository.js';
import { importFeed, importPriceCsv, listRanking, sendPriceReport } from './support/fuelFixtures.js';
import { createTestContext } from './support/testContext.js';

async function createReportContext() {
  const server = await createTestContext();
  await importFeed(server, [{ id: 1, diesel: 1.599 }]);
  return { ...server, reporter: server.createAccount('reporter') };
}

describe('reporter registration', () => {
  it('refuses a report from a user who has not registered', async () => {
    const server = await createReportContext();

    const response = await sendPriceReport(server, server.member);

    expect([response.status, response.body.code]).toEqual([403, 'reporter_required']);
  });

  it('lets a user report after registering', async () => {
    const server = await createReportContext();
    await server.api.put('/me/reporter').set(server.member.headers).expect(200);

    expect((await sendPriceReport(server, server.member)).status).toBe(201);
  });

  it('ends on request', async () => {
    const { api, reporter } = await createReportContext();

    const response = await api.delete('/me/reporter').set(reporter.headers);

    expect(response.body.isReporter).toBe(false);
  });

  it('is refused after staff have withdrawn the rights, also after unregistering', async () => {
    const { api, database, reporter } = await createReportContext();
    updateReporterRights(database, { userId: reporter.userId, isReporter: false, isReporterBlocked: true });
    await api.delete('/me/reporter').set(reporter.headers);

    const response = await api.put('/me/reporter').set(reporter.headers);

    expect([response.status, response.body.code]).toEqual([403, 'reporter_rights_withdrawn']);
  });
});

describe('price report validation', () => {
  it.each([
    ['fuelType', 'diesel'],
    ['fuelType', 'super95'],
    ['priceEur', 0.499],
    ['priceEur', 3.501],
    ['priceEur', 1.7891],
    ['stationId', 'feed-9'],
  ])('rejects %s %s with a field message', async (fieldName, value) => {
    const server = await createReportContext();

    const response = await sendPriceReport(server, server.reporter, { [fieldName]: value });

    expect([response.status, Object.keys(response.body.fields)]).toEqual([422, [fieldName]]);
  });

  it.each([0.5, 1.005, 3.5])('accepts %s as pending', async priceEur => {
    const server = await createReportContext();

    const response = await sendPriceReport(server, server.reporter, { priceEur });

    expect(response.body).toMatchObject({ priceEur, status: 'pending' });
  });

  it.each([
    [29, 422],
    [30, 201],
  ])('answers a second report after %i minutes with %i', async (minutes, expectedStatus) => {
    const server = await createReportContext();
    await sendPriceReport(server, server.reporter);
    server.clock.advanceMinutes(minutes);

    expect((await sendPriceReport(server, server.reporter)).status).toBe(expectedStatus);
  });

  it('accepts another fuel at once', async () => {
    const server = await createReportContext();
    await sendPriceReport(server, server.reporter);

    expect((await sendPriceReport(server, server.reporter, { fuelType: 'lpg' })).status).toBe(201);
  });

  it('accepts one of five concurrent reports', async () => {
    const server = await createReportContext();

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => sendPriceReport(server, server.reporter)),
    );

    expect(responses.map(response => response.status).sort()).toEqual([201, 422, 422, 422, 422]);
  });
});

describe('price report publication', () => {
  it('happens by itself after the review delay', async () => {
    const server = await createReportContext();
    await sendPriceReport(server, server.reporter);
    expect(await listRanking(server, 'super100')).toEqual([]);

    server.clock.advanceMinutes(5);

    expect(await listRanking(server, 'super100')).toMatchObject([
      { price: { priceEur: 1.789, source: 'user' } },
    ]);
  });

  it('gives way to a newer official price', async () => {
    const server = await createReportContext();
    await sendPriceReport(server, server.reporter, { fuelType: 'cng' });
    server.clock.advanceMinutes(10);

    await importPriceCsv(server, ['1,cng,1.699,']);

    expect(await listRanking(server, 'cng')).toMatchObject([
      { price: { priceEur: 1.699, source: 'official' } },
    ]);
  });

  it("ends with the reporter's account", async () => {
    const server = await createReportContext();
    await sendPriceReport(server, server.reporter);
    server.clock.advanceMinutes(5);
    expect(await listRanking(server, 'super100')).toHaveLength(1);

    server.database.prepare('DELETE FROM users WHERE id = ?').run(server.reporter.userId);

    expect(await listRanking(server, 'super100')).toEqual([]);
  });

  it("does not list another user's reports", async () => {
    const server = await createReportContext();
    await sendPriceReport(server, server.reporter);

    const response = await server.api.get('/price-reports').set(server.member.headers);

    expect(response.body.items).toEqual([]);
  });
});
