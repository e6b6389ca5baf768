import { getStatement } from '../config/database.js';

const USER_COLUMNS = `id, email, display_name AS displayName, phone, role, is_reporter AS isReporter,
  is_reporter_blocked AS isReporterBlocked, created_at AS createdAt`;

export function insertUser(database, user) {
  getStatement(
    database,
    `INSERT INTO users (id, email, password_hash, display_name, phone, role, is_reporter, created_at)
     VALUES (:id, :email, :passwordHash, :displayName, :phone, :role, :isReporter, :createdAt)`,
  ).run({ ...user, isReporter: Number(user.isReporter) });
}

export function findUser(database, userId) {
  const row = getStatement(database, `SELECT ${USER_COLUMNS} FROM users WHERE id = ?`).get(userId);
  return (
    row && { ...row, isReporter: Boolean(row.isReporter), isReporterBlocked: Boolean(row.isReporterBlocked) }
  );
}

export function findCredentials(database, email) {
  return getStatement(
    database,
    'SELECT id AS userId, role, password_hash AS passwordHash FROM users WHERE email = ?',
  ).get(email);
}

export function updateUserDetails(database, { id, displayName, phone }) {
  getStatement(database, 'UPDATE users SET display_name = ?, phone = ? WHERE id = ?').run(
    displayName,
    phone,
    id,
  );
}

export function updatePasswordHash(database, { userId, passwordHash }) {
  getStatement(database, 'UPDATE users SET password_hash = ? WHERE id = ?').run(passwordHash, userId);
}

export function updateReporterRights(database, { userId, isReporter, isReporterBlocked }) {
  getStatement(database, 'UPDATE users SET is_reporter = ?, is_reporter_blocked = ? WHERE id = ?').run(
    Number(isReporter),
    Number(isReporterBlocked),
    userId,
  );
}

/** Foreign keys remove the user's rows in every other table and release the membership. */
export function deleteUser(database, userId) {
  getStatement(database, 'DELETE FROM users WHERE id = ?').run(userId);
}
