import { runInTransaction } from '../config/database.js';
import { ConflictError, InvalidFieldError, NotFoundError } from '../errors.js';
import { saveFamilyMember } from '../repositories/familyMember.repository.js';
import {
  claimMembership,
  findMembershipRecord,
  insertMembership,
  updateMembership,
} from '../repositories/membership.repository.js';
import {
  deleteProduct,
  insertProduct,
  listProducts,
  updateProduct,
} from '../repositories/product.repository.js';
import { insertStaffAction } from '../repositories/staffAction.repository.js';
import { updateReporterRights } from '../repositories/user.repository.js';
import { parseEmailAddress } from '../utils/emailAddress.js';
import { getOwnFamilyMember } from './familyMember.service.js';
import { getMemberDetail, getMemberParts } from './memberLookup.service.js';
import { getEffectiveStatus, NO_MEMBERSHIP } from './membership.service.js';

/** Runs `applyChange({ record, user })`, records the `{ action, detail }` it returns, and returns the member. */
function changeMember(context, { memberId, staff }, applyChange) {
  const { database, clock } = context;
  return runInTransaction(database, () => {
    const { record, user } = getMemberParts(database, memberId);
    const targetId = record?.memberNumber ?? user.id;
    const staffAction = applyChange({ record, user });
    if (staffAction) {
      const createdAt = clock.now().toISOString();
      insertStaffAction(database, { ...staffAction, staff, targetType: 'member', targetId, createdAt });
    }
    return getMemberDetail(context, targetId);
  });
}

function createRecordForUser(database, user, memberNumber) {
  if (!memberNumber) {
    throw new InvalidFieldError('memberNumber', 'required', 'memberNumber is required for a new membership');
  }
  if (findMembershipRecord(database, memberNumber)) {
    throw new InvalidFieldError(
      'memberNumber',
      'member_number_taken',
      `memberNumber ${memberNumber} is in use`,
    );
  }
  const { id: userId, email, displayName } = user;
  const record = { ...NO_MEMBERSHIP, memberNumber, userId, email, displayName };
  insertMembership(database, record);
  return record;
}

export function changeMembership(context, target, { memberNumber, ...changes }) {
  const { database, clock } = context;
  return changeMember(context, target, ({ record, user }) => {
    const stored = record ?? createRecordForUser(database, user, memberNumber?.toUpperCase());
    if (memberNumber && memberNumber.toUpperCase() !== stored.memberNumber) {
      throw new InvalidFieldError('memberNumber', 'read_only', 'memberNumber cannot be changed');
    }
    const changed = { ...stored, ...changes };
    changed.email = changed.email?.trim() ? parseEmailAddress(changed.email) : null;
    if (changes.status === 'active' && getEffectiveStatus(changed, clock.now()) !== 'active') {
      throw new InvalidFieldError('validUntil', 'in_past', 'validUntil has passed, but status is "active"');
    }

    const hasNewEmail = changed.email !== stored.email;
    updateMembership(database, { ...changed, userId: hasNewEmail ? null : stored.userId });
    if (hasNewEmail) {
      claimMembership(database, changed.email);
      claimMembership(database, stored.email);
    }
    const changedNames = Object.keys(changes).filter(name => changed[name] !== stored[name]);
    const detail = JSON.stringify(Object.fromEntries(changedNames.map(name => [name, changed[name]])));
    return record && changedNames.length === 0 ? null : { action: 'membershipChanged', detail };
  });
}

export function setReporterBlock(context, target, { isReporterBlocked }) {
  return changeMember(context, target, ({ user }) => {
    if (!user) {
      throw new ConflictError('member_has_no_account', `Member ${target.memberId} has no account`);
    }
    const isReporter = user.isReporter && !isReporterBlocked;
    updateReporterRights(context.database, { userId: user.id, isReporter, isReporterBlocked });
    return { action: isReporterBlocked ? 'reporterBlocked' : 'reporterUnblocked' };
  });
}

export function setFamilyCover(context, target, { familyMemberId, coveredUntil }) {
  return changeMember(context, target, ({ user }) => {
    const userId = user?.id ?? null;
    const familyMember = getOwnFamilyMember(context, { familyMemberId, userId });
    saveFamilyMember(context.database, { ...familyMember, userId, coveredUntil });
    // The name stays out of the log, which outlives the account.
    return { action: 'familyCoverChanged', detail: JSON.stringify({ coveredUntil }) };
  });
}

function normalizeProduct({ type, name, description, validFrom = null, validUntil = null }) {
  if (validFrom && validUntil && validUntil < validFrom) {
    throw new InvalidFieldError('validUntil', 'before_valid_from', 'validUntil is before validFrom');
  }
  return {
    type: type.trim(),
    name: name.trim(),
    description: description?.trim() || null,
    validFrom,
    validUntil,
  };
}

function getProduct(database, record, productId) {
  const product = listProducts(database, record?.memberNumber ?? null).find(({ id }) => id === productId);
  if (!product) {
    throw new NotFoundError(`Product ${productId} not found`);
  }
  return product;
}

export function addProduct(context, target, input) {
  return changeMember(context, target, ({ record }) => {
    if (!record) {
      throw new ConflictError('account_has_no_membership', `Account ${target.memberId} has no membership`);
    }
    const product = normalizeProduct(input);
    insertProduct(context.database, { ...product, memberNumber: record.memberNumber });
    return { action: 'productAdded', detail: product.name };
  });
}

export function replaceProduct(context, target, { productId, ...input }) {
  return changeMember(context, target, ({ record }) => {
    const product = { ...getProduct(context.database, record, productId), ...normalizeProduct(input) };
    updateProduct(context.database, product);
    return { action: 'productChanged', detail: product.name };
  });
}

export function removeProduct(context, target, productId) {
  return changeMember(context, target, ({ record }) => {
    const product = getProduct(context.database, record, productId);
    deleteProduct(context.database, product.id);
    return { action: 'productRemoved', detail: product.name };
  });
}
