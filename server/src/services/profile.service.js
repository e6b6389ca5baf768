import { listPersonalRows } from '../repositories/personalData.repository.js';
import { findUser, updateUserDetails } from '../repositories/user.repository.js';
import { normalizePhoneNumber } from '../utils/phoneNumber.js';
import { getMembership } from './membership.service.js';

export function getProfile(context, userId) {
  const { memberNumber, ...membership } = getMembership(context, userId);
  return { ...findUser(context.database, userId), memberNumber, membership };
}

export function updateProfile(context, userId, changes) {
  const { displayName, phone } = { ...findUser(context.database, userId), ...changes };
  updateUserDetails(context.database, {
    id: userId,
    displayName: displayName.trim(),
    phone: phone?.trim() ? normalizePhoneNumber(phone) : null,
  });
  return getProfile(context, userId);
}

function describeBinaryValues(row) {
  const entries = Object.entries(row).map(([column, value]) => [
    column,
    Buffer.isBuffer(value) ? { byteCount: value.length } : value,
  ]);
  return Object.fromEntries(entries);
}

/** Photos are listed by size only, so that a phone can hold and share the result. */
export function exportPersonalData(context, userId) {
  const entries = Object.entries(listPersonalRows(context.database, userId)).map(([tableName, rows]) => [
    tableName,
    rows.map(describeBinaryValues),
  ]);
  return {
    exportedAt: context.clock.now().toISOString(),
    profile: getProfile(context, userId),
    records: Object.fromEntries(entries),
  };
}
