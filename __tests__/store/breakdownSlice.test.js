import breakdownSlice from '../../src/store/slices/breakdownSlice';
import { casesReceived } from '../../src/store/slices/casesSlice';
import { sessionEnded, sessionStarted } from '../../src/store/slices/sessionSlice';

const DRAFT = { accountEmail: 'anna@wegwart.example', idempotencyKey: 'key-1' };
const ENDED_AT = '2027-01-12T09:00:00Z';

const getDraftAfter = (...actions) => actions.reduce(breakdownSlice.reducer, { draft: DRAFT }).draft;
const receiveCase = breakdownCase => casesReceived('breakdown', [breakdownCase]);

describe('breakdown draft', () => {
  it('survives an expired session of its account', () => {
    const signIn = sessionStarted({ accountEmail: 'anna@wegwart.example' });

    expect(getDraftAfter(sessionEnded({ isVoluntary: false }), signIn)).toEqual(DRAFT);
  });

  it('is hidden from the next account', () => {
    const signIn = sessionStarted({ accountEmail: 'max@wegwart.example' });

    expect(getDraftAfter(sessionEnded({ isVoluntary: false }), signIn)).toBeNull();
  });

  it('is deleted at sign-out', () => {
    expect(getDraftAfter(sessionEnded({ isVoluntary: true }))).toBeNull();
  });

  it('is deleted when its case has ended, so that its key is not used for the next breakdown', () => {
    expect(getDraftAfter(receiveCase({ idempotencyKey: 'key-1', endedAt: ENDED_AT }))).toBeNull();
  });

  it('is deleted when a case was opened by phone', () => {
    expect(getDraftAfter(receiveCase({ idempotencyKey: null, endedAt: null }))).toBeNull();
  });

  it('is kept when an earlier case is listed', () => {
    expect(getDraftAfter(receiveCase({ idempotencyKey: 'key-0', endedAt: ENDED_AT }))).toEqual(DRAFT);
  });
});
