import dayjs from 'dayjs';

const EXPIRING_SOON_DAYS = 30;

/** Returns `upcoming`, `active`, `expiringSoon` or `expired`. Dates are YYYY-MM-DD; a missing one sets no limit. */
export function getValidityState({ validFrom, validUntil }, today) {
  if (validFrom && validFrom > today) {
    return 'upcoming';
  }
  if (!validUntil) {
    return 'active';
  }
  if (validUntil < today) {
    return 'expired';
  }
  return dayjs(validUntil).diff(today, 'day') <= EXPIRING_SOON_DAYS ? 'expiringSoon' : 'active';
}

export function isValidState(state) {
  return state === 'active' || state === 'expiringSoon';
}

export function isValidOn(period, today) {
  return isValidState(getValidityState(period, today));
}

/** The date decides too, because a stored profile may be older than the end of the membership. */
export function getMembershipState(membership, today) {
  return membership.status === 'active' ? getValidityState(membership, today) : membership.status;
}

export function isCovered({ coveredUntil }, today) {
  return coveredUntil !== null && coveredUntil >= today;
}

/** Groups an all-digit number in threes, for reading it out. */
export function formatMemberNumber(memberNumber) {
  return /^\d+$/.test(memberNumber) ? memberNumber.replace(/\B(?=(\d{3})+$)/g, ' ') : memberNumber;
}
