import pino from 'pino';
import { describe, expect, it } from 'vitest';
import { getLastCode, GRUBER_ROW, importMemberRows, NEW_PASSWORD, signUp } from './support/members.js';
import { createTestContext } from './support/testContext.js';

const EMAIL = 'anna@example.at';

const postSignUp = (api, email = EMAIL) => api.post('/auth/signup').send({ email });
const postConfirmation = (api, fields) =>
  api
    .post('/auth/signup/confirm')
    .send({ email: EMAIL, displayName: 'Anna', password: NEW_PASSWORD, ...fields });
const getWrongCode = code => (code === '000000' ? '000001' : '000000');

async function createContextWithCode() {
  const testContext = await createTestContext();
  await postSignUp(testContext.api);
  return { ...testContext, code: getLastCode(testContext.mailer) };
}

describe('sign-up', () => {
  it('claims the imported record, ignoring case and spaces in the address', async () => {
    const testContext = await createTestContext();
    await importMemberRows(testContext, [GRUBER_ROW]);

    const headers = await signUp(testContext, ' Anna@Example.AT ');

    expect((await testContext.api.get('/me').set(headers)).body).toMatchObject({
      email: EMAIL,
      memberNumber: '500',
      membership: { status: 'active', validUntil: '2027-12-31', hasTravelCover: true },
    });
  });

  it('answers a known and an unknown address alike, and mails no code to the known one', async () => {
    const { api, mailer, member } = await createTestContext();

    const responses = [await postSignUp(api), await postSignUp(api, member.email)];

    expect(responses.map(({ status }) => status)).toEqual([204, 204]);
    expect(mailer.messages[0].text).not.toMatch(/\d{6}/);
  });

  it('refuses the right code after five wrong ones', async () => {
    const { api, code } = await createContextWithCode();
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await postConfirmation(api, { code: getWrongCode(code) }).expect(422);
    }

    const response = await postConfirmation(api, { code });

    expect(response.body.fields.code.code).toBe('code_expired');
  });

  it('refuses a code after 15 minutes', async () => {
    const { api, clock, code } = await createContextWithCode();
    clock.advanceMinutes(15);

    const response = await postConfirmation(api, { code });

    expect(response.body.fields.code.code).toBe('code_expired');
  });

  it('accepts only one of two concurrent uses of a code', async () => {
    const { api, code } = await createContextWithCode();

    const responses = await Promise.all([postConfirmation(api, { code }), postConfirmation(api, { code })]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 422]);
  });

  it('sends at most ten codes a day to one address', async () => {
    const { api } = await createTestContext();
    await Promise.all(Array.from({ length: 10 }, () => postSignUp(api).expect(204)));

    const response = await postSignUp(api);

    expect([response.status, response.body.code]).toEqual([429, 'too_many_codes']);
  });

  it('refuses a role in the request', async () => {
    const { api, code } = await createContextWithCode();

    const response = await postConfirmation(api, { code, role: 'staff' });

    expect(response.status).toBe(422);
  });

  it('refuses a list of recipients as the address', async () => {
    const { api } = await createTestContext();

    const response = await postSignUp(api, 'anna@example.at,max@example.at');

    expect(response.body.fields.email.code).toBe('invalid_email');
  });

  it.each([
    ['no mail server is configured', null],
    ['the mail server refuses', { sendMail: () => Promise.reject(new Error('refused')) }],
  ])('answers 503 when %s', async (title, mailer) => {
    const { api } = await createTestContext({ overrides: { mailer, logger: pino({ level: 'silent' }) } });

    const response = await postSignUp(api);

    expect([response.status, response.body.code]).toEqual([503, 'mail_unavailable']);
  });
});

describe('password reset', () => {
  async function resetPassword({ api, mailer, member: { email } }) {
    await api.post('/auth/password-reset').send({ email, language: 'en' });
    const code = getLastCode(mailer);
    await api.post('/auth/password-reset/confirm').send({ email, code, password: NEW_PASSWORD }).expect(200);
  }

  it('sets the new password', async () => {
    const testContext = await createTestContext();
    await resetPassword(testContext);

    const response = await testContext.api
      .post('/auth/login')
      .send({ email: testContext.member.email, password: NEW_PASSWORD });

    expect(response.status).toBe(200);
  });

  it('ends earlier sessions', async () => {
    const testContext = await createTestContext();
    const { headers } = testContext.member;

    await resetPassword(testContext);

    expect((await testContext.api.get('/me').set(headers)).status).toBe(401);
  });

  it('does not accept a sign-up code', async () => {
    const { api, code } = await createContextWithCode();

    const response = await api
      .post('/auth/password-reset/confirm')
      .send({ email: EMAIL, code, password: NEW_PASSWORD });

    expect(response.status).toBe(422);
  });
});
