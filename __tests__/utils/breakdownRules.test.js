import { findNotableChange, isOutdatedUpdate } from '../../src/utils/assistanceCase';
import { createConfirmedPin, createPinFromFix, findPinProblem } from '../../src/utils/breakdownRequest';
import { findDelayType } from '../../src/utils/breakdownStatus';

const NOW_MS = Date.parse('2027-01-12T09:00:00Z');
const FIX = { lat: 48.19872, lng: 16.40011, accuracyMeters: 12, timestampMs: NOW_MS };

describe('findPinProblem', () => {
  it.each([
    [{ accuracyMeters: 100 }, null],
    [{ accuracyMeters: 100.5 }, 'inaccurate'],
    [{ timestampMs: NOW_MS - 60_000 }, 'outdated'],
    [{ lat: 47.8, lng: 12.5 }, 'abroad'],
  ])('judges a fix with %j as %s', (changes, expectedProblem) => {
    expect(findPinProblem(createPinFromFix({ ...FIX, ...changes }, NOW_MS), NOW_MS)).toBe(expectedProblem);
  });

  it('asks again about a confirmed pin after 15 minutes', () => {
    const pin = createConfirmedPin(FIX, NOW_MS);

    expect(findPinProblem(pin, NOW_MS + 15 * 60_000)).toBeNull();
    expect(findPinProblem(pin, NOW_MS + 15 * 60_000 + 1)).toBe('outdated');
  });
});

describe('findDelayType', () => {
  it.each([
    [{ state: 'submitted', createdAt: '2027-01-12T08:57:01Z' }, null],
    [{ state: 'submitted', createdAt: '2027-01-12T08:57:00Z' }, 'unaccepted'],
    [{ state: 'accepted', createdAt: '2027-01-12T08:00:00Z' }, null],
    [{ state: 'dispatched', etaAt: '2027-01-12T08:59:00Z' }, 'overdue'],
    [{ state: 'arrived', etaAt: '2027-01-12T08:59:00Z' }, null],
  ])('judges %j at 09:00 as %s', (fields, expectedType) => {
    expect(findDelayType({ etaAt: null, ...fields }, NOW_MS)).toBe(expectedType);
  });
});

describe('case updates', () => {
  const abroadCase = { state: 'open', version: 2, endedAt: null, messages: [] };

  it('treats an older version of the same state as outdated', () => {
    expect(isOutdatedUpdate(abroadCase, { ...abroadCase, version: 1 })).toBe(true);
  });

  it('reports a new agent message', () => {
    const agentMessage = { id: 'message-1', sender: 'agent' };

    expect(findNotableChange(abroadCase, { ...abroadCase, messages: [agentMessage] })).toEqual({
      agentMessage,
    });
  });

  it("does not report the user's own message", () => {
    const messages = [{ id: 'message-1', sender: 'user' }];

    expect(findNotableChange(abroadCase, { ...abroadCase, messages })).toBeNull();
  });
});
