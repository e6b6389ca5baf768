import { describe, expect, it } from 'vitest';
import { insertImportRun } from '../src/repositories/importRun.repository.js';
import { createStaffAccount, deleteStaffAccount } from '../src/services/staffAccount.service.js';
import { GRUBER_ROW, importMemberRows } from './support/members.js';
import { createFileContext } from './support/sharedServer.js';
import { createTestContext } from './support/testContext.js';

const { api, context, createAccount } = await createFileContext();

const patchConfig = changes => api.patch('/staff/config').set(createAccount('staff').headers).send(changes);

async function getDataStatus(testContext, kind) {
  const response = await testContext.api
    .get('/staff/data-status')
    .set(testContext.createAccount('staff').headers);
  return response.body.items.find(item => item.kind === kind);
}

describe('remote config', () => {
  it('publishes changed values, a short service number as it is dialled', async () => {
    await patchConfig({
      breakdownPhone: '1234',
      abroadPhone: '01 000 0121',
      supportEmail: ' Hilfe@Example.at',
    });

    expect((await api.get('/config')).body).toMatchObject({
      breakdownPhone: '1234',
      abroadPhone: '+4310000121',
      supportEmail: 'hilfe@example.at',
    });
  });

  it.each([
    ['privacyUrl', 'ftp://example.at', 'invalid_url'],
    ['abroadPhone', '1234', 'invalid_phone'],
    ['supportEmail', 'hilfe', 'invalid_email'],
  ])('refuses %s %s', async (fieldName, value, expectedCode) => {
    const response = await patchConfig({ [fieldName]: value });

    expect(response.body.fields[fieldName].code).toBe(expectedCode);
  });
});

describe('data status', () => {
  it('gives the count and the last import of a kind', async () => {
    const testContext = await createTestContext();
    await importMemberRows(testContext, [GRUBER_ROW]);

    expect(await getDataStatus(testContext, 'members')).toMatchObject({
      rowCount: 2,
      lastImport: { source: 'members.csv', finishedAt: '2027-01-12T09:00:00.000Z' },
    });
  });

  it.each([
    ['2027-01-12T08:00:00.000Z', false],
    ['2027-01-12T07:59:00.000Z', true],
  ])('at 09:00 flags prices of %s as overdue: %s', async (finishedAt, isOverdue) => {
    const testContext = await createTestContext();
    insertImportRun(testContext.database, { kind: 'fuel-prices', source: 'feed', counts: {}, finishedAt });

    expect(await getDataStatus(testContext, 'fuel-prices')).toMatchObject({ isOverdue });
  });
});

describe('staff accounts', () => {
  it('signs in with the generated password and reaches the staff API', async () => {
    const credentials = await createStaffAccount(context, { emailText: 'Dispo@Example.at' });

    const { accessToken } = (await api.post('/auth/login').send(credentials)).body;

    expect((await api.get('/staff/config').auth(accessToken, { type: 'bearer' })).status).toBe(200);
  });

  it("does not turn a member's account into staff", async () => {
    const creation = createStaffAccount(context, { emailText: createAccount('member').email });

    await expect(creation).rejects.toThrow('already has an account');
  });

  it('ends the sessions of a deleted staff account', async () => {
    const { email, headers } = createAccount('staff');

    deleteStaffAccount(context, email);

    expect((await api.get('/staff/config').set(headers)).status).toBe(401);
  });
});
