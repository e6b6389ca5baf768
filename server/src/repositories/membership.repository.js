import { getStatement } from '../config/database.js';

const MEMBERSHIP_COLUMNS = `member_number AS memberNumber, status, valid_until AS validUntil,
  has_travel_cover AS hasTravelCover`;

// An address that several records share proves none of them.
const CLAIMABLE_MEMBERSHIPS = `
  SELECT memberships.member_number AS memberNumber, users.id AS userId
  FROM users JOIN memberships ON memberships.email = users.email
  WHERE memberships.user_id IS NULL
    AND NOT EXISTS (SELECT 1 FROM memberships AS owned WHERE owned.user_id = users.id)
    AND (SELECT count(*) FROM memberships AS sharing WHERE sharing.email = users.email) = 1`;

const convertRow = row => row && { ...row, hasTravelCover: Boolean(row.hasTravelCover) };

export function insertMembership(database, membership) {
  getStatement(
    database,
    `INSERT INTO memberships (member_number, user_id, email, display_name, status, valid_until, has_travel_cover)
     VALUES (:memberNumber, :userId, :email, :displayName, :status, :validUntil, :hasTravelCover)`,
  ).run({ ...membership, hasTravelCover: Number(membership.hasTravelCover) });
}

export function updateMembership(database, membership) {
  getStatement(
    database,
    `UPDATE memberships
     SET user_id = :userId, email = :email, status = :status, valid_until = :validUntil,
       has_travel_cover = :hasTravelCover
     WHERE member_number = :memberNumber`,
  ).run({ ...membership, hasTravelCover: Number(membership.hasTravelCover) });
}

export function findMembershipOfUser(database, userId) {
  return convertRow(
    getStatement(database, `SELECT ${MEMBERSHIP_COLUMNS} FROM memberships WHERE user_id = ?`).get(userId),
  );
}

/** The club's whole record, including `userId`, `email` and `displayName`. */
export function findMembershipRecord(database, memberNumber) {
  const statement = getStatement(
    database,
    `SELECT ${MEMBERSHIP_COLUMNS}, user_id AS userId, email, display_name AS displayName
     FROM memberships WHERE member_number = ?`,
  );
  return convertRow(statement.get(memberNumber));
}

/** The addresses of all accounts for which `claimMembership` would link a record. */
export function listClaimableEmails(database) {
  return getStatement(
    database,
    `SELECT email FROM users WHERE id IN (SELECT userId FROM (${CLAIMABLE_MEMBERSHIPS}))`,
  )
    .pluck()
    .all();
}

/** Links the account with the address `email` to the only record with that address, if both are unlinked. */
export function claimMembership(database, email) {
  const claim = getStatement(database, `${CLAIMABLE_MEMBERSHIPS} AND users.email = ?`).get(email);
  if (claim) {
    getStatement(
      database,
      'UPDATE memberships SET user_id = :userId WHERE member_number = :memberNumber',
    ).run(claim);
  }
}

/** Returns `{ email, memberNumbers }` for each address that several records have. */
export function listDuplicateEmails(database) {
  return getStatement(
    database,
    `SELECT email, group_concat(member_number, ', ') AS memberNumbers FROM memberships
     WHERE email IN (SELECT email FROM memberships WHERE email IS NOT NULL GROUP BY email HAVING count(*) > 1)
     GROUP BY email`,
  ).all();
}
