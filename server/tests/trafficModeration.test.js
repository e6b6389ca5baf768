import { describe, expect, it } from 'vitest';
import { createTestContext } from './support/testContext.js';
import { createPhoto, listOwnTrafficReports, postTrafficReport } from './support/trafficReport.js';

const EVENT = { type: 'other', roadRef: 'A23', description: 'Fahrbahnschaden', durationMinutes: 60 };

async function createModerationContext() {
  const testContext = await createTestContext();
  const { api, member, createAccount } = testContext;
  const { body: report } = await postTrafficReport(api, member, { photo: await createPhoto() });
  const { headers } = createAccount('staff');
  const reportPath = `/staff/traffic-reports/${report.id}`;
  return {
    ...testContext,
    listReports: query => api.get('/staff/traffic-reports').query(query).set(headers),
    setStatus: status => api.patch(reportPath).set(headers).send({ status }),
    deleteReport: () => api.delete(reportPath).set(headers),
    publishReport: () => api.post(`${reportPath}/publish`).set(headers).send(EVENT),
  };
}

describe('traffic report moderation', () => {
  it('records who changed the status and when', async () => {
    const { setStatus } = await createModerationContext();

    const response = await setStatus('received');

    expect(response.body).toMatchObject({
      status: 'received',
      staffActions: [
        { action: 'received', staffName: expect.any(String), createdAt: '2027-01-12T09:00:00.000Z' },
      ],
    });
  });

  it('refuses to move a status backwards', async () => {
    const { setStatus } = await createModerationContext();
    await setStatus('closed');

    const response = await setStatus('received');

    expect(response.status).toBe(409);
  });

  it('pages the open reports, newest first', async () => {
    const { api, member, setStatus, listReports } = await createModerationContext();
    await setStatus('closed');
    await postTrafficReport(api, member, { text: 'Older' });
    await postTrafficReport(api, member, { text: 'Newer' });

    const response = await listReports({ status: 'open', pageSize: 1, page: 2 });

    expect(response.body).toMatchObject({ totalCount: 2, items: [{ text: 'Older' }] });
  });

  it('shows the author a deleted report without its photo', async () => {
    const { api, member, deleteReport } = await createModerationContext();

    await deleteReport();

    expect(await listOwnTrafficReports(api, member)).toMatchObject([{ status: 'deleted', photoUri: null }]);
  });

  it('publishes a report as an event at its position', async () => {
    const { api, publishReport } = await createModerationContext();

    await publishReport();

    expect((await api.get('/traffic')).body.items).toMatchObject([
      { lat: 48.2, lng: 16.4, description: 'Fahrbahnschaden', end: '2027-01-12T10:00:00.000Z' },
    ]);
  });

  it('publishes a report only once', async () => {
    const { publishReport } = await createModerationContext();
    await publishReport();

    const response = await publishReport();

    expect(response.status).toBe(409);
  });

  it('removes the published event with its report', async () => {
    const { api, publishReport, deleteReport } = await createModerationContext();
    await publishReport();

    await deleteReport();

    expect((await api.get('/traffic')).body.items).toEqual([]);
  });
});
