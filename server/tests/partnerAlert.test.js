import { describe, expect, it } from 'vitest';
import { createTestContext } from './support/testContext.js';

const listNumbers = count => Array.from({ length: count }, (unused, index) => index + 1);

async function createAlertContext() {
  const server = await createTestContext();
  const { api, member } = server;

  function importBranches(count, discountText = '10 %') {
    const rows = listNumbers(count).map(number => `b${number},Reifen Huber,car,${discountText},48.2,16.4`);
    const content = ['id,partnerName,category,discountText,lat,lng', ...rows].join('\n');
    return server.importContent('partners', { fileName: 'partners.csv', content });
  }
  const createAlert = body => api.post('/me/partner-alerts').set(member.headers).send(body);
  const updateAlert = (id, body) => api.patch(`/me/partner-alerts/${id}`).set(member.headers).send(body);
  const listAlerts = async () => (await api.get('/me/partner-alerts').set(member.headers)).body.items;
  async function enableTwentyAlerts() {
    for (const number of listNumbers(20)) {
      await createAlert({ branchId: `b${number}` }).expect(201);
    }
  }

  await importBranches(21);
  return { ...server, importBranches, createAlert, updateAlert, listAlerts, enableTwentyAlerts };
}

describe('partner alerts', () => {
  it('lists a new alert with its branch', async () => {
    const { createAlert, listAlerts } = await createAlertContext();

    await createAlert({ branchId: 'b1' });

    expect(await listAlerts()).toMatchObject([
      {
        branchId: 'b1',
        enabled: true,
        lastFiredAt: null,
        branch: { partnerName: 'Reifen Huber', lat: 48.2 },
      },
    ]);
  });

  it('keeps one alert for a branch when the request is repeated', async () => {
    const { createAlert, listAlerts } = await createAlertContext();

    await createAlert({ branchId: 'b1' });
    await createAlert({ branchId: 'b1' });

    expect(await listAlerts()).toHaveLength(1);
  });

  it('rejects an unknown branch', async () => {
    const { createAlert } = await createAlertContext();

    expect((await createAlert({ branchId: 'b99' })).body.fields.branchId.code).toBe('not_found');
  });

  it('refuses a 21st enabled alert', async () => {
    const { createAlert, enableTwentyAlerts } = await createAlertContext();
    await enableTwentyAlerts();

    const response = await createAlert({ branchId: 'b21' });

    expect([response.status, response.body.code]).toEqual([409, 'partner_alert_limit']);
  });

  it('refuses to enable a paused alert beyond the limit', async () => {
    const { createAlert, updateAlert, enableTwentyAlerts } = await createAlertContext();
    const { body: pausedAlert } = await createAlert({ branchId: 'b21', enabled: false });
    await enableTwentyAlerts();

    expect((await updateAlert(pausedAlert.id, { enabled: true })).status).toBe(409);
  });

  it('never moves lastFiredAt backwards', async () => {
    const { createAlert, updateAlert } = await createAlertContext();
    const { body: alert } = await createAlert({ branchId: 'b1' });
    await updateAlert(alert.id, { lastFiredAt: '2027-01-12T08:00:00Z' });

    const response = await updateAlert(alert.id, { lastFiredAt: '2027-01-11T08:00:00Z' });

    expect(response.body.lastFiredAt).toBe('2027-01-12T08:00:00.000Z');
  });

  it('caps a future lastFiredAt at the current time', async () => {
    const { createAlert, updateAlert } = await createAlertContext();
    const { body: alert } = await createAlert({ branchId: 'b1' });

    const response = await updateAlert(alert.id, { lastFiredAt: '2030-01-01T00:00:00Z' });

    expect(response.body.lastFiredAt).toBe('2027-01-12T09:00:00.000Z');
  });

  it('deletes an alert', async () => {
    const { api, member, createAlert, listAlerts } = await createAlertContext();
    const { body: alert } = await createAlert({ branchId: 'b1' });

    await api.delete(`/me/partner-alerts/${alert.id}`).set(member.headers).expect(204);

    expect(await listAlerts()).toEqual([]);
  });

  it.each(['patch', 'delete'])("answers 404 to %s on another user's alert", async method => {
    const { api, createAccount, createAlert } = await createAlertContext();
    const { body: alert } = await createAlert({ branchId: 'b1' });

    const response = await api[method](`/me/partner-alerts/${alert.id}`)
      .set(createAccount('nonMember').headers)
      .send(method === 'patch' ? { enabled: false } : undefined);

    expect(response.status).toBe(404);
  });

  it('keeps an alert when a re-import updates its branch', async () => {
    const { createAlert, importBranches, listAlerts } = await createAlertContext();
    await createAlert({ branchId: 'b1' });

    await importBranches(21, '15 %');

    expect(await listAlerts()).toMatchObject([{ branch: { id: 'b1', discountText: '15 %' } }]);
  });

  it('removes an alert together with its branch', async () => {
    const { createAlert, importBranches, listAlerts } = await createAlertContext();
    await createAlert({ branchId: 'b21' });

    await importBranches(20);

    expect(await listAlerts()).toEqual([]);
  });
});
