import { createTestContext } from '../support/testContext.js';

export const BREAKDOWN_BODY = { category: 'battery', lat: 48.19872, lng: 16.40011, phone: '0660 1234567' };
export const ABROAD_BODY = {
  country: 'IT',
  situation: 'breakdown',
  hasInjuries: false,
  isDrivable: false,
  phone: '+436601234567',
};

/** A test context whose `member` has travel cover, with `staff` and shortcuts for the calls that most tests make. */
export async function createAssistanceContext() {
  const testContext = await createTestContext();
  const { api, createAccount } = testContext;
  const member = createAccount('travelMember');
  const staff = createAccount('staff');

  function sendPost(path, { account = member, idempotencyKey, ...body } = {}) {
    const keyHeader = idempotencyKey && { 'Idempotency-Key': idempotencyKey };
    return api
      .post(path)
      .set({ ...account.headers, ...keyHeader })
      .send(body);
  }

  return {
    ...testContext,
    member,
    staff,
    sendPost,
    sendPatch: (path, { account = member, ...body }) => api.patch(path).set(account.headers).send(body),
    getBody: async (path, account = member) => (await api.get(path).set(account.headers)).body,
    postBreakdown: ({ account = member, ...fields } = {}) =>
      sendPost('/breakdown', { account, vehicleId: account.vehicleId, ...BREAKDOWN_BODY, ...fields }),
    postAbroad: fields => sendPost('/abroad', { ...ABROAD_BODY, ...fields }),
  };
}

/** Adds a submitted breakdown case of `member` to the context. */
export async function createBreakdownContext() {
  const assistanceContext = await createAssistanceContext();
  const { postBreakdown, sendPatch, staff, api, member } = assistanceContext;
  const { body: breakdownCase } = await postBreakdown({ idempotencyKey: 'key-1', accuracyMeters: 12 });
  const casePath = `/breakdown/${breakdownCase.id}`;
  return {
    ...assistanceContext,
    breakdownCase,
    casePath,
    patchAsStaff: body => sendPatch(`/staff${casePath}`, { account: staff, ...body }),
    cancelAsMember: (account = member) => api.post(`${casePath}/cancel`).set(account.headers),
  };
}
