import { describe, expect, it } from 'vitest';
import { createAssistanceContext, createBreakdownContext } from './assistanceContext.js';

describe('breakdown request', () => {
  it('creates a submitted case with no arrival time', async () => {
    const { postBreakdown } = await createAssistanceContext();

    const response = await postBreakdown();

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      state: 'submitted',
      etaAt: null,
      phone: '+436601234567',
      vehicle: { plate: 'G 731 TM' },
    });
  });

  it('refuses an expired member', async () => {
    const { postBreakdown, createAccount } = await createAssistanceContext();

    const response = await postBreakdown({ account: createAccount('expiredMember') });

    expect([response.status, response.body.code]).toEqual([403, 'membership_required']);
  });

  it('accepts a description in place of a position', async () => {
    const { postBreakdown } = await createAssistanceContext();

    const response = await postBreakdown({
      lat: undefined,
      lng: undefined,
      locationDescription: 'A2, km 41',
    });

    expect(response.body).toMatchObject({ lat: null, lng: null, locationDescription: 'A2, km 41' });
  });

  it('names the invalid field', async () => {
    const { postBreakdown, createAccount } = await createAssistanceContext();
    const getFieldCodes = async fields => {
      const { body } = await postBreakdown(fields);
      return Object.entries(body.fields).map(([name, { code }]) => `${name}: ${code}`);
    };

    expect(await getFieldCodes({ lat: undefined, lng: undefined, locationDescription: ' ' })).toEqual([
      'locationDescription: location_required',
    ]);
    expect(await getFieldCodes({ lng: undefined })).toEqual(['lng: required']);
    expect(await getFieldCodes({ lat: 45.44, lng: 12.33 })).toEqual(['lat: outside_austria']);
    expect(await getFieldCodes({ phone: '12' })).toEqual(['phone: invalid_phone']);
    expect(await getFieldCodes({ vehicleId: createAccount('member').vehicleId })).toEqual([
      'vehicleId: unknown_vehicle',
    ]);
  });

  it('creates no second case for a retry after a lost response', async () => {
    const { postBreakdown, getBody } = await createBreakdownContext();

    const response = await postBreakdown({ idempotencyKey: 'key-1', accuracyMeters: 12 });

    expect([response.status, response.body.version]).toEqual([200, 1]);
    expect((await getBody('/breakdown')).items).toHaveLength(1);
  });

  it('moves the case to the pin that was corrected before the retry', async () => {
    const { postBreakdown, getBody } = await createBreakdownContext();

    await postBreakdown({ idempotencyKey: 'key-1', lat: 48.2, lng: 16.41 });

    expect((await getBody('/breakdown')).items).toMatchObject([
      { lat: 48.2, lng: 16.41, accuracyMeters: null },
    ]);
  });

  it("keeps users' idempotency keys apart", async () => {
    const { postBreakdown, createAccount } = await createBreakdownContext();

    const response = await postBreakdown({ account: createAccount('member'), idempotencyKey: 'key-1' });

    expect(response.status).toBe(201);
  });

  it('refuses a second case while one is open', async () => {
    const { postBreakdown } = await createBreakdownContext();

    const response = await postBreakdown({ idempotencyKey: 'key-2' });

    expect([response.status, response.body.code]).toEqual([409, 'case_already_open']);
  });

  it('lists a new case before a cancelled one', async () => {
    const { postBreakdown, cancelAsMember, getBody } = await createBreakdownContext();
    await cancelAsMember();

    await postBreakdown();

    expect((await getBody('/breakdown')).items).toMatchObject([
      { state: 'submitted' },
      { state: 'cancelled' },
    ]);
  });
});

describe('open breakdown case', () => {
  it('does not exist for another user', async () => {
    const { casePath, createAccount, getBody, sendPatch, cancelAsMember } = await createBreakdownContext();
    const account = createAccount('member');

    expect((await getBody(casePath, account)).code).toBe('not_found');
    expect((await sendPatch(casePath, { account, note: 'Hello' })).status).toBe(404);
    expect((await cancelAsMember(account)).status).toBe(404);
    expect((await getBody('/breakdown', account)).items).toEqual([]);
  });

  it('keeps the position when only the note is corrected', async () => {
    const { casePath, sendPatch } = await createBreakdownContext();

    const response = await sendPatch(casePath, { note: 'Level 2 of the garage' });

    expect(response.body).toMatchObject({ note: 'Level 2 of the garage', lat: 48.19872, accuracyMeters: 12 });
  });

  it('replaces a wrong position by a description', async () => {
    const { casePath, sendPatch } = await createBreakdownContext();

    const response = await sendPatch(casePath, { lat: null, lng: null, locationDescription: 'A2, km 41' });

    expect(response.body).toMatchObject({
      lat: null,
      accuracyMeters: null,
      locationDescription: 'A2, km 41',
    });
  });

  it('can be cancelled while the patrol is on its way', async () => {
    const { patchAsStaff, cancelAsMember } = await createBreakdownContext();
    await patchAsStaff({ state: 'dispatched' });

    const response = await cancelAsMember();

    expect(response.body).toMatchObject({ state: 'cancelled', cancellation: { cancelledBy: 'member' } });
  });

  it('accepts a repeated cancellation', async () => {
    const { cancelAsMember } = await createBreakdownContext();
    await cancelAsMember();

    const response = await cancelAsMember();

    expect([response.status, response.body.version]).toEqual([200, 2]);
  });

  it('rejects cancellation and correction after the patrol has arrived', async () => {
    const { casePath, sendPatch, patchAsStaff, cancelAsMember } = await createBreakdownContext();
    await patchAsStaff({ state: 'arrived' });

    expect((await cancelAsMember()).body.code).toBe('case_not_cancellable');
    expect((await sendPatch(casePath, { note: 'Late' })).body.code).toBe('case_not_correctable');
  });
});
