import { getStatement } from '../config/database.js';

export function insertMembership(database, membership) {
  getStatement(
    database,
    `INSERT INTO memberships (member_number, user_id, email, display_name, status, valid_until, has_travel_cover)
     VALUES (:memberNumber, :userId, :email, :displayName, :status, :validUntil, :hasTravelCover)`,
  ).run({ ...membership, hasTravelCover: Number(membership.hasTravelCover) });
}

export function findMembershipOfUser(database, userId) {
  const row = getStatement(
    database,
    `SELECT member_number AS memberNumber, status, valid_until AS validUntil, has_travel_cover AS hasTravelCover
     FROM memberships WHERE user_id = ?`,
  ).get(userId);
  return row && { ...row, hasTravelCover: Boolean(row.hasTravelCover) };
}
