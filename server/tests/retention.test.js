import { expect, it } from 'vitest';
import { applyRetention } from '../src/services/retention.service.js';
import { createAssistanceContext, createBreakdownContext } from './assistance/assistanceContext.js';
import { createPhoto, listOwnTrafficReports, postTrafficReport } from './support/trafficReport.js';

function applyRetentionAfter({ clock, context }, dayCount) {
  clock.advanceMinutes(dayCount * 24 * 60);
  return applyRetention(context);
}

const countRows = ({ database }, tableName) =>
  database.prepare(`SELECT count(*) FROM ${tableName}`).pluck().get();

async function createReportContext() {
  const server = await createAssistanceContext();
  const { body: report } = await postTrafficReport(server.api, server.member, { photo: await createPhoto() });
  const closeReport = () =>
    server.sendPatch(`/staff/traffic-reports/${report.id}`, { account: server.staff, status: 'closed' });
  return { ...server, closeReport };
}

it('clears every position of a breakdown case 90 days after it ended', async () => {
  const server = await createBreakdownContext();
  await server.sendPatch(server.casePath, { lat: 48.1234, lng: 16.4321, locationDescription: 'Raststation' });
  await server.patchAsStaff({ state: 'dispatched', patrolPosition: { lat: 48.1235, lng: 16.4322 } });
  await server.patchAsStaff({ state: 'closed' });

  await applyRetentionAfter(server, 91);

  const breakdownCase = await server.getBody(`/staff${server.casePath}`, server.staff);
  expect(breakdownCase).toMatchObject({ state: 'closed', category: 'battery', lat: null, lng: null });
  expect(JSON.stringify(breakdownCase)).not.toMatch(/48\.1\d{3}|16\.4\d{3}|Raststation/);
});

it('counts the 90 days from the end of a case', async () => {
  const server = await createBreakdownContext();
  await applyRetentionAfter(server, 100);
  await server.cancelAsMember();

  await applyRetentionAfter(server, 89);

  expect((await server.getBody(server.casePath)).lat).toBe(48.19872);
});

it('clears the position of a closed case abroad', async () => {
  const server = await createAssistanceContext();
  const { body: abroadCase } = await server.postAbroad({ lat: 45.4, lng: 12.3 });
  await server.sendPatch(`/staff/abroad/${abroadCase.id}`, { account: server.staff, state: 'closed' });

  await applyRetentionAfter(server, 91);

  expect(await server.getBody(`/abroad/${abroadCase.id}`)).toMatchObject({ lat: null, lng: null });
});

it('deletes a closed traffic report with its photo', async () => {
  const server = await createReportContext();
  await server.closeReport();

  await applyRetentionAfter(server, 91);

  expect(await listOwnTrafficReports(server.api, server.member)).toEqual([]);
  expect(countRows(server, 'traffic_report_photos')).toBe(0);
});

it('counts the 90 days from the closing of a traffic report', async () => {
  const server = await createReportContext();
  await applyRetentionAfter(server, 100);
  await server.closeReport();

  await applyRetentionAfter(server, 89);

  expect(countRows(server, 'traffic_report_photos')).toBe(1);
});

it('deletes expired sessions, more than one batch of them, and keeps a live one', async () => {
  const server = await createAssistanceContext();
  const expiredHeaders = Array.from({ length: 45 }, () => server.member.headers);
  server.clock.advanceMinutes(366 * 24 * 60);
  const { headers } = server.member;

  const { sessions } = await applyRetention(server.context);

  expect(sessions).toBe(expiredHeaders.length);
  expect((await server.api.get('/me').set(headers)).status).toBe(200);
});

it('deletes mailed codes after a day', async () => {
  const server = await createAssistanceContext();
  await server.api.post('/auth/signup').send({ email: 'anna@example.at' }).expect(204);

  await applyRetentionAfter(server, 2);

  expect(countRows(server, 'verification_codes')).toBe(0);
});
