import { randomUUID } from 'node:crypto';
import { ConflictError, InvalidFieldError, NotFoundError } from '../errors.js';
import {
  deleteFamilyMember,
  findFamilyMember,
  listFamilyMembers,
  saveFamilyMember,
} from '../repositories/familyMember.repository.js';
import { getViennaDate } from '../utils/calendar.js';

const MAX_FAMILY_MEMBER_COUNT = 20;
const MIN_BIRTH_DATE = '1900-01-01';

function checkAndSave({ database, clock }, userId, { firstName, ...fields }) {
  if (fields.birthDate > getViennaDate(clock.now())) {
    throw new InvalidFieldError('birthDate', 'in_future', `birthDate ${fields.birthDate} is in the future`);
  }
  if (fields.birthDate < MIN_BIRTH_DATE) {
    throw new InvalidFieldError('birthDate', 'minimum', `birthDate is before ${MIN_BIRTH_DATE}`);
  }
  const familyMember = { ...fields, firstName: firstName.trim() };
  saveFamilyMember(database, { ...familyMember, userId });
  return familyMember;
}

export function getOwnFamilyMember({ database }, { familyMemberId, userId }) {
  const familyMember = findFamilyMember(database, { familyMemberId, userId });
  if (!familyMember) {
    throw new NotFoundError(`Family member ${familyMemberId} not found`);
  }
  return familyMember;
}

export function addFamilyMember(context, userId, input) {
  if (listFamilyMembers(context.database, userId).length >= MAX_FAMILY_MEMBER_COUNT) {
    throw new ConflictError(
      'too_many_family_members',
      `Limit of ${MAX_FAMILY_MEMBER_COUNT} family members reached`,
    );
  }
  return checkAndSave(context, userId, { id: randomUUID(), ...input, coveredUntil: null });
}

/** A new birth date ends the cover; otherwise an edit could pass the club's cover on to another person. */
export function changeFamilyMember(context, familyMemberKey, changes) {
  const stored = getOwnFamilyMember(context, familyMemberKey);
  const changed = { ...stored, ...changes };
  const coveredUntil = changed.birthDate === stored.birthDate ? stored.coveredUntil : null;
  return checkAndSave(context, familyMemberKey.userId, { ...changed, coveredUntil });
}

export function removeFamilyMember(context, familyMemberKey) {
  deleteFamilyMember(context.database, getOwnFamilyMember(context, familyMemberKey).id);
}
