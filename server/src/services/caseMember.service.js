/** The member as staff see them on a case. `userId` is null for a member without an account. */
export function getCaseMember(context, { userId, memberNumber, displayName }) {
  return { memberNumber, displayName, familyMembers: [] };
}
