import { getViennaDate } from '../../src/utils/calendarDate';
import { formatMemberNumber, getMembershipState, getValidityState } from '../../src/utils/membership';

const TODAY = '2027-03-10';

it.each([
  ['active', '2027-04-10', 'active'],
  ['active', '2027-04-09', 'expiringSoon'],
  ['active', '2027-03-10', 'expiringSoon'],
  ['active', '2027-03-09', 'expired'],
  ['active', null, 'active'],
  ['expired', '2027-12-31', 'expired'],
  ['none', null, 'none'],
])('shows status %s until %s as %s on 10 March', (status, validUntil, expectedState) => {
  expect(getMembershipState({ status, validUntil }, TODAY)).toBe(expectedState);
});

it('treats a product that starts tomorrow as upcoming', () => {
  expect(getValidityState({ validFrom: '2027-03-11', validUntil: null }, TODAY)).toBe('upcoming');
});

it.each([
  ['10482913', '10 482 913'],
  ['W-1048', 'W-1048'],
])('formats member number %s as %s', (memberNumber, expectedText) => {
  expect(formatMemberNumber(memberNumber)).toBe(expectedText);
});

it('starts the new date at midnight in Vienna', () => {
  expect(getViennaDate('2027-12-31T23:00:00Z')).toBe('2028-01-01');
});
