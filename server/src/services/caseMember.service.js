import { listFamilyMembers } from '../repositories/familyMember.repository.js';

/** The member as staff see them on a case. `userId` is null for a member without an account. */
export function getCaseMember({ database }, { userId, memberNumber, displayName }) {
  return { memberNumber, displayName, familyMembers: listFamilyMembers(database, userId) };
}
