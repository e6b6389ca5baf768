import { describe, expect, it } from 'vitest';
import { answerAbroadCases } from '../../dev/simulator/abroad.js';
import { createAssistanceContext } from './assistanceContext.js';

async function createAbroadContext() {
  const assistanceContext = await createAssistanceContext();
  const { body: abroadCase } = await assistanceContext.postAbroad({ idempotencyKey: 'key-1' });
  return { ...assistanceContext, casePath: `/abroad/${abroadCase.id}` };
}

describe('help abroad', () => {
  it.each([
    ['member', 'travel_cover_required'],
    ['expiredMember', 'membership_required'],
  ])('refuses the role %s with %s', async (role, expectedCode) => {
    const { postAbroad, createAccount } = await createAssistanceContext();

    const response = await postAbroad({ account: createAccount(role) });

    expect([response.status, response.body.code]).toEqual([403, expectedCode]);
  });

  it.each([
    ['AT', 'inside_austria'],
    ['QQ', 'unknown_country'],
  ])('refuses the country %s with %s', async (country, expectedCode) => {
    const { postAbroad } = await createAssistanceContext();

    const response = await postAbroad({ country });

    expect(response.body.fields.country.code).toBe(expectedCode);
  });

  it('accepts countries with overseas territories, and the territories', async () => {
    const { postAbroad, createAccount } = await createAssistanceContext();

    for (const country of ['FR', 'GB', 'NL', 'ES', 'GI', 'XK']) {
      const response = await postAbroad({ account: createAccount('travelMember'), country });
      expect([country, response.status]).toEqual([country, 201]);
    }
  });

  it('corrects the answers on a retry and creates no second case', async () => {
    const { postAbroad, getBody } = await createAbroadContext();

    await postAbroad({ idempotencyKey: 'key-1', hasInjuries: true });

    expect((await getBody('/abroad')).items).toMatchObject([{ state: 'open', hasInjuries: true }]);
  });

  it('refuses a second case while one is open', async () => {
    const { postAbroad } = await createAbroadContext();

    expect((await postAbroad()).body.code).toBe('case_already_open');
  });

  it('does not exist for another user', async () => {
    const { casePath, createAccount, getBody, sendPost } = await createAbroadContext();
    const account = createAccount('travelMember');

    expect((await getBody(casePath, account)).code).toBe('not_found');
    expect((await sendPost(`${casePath}/messages`, { account, text: 'Hello' })).status).toBe(404);
  });
});

describe('abroad thread', () => {
  it('holds each message once, in order', async () => {
    const { casePath, sendPost, getBody, staff } = await createAbroadContext();

    await sendPost(`${casePath}/messages`, { text: 'At the toll booth', idempotencyKey: 'message-1' });
    await sendPost(`/staff${casePath}/messages`, { account: staff, text: 'A tow truck is coming' });
    await sendPost(`${casePath}/messages`, { text: 'At the toll booth', idempotencyKey: 'message-1' });

    expect((await getBody(casePath)).messages).toMatchObject([
      { sender: 'system', code: 'open' },
      { sender: 'user', text: 'At the toll booth', idempotencyKey: 'message-1' },
      { sender: 'agent', text: 'A tow truck is coming', senderName: 'Leitstelle Wien' },
    ]);
  });

  it('refuses a message in a closed case', async () => {
    const { casePath, sendPost, sendPatch, staff } = await createAbroadContext();
    await sendPatch(`/staff${casePath}`, { account: staff, state: 'closed' });

    const response = await sendPost(`${casePath}/messages`, { text: 'Hello' });

    expect([response.status, response.body.code]).toEqual([409, 'case_ended']);
  });

  it('is not closed over a message that the agent has not seen', async () => {
    const { casePath, sendPost, sendPatch, staff } = await createAbroadContext();
    await sendPost(`${casePath}/messages`, { text: 'Nobody came' });

    const response = await sendPatch(`/staff${casePath}`, {
      account: staff,
      state: 'closed',
      expectedVersion: 1,
    });

    expect(response.body.code).toBe('case_changed');
  });

  it('lists a case with injuries first in the inbox', async () => {
    const { postAbroad, createAccount, getBody, staff } = await createAbroadContext();
    await postAbroad({ account: createAccount('travelMember'), country: 'HR', hasInjuries: true });

    const { items } = await getBody('/staff/abroad', staff);

    expect(items.map(item => item.country)).toEqual(['HR', 'IT']);
  });

  it('stops awaiting a reply once the simulated agent has written', async () => {
    const { context, clock, casePath, getBody, staff } = await createAbroadContext();
    clock.advanceMinutes(1);

    answerAbroadCases(context);

    expect(await getBody(`/staff${casePath}`, staff)).toMatchObject({
      isAwaitingReply: false,
      staffActions: [{ action: 'replied' }],
    });
  });
});
