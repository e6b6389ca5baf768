import { describe, expect, it } from 'vitest';
import { advanceBreakdownCases } from '../../dev/simulator/breakdown.js';
import { insertMembership } from '../../src/repositories/membership.repository.js';
import { BREAKDOWN_BODY, createAssistanceContext, createBreakdownContext } from './assistanceContext.js';

describe('dispatch', () => {
  it('shows the member the arrival time and the patrol position', async () => {
    const { casePath, patchAsStaff, getBody } = await createBreakdownContext();
    const patrolPosition = { lat: 48.21, lng: 16.39 };

    await patchAsStaff({ state: 'dispatched', etaAt: '2027-01-12T10:18:00+01:00', patrolPosition });

    expect(await getBody(casePath)).toMatchObject({
      state: 'dispatched',
      etaAt: '2027-01-12T09:18:00.000Z',
      patrolPosition,
      timeline: [{ state: 'submitted' }, { state: 'dispatched' }],
    });
  });

  it('is refused to a member', async () => {
    const { patchAsStaff, member } = await createBreakdownContext();

    const response = await patchAsStaff({ account: member, state: 'closed' });

    expect(response.status).toBe(403);
  });

  it('refuses a backward state', async () => {
    const { patchAsStaff } = await createBreakdownContext();
    await patchAsStaff({ state: 'dispatched' });

    const response = await patchAsStaff({ state: 'accepted' });

    expect([response.status, response.body.code]).toEqual([409, 'state_not_forward']);
  });

  it('lets only the first of two dispatchers accept', async () => {
    const { patchAsStaff, createAccount } = await createBreakdownContext();
    await patchAsStaff({ state: 'accepted' });

    const response = await patchAsStaff({ account: createAccount('staff'), state: 'accepted' });

    expect(response.status).toBe(409);
  });

  it('refuses an update that is based on an older version', async () => {
    const { casePath, sendPatch, patchAsStaff } = await createBreakdownContext();
    await sendPatch(casePath, { lat: 48.2, lng: 16.41 });

    const response = await patchAsStaff({ state: 'dispatched', expectedVersion: 1 });

    expect(response.body.code).toBe('case_changed');
  });

  it('cannot revive a case that the member has cancelled', async () => {
    const { patchAsStaff, cancelAsMember } = await createBreakdownContext();
    await cancelAsMember();

    const response = await patchAsStaff({ state: 'dispatched' });

    expect(response.body.code).toBe('case_ended');
  });

  it('records who did what and when', async () => {
    const { patchAsStaff } = await createBreakdownContext();

    const response = await patchAsStaff({ state: 'accepted' });

    expect(response.body).toMatchObject({
      dispatcherName: 'Leitstelle Wien',
      staffActions: [
        { staffName: 'Leitstelle Wien', action: 'accepted', createdAt: '2027-01-12T09:00:00.000Z' },
      ],
    });
  });

  it("shows the member's correction with the previous value", async () => {
    const { casePath, sendPatch, getBody, staff } = await createBreakdownContext();

    await sendPatch(casePath, { phone: '0664 7654321' });

    expect((await getBody(`/staff${casePath}`, staff)).corrections).toMatchObject([
      { field: 'phone', previousValue: '+436601234567', value: '+436647654321' },
    ]);
  });

  it('shows the co-insured family', async () => {
    const { casePath, sendPost, getBody, staff } = await createBreakdownContext();
    await sendPost('/me/family-members', { firstName: 'Mia', birthDate: '2015-04-02' });

    const { member } = await getBody(`/staff${casePath}`, staff);

    expect(member.familyMembers).toMatchObject([{ firstName: 'Mia', birthDate: '2015-04-02' }]);
  });

  it('tells the member the reason of a cancellation', async () => {
    const { casePath, sendPost, getBody, staff } = await createBreakdownContext();

    await sendPost(`/staff${casePath}/cancel`, { account: staff, reason: 'Solved by phone' });

    expect((await getBody(casePath)).cancellation).toEqual({
      cancelledBy: 'staff',
      reason: 'Solved by phone',
    });
  });

  it('records a patrol position with five decimals', async () => {
    const { patchAsStaff } = await createBreakdownContext();

    const response = await patchAsStaff({ patrolPosition: { lat: 48.20772, lng: 16.389110000000002 } });

    expect(response.body.staffActions[0].detail).toBe('48.20772, 16.38911');
  });

  it('lists unaccepted cases first, longest wait first', async () => {
    const { patchAsStaff, postBreakdown, createAccount, getBody, staff } = await createBreakdownContext();
    await patchAsStaff({ state: 'accepted' });
    await postBreakdown({ account: createAccount('member'), category: 'tyre' });
    await postBreakdown({ account: createAccount('member'), category: 'fuel' });

    const { items } = await getBody('/staff/breakdown', staff);

    expect(items.map(item => item.category)).toEqual(['tyre', 'fuel', 'battery']);
  });
});

describe('case for a member who phones', () => {
  it("appears accepted in the member's app", async () => {
    const { sendPost, getBody, member, staff } = await createAssistanceContext();
    const { memberNumber, vehicleId } = member;

    await sendPost('/staff/breakdown', { account: staff, memberNumber, vehicleId, ...BREAKDOWN_BODY });

    expect((await getBody('/breakdown')).items).toMatchObject([{ state: 'accepted' }]);
  });

  it('needs no account, and stays the only open case of that member', async () => {
    const { sendPost, database, staff } = await createAssistanceContext();
    const membership = { memberNumber: '555', userId: null, email: null, displayName: 'Otto Muster' };
    insertMembership(database, { ...membership, status: 'active', validUntil: null, hasTravelCover: false });
    const fields = { account: staff, memberNumber: '555', vehicle: { plate: 'W 1 A' }, ...BREAKDOWN_BODY };

    const firstResponse = await sendPost('/staff/breakdown', fields);
    const secondResponse = await sendPost('/staff/breakdown', fields);

    expect(firstResponse.body.member.displayName).toBe('Otto Muster');
    expect(secondResponse.body.code).toBe('case_already_open');
  });

  it('stays the only open case when the member gets an account meanwhile', async () => {
    const { sendPost, postBreakdown, database, member, staff } = await createAssistanceContext();
    const setAccountLink = userId =>
      database
        .prepare('UPDATE memberships SET user_id = ? WHERE member_number = ?')
        .run(userId, member.memberNumber);
    setAccountLink(null);
    await sendPost('/staff/breakdown', {
      account: staff,
      memberNumber: member.memberNumber,
      vehicle: { plate: 'W 1 A' },
      ...BREAKDOWN_BODY,
    });
    setAccountLink(member.userId);

    const response = await postBreakdown();

    expect(response.body.code).toBe('case_already_open');
  });
});

describe('simulated patrol', () => {
  it('takes a case through every state', async () => {
    const { context, clock, casePath, getBody } = await createBreakdownContext();

    for (let minute = 0; minute < 8; minute += 1) {
      clock.advanceMinutes(1);
      advanceBreakdownCases(context);
    }

    const { timeline } = await getBody(casePath);
    expect(timeline.map(step => step.state)).toEqual([
      'submitted',
      'accepted',
      'dispatched',
      'arrived',
      'closed',
    ]);
  });

  it('leaves a case to the person who accepted it', async () => {
    const { context, clock, casePath, getBody, patchAsStaff } = await createBreakdownContext();
    await patchAsStaff({ state: 'accepted' });
    clock.advanceMinutes(5);

    advanceBreakdownCases(context);

    expect((await getBody(casePath)).state).toBe('accepted');
  });
});
