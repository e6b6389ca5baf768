import { isAnswerValid, planReminder } from '../../src/utils/parkingAnswer';

const POSITION = { lat: 48.2, lng: 16.4 };
const getInstant = time => `2027-01-12T${time}:00Z`;
const getTimeMs = time => Date.parse(getInstant(time));
const ANSWER = {
  status: 'fee',
  position: POSITION,
  dateTime: getInstant('10:00'),
  nextChangeAt: getInstant('11:00'),
  leaveBy: getInstant('12:00'),
  nextRestriction: null,
};

describe('isAnswerValid', () => {
  it('holds until the rule changes', () => {
    expect(isAnswerValid(ANSWER, { position: POSITION, nowMs: getTimeMs('10:59') })).toBe(true);
  });

  it('ends when the rule changes', () => {
    expect(isAnswerValid(ANSWER, { position: POSITION, nowMs: getTimeMs('11:00') })).toBe(false);
  });

  it('ends when the time to leave has passed', () => {
    expect(
      isAnswerValid({ ...ANSWER, nextChangeAt: null }, { position: POSITION, nowMs: getTimeMs('12:01') }),
    ).toBe(false);
  });

  it('does not hold one street away', () => {
    expect(isAnswerValid(ANSWER, { position: { lat: 48.2005, lng: 16.4 }, nowMs: getTimeMs('10:01') })).toBe(
      false,
    );
  });
});

describe('planReminder', () => {
  it('reminds 15 minutes before the stay runs out', () => {
    expect(planReminder(ANSWER, getTimeMs('10:00'))).toMatchObject({
      reason: 'leave',
      remindAtMs: getTimeMs('11:45'),
    });
  });

  it('reminds before a fee begins if that comes first', () => {
    const answer = {
      ...ANSWER,
      status: 'free',
      nextRestriction: { status: 'fee', startsAt: getInstant('11:00') },
    };

    expect(planReminder(answer, getTimeMs('10:00'))).toMatchObject({
      reason: 'fee',
      remindAtMs: getTimeMs('10:45'),
    });
  });

  it('reminds of the end of the stay when the fee begins in a minute', () => {
    const answer = {
      ...ANSWER,
      status: 'free',
      nextRestriction: { status: 'fee', startsAt: getInstant('10:01') },
    };

    expect(planReminder(answer, getTimeMs('10:00')).reason).toBe('leave');
  });

  it('reminds at half time when little time is left', () => {
    expect(planReminder(ANSWER, getTimeMs('11:50')).remindAtMs).toBe(getTimeMs('11:55'));
  });

  it.each([
    ['without a deadline', { leaveBy: null }],
    ["in a residents' area", { status: 'residentsOnly' }],
  ])('offers none %s', (title, changes) => {
    expect(planReminder({ ...ANSWER, ...changes }, getTimeMs('10:00'))).toBeNull();
  });
});
