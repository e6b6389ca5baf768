import { getStatement } from '../config/database.js';

const FAMILY_MEMBER_COLUMNS =
  'id, first_name AS firstName, birth_date AS birthDate, covered_until AS coveredUntil';

export function listFamilyMembers(database, userId) {
  return getStatement(
    database,
    `SELECT ${FAMILY_MEMBER_COLUMNS} FROM family_members WHERE user_id = ? ORDER BY rowid`,
  ).all(userId);
}

export function findFamilyMember(database, { familyMemberId, userId }) {
  return getStatement(
    database,
    `SELECT ${FAMILY_MEMBER_COLUMNS} FROM family_members WHERE id = ? AND user_id = ?`,
  ).get(familyMemberId, userId);
}

export function saveFamilyMember(database, familyMember) {
  getStatement(
    database,
    `INSERT INTO family_members (id, user_id, first_name, birth_date, covered_until)
     VALUES (:id, :userId, :firstName, :birthDate, :coveredUntil)
     ON CONFLICT (id) DO UPDATE SET
       first_name = excluded.first_name, birth_date = excluded.birth_date, covered_until = excluded.covered_until`,
  ).run(familyMember);
}

export function deleteFamilyMember(database, familyMemberId) {
  getStatement(database, 'DELETE FROM family_members WHERE id = ?').run(familyMemberId);
}
