import { ForbiddenError } from '../errors.js';
import { findMembershipOfUser } from '../repositories/membership.repository.js';
import { getViennaDate } from '../utils/calendar.js';

export const NO_MEMBERSHIP = { memberNumber: null, status: 'none', validUntil: null, hasTravelCover: false };

/** The stored status, except that an active membership expires after its `validUntil` day in Vienna. */
export function getEffectiveStatus({ status, validUntil }, now) {
  const hasLapsed = status === 'active' && validUntil !== null && validUntil < getViennaDate(now);
  return hasLapsed ? 'expired' : status;
}

export function getMembership({ database, clock }, userId) {
  const membership = findMembershipOfUser(database, userId) ?? NO_MEMBERSHIP;
  return { ...membership, status: getEffectiveStatus(membership, clock.now()) };
}

export function requireActiveMembership(context, userId) {
  const membership = getMembership(context, userId);
  if (membership.status !== 'active') {
    throw new ForbiddenError(
      'membership_required',
      `Membership status is "${membership.status}", expected "active"`,
    );
  }
  return membership;
}
