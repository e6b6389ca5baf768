import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { NotFoundError } from '../errors.js';
import { listFamilyMembers } from '../repositories/familyMember.repository.js';
import { searchMemberIds } from '../repositories/memberSearch.repository.js';
import { findMembershipOfUser, findMembershipRecord } from '../repositories/membership.repository.js';
import { listProducts } from '../repositories/product.repository.js';
import { listStaffActions } from '../repositories/staffAction.repository.js';
import { findUser } from '../repositories/user.repository.js';
import { listVehicles } from '../repositories/vehicle.repository.js';
import { getEffectiveStatus, NO_MEMBERSHIP } from './membership.service.js';

const MAX_RESULT_COUNT = 50;
// One person can match by several of the searched columns.
const MAX_MATCH_COUNT = MAX_RESULT_COUNT * 8;
const NO_ACCOUNT = { id: null, phone: null, isReporter: false, isReporterBlocked: false };

/** `memberId` is a member number or a user ID. A person has a club `record`, a `user` account, or both. */
export function getMemberParts(database, memberId) {
  const memberNumber = findMembershipOfUser(database, memberId)?.memberNumber ?? memberId;
  const record = findMembershipRecord(database, memberNumber);
  const user = findUser(database, record ? record.userId : memberId);
  if (!record && !user) {
    throw new NotFoundError(`Member ${memberId} not found`);
  }
  return { record, user };
}

function getMemberSummary({ database, clock }, memberId) {
  const { record, user } = getMemberParts(database, memberId);
  const { id: userId, phone, isReporter, isReporterBlocked } = user ?? NO_ACCOUNT;
  const { displayName, email } = record ?? user;
  const { memberNumber, status, validUntil, hasTravelCover } = record ?? NO_MEMBERSHIP;
  return {
    id: memberNumber ?? userId,
    userId,
    memberNumber,
    displayName,
    email,
    phone,
    isReporter,
    isReporterBlocked,
    membership: {
      status: getEffectiveStatus({ status, validUntil }, clock.now()),
      validUntil,
      hasTravelCover,
    },
  };
}

export function searchMembers(context, query) {
  const text = query.trim();
  const phone = parsePhoneNumberFromString(text, 'AT')?.number ?? null;
  const memberIds = text ? searchMemberIds(context.database, { text, phone, limit: MAX_MATCH_COUNT }) : [];
  const summaries = memberIds.map(memberId => getMemberSummary(context, memberId));
  const members = [...new Map(summaries.map(member => [member.id, member])).values()];
  return { items: members.slice(0, MAX_RESULT_COUNT), hasMore: members.length > MAX_RESULT_COUNT };
}

export function getMemberDetail(context, memberId) {
  const { database } = context;
  const member = getMemberSummary(context, memberId);
  const staffActions = [member.userId, member.memberNumber]
    .flatMap(targetId => listStaffActions(database, { targetType: 'member', targetId }))
    .sort((first, second) => first.createdAt.localeCompare(second.createdAt));
  return {
    ...member,
    products: listProducts(database, member.memberNumber),
    vehicles: listVehicles(database, member.userId),
    familyMembers: listFamilyMembers(database, member.userId),
    staffActions,
  };
}
