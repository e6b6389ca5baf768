import { getStatement } from '../config/database.js';

const USER_COLUMNS = `id, email, display_name AS displayName, phone, role, is_reporter AS isReporter,
  created_at AS createdAt`;

export function insertUser(database, user) {
  getStatement(
    database,
    `INSERT INTO users (id, email, password_hash, display_name, phone, role, is_reporter, created_at)
     VALUES (:id, :email, :passwordHash, :displayName, :phone, :role, :isReporter, :createdAt)`,
  ).run({ ...user, isReporter: Number(user.isReporter) });
}

export function findUser(database, userId) {
  const row = getStatement(database, `SELECT ${USER_COLUMNS} FROM users WHERE id = ?`).get(userId);
  return row && { ...row, isReporter: Boolean(row.isReporter) };
}

export function findCredentials(database, email) {
  return getStatement(
    database,
    'SELECT id AS userId, password_hash AS passwordHash FROM users WHERE email = ?',
  ).get(email);
}
