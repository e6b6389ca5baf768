import { describe, expect, it } from 'vitest';
import { getOpeningHours, getOpeningState, isValidOpeningHours } from '../src/utils/openingHours.js';

describe('opening state', () => {
  it('is open until 03:00 on the night after an overnight rule', () => {
    const state = getOpeningState('Mo 18:00-03:00', new Date('2027-01-12T01:00:00+01:00'));

    expect(state).toEqual({ isOpen: true, nextChangeAt: '2027-01-12T02:00:00.000Z' });
  });

  it('is closed on an Austrian public holiday', () => {
    const state = getOpeningState('Mo-Sa 08:00-20:00; Su,PH off', new Date('2027-01-06T12:00:00+01:00'));

    expect(state).toEqual({ isOpen: false, nextChangeAt: '2027-01-07T07:00:00.000Z' });
  });

  it.each(['24/7', 'Mo-Su,PH 00:00-24:00'])('has no next change for %s', hoursText => {
    const state = getOpeningState(hoursText, new Date('2027-01-12T12:00:00+01:00'));

    expect(state).toEqual({ isOpen: true, nextChangeAt: null });
  });

  it.each([null, '', 'wenn der Chef da ist', '"nach Vereinbarung"'])('is unknown for %j', hoursText => {
    const state = getOpeningState(hoursText, new Date('2027-01-12T12:00:00+01:00'));

    expect(state).toEqual({ isOpen: null, nextChangeAt: null });
  });

  it('does not reuse a cached state at or after its next change', () => {
    getOpeningState('07:00-19:00', new Date('2027-01-12T18:59:00+01:00'));

    expect(getOpeningState('07:00-19:00', new Date('2027-01-12T19:00:00+01:00')).isOpen).toBe(false);
  });

  it('does not reuse a cached state for an earlier instant', () => {
    getOpeningState('08:00-18:00', new Date('2027-01-12T12:00:00+01:00'));

    expect(getOpeningState('08:00-18:00', new Date('2027-01-12T07:00:00+01:00')).isOpen).toBe(false);
  });
});

describe('opening hours of the week', () => {
  it('lists seven days from today and marks the holiday', () => {
    const { days } = getOpeningHours('Mo-Sa 08:00-24:00; Su,PH off', new Date('2027-01-05T12:00:00+01:00'));

    expect(days).toHaveLength(7);
    expect(days.slice(0, 2)).toEqual([
      { date: '2027-01-05', isHoliday: false, intervals: [{ from: '08:00', to: '24:00', isUnknown: false }] },
      { date: '2027-01-06', isHoliday: true, intervals: [] },
    ]);
  });

  it('lists no days for unreadable hours', () => {
    expect(getOpeningHours('wenn der Chef da ist', new Date()).days).toEqual([]);
  });
});

describe('opening hours syntax', () => {
  it('rejects free text', () => {
    expect(isValidOpeningHours('wenn der Chef da ist')).toBe(false);
  });
});
