import { getStatement } from '../config/database.js';

/** Returns false, and changes nothing, when the user's reporter rights are withdrawn. */
export function enableReporter(database, userId) {
  const { changes } = getStatement(
    database,
    'UPDATE users SET is_reporter = 1 WHERE id = ? AND NOT is_reporter_withdrawn',
  ).run(userId);
  return changes > 0;
}

export function disableReporter(database, userId) {
  getStatement(database, 'UPDATE users SET is_reporter = 0 WHERE id = ?').run(userId);
}

/** Lifting a withdrawal lets the user register again; it does not register them. */
export function setReporterRightsWithdrawn(database, { userId, isWithdrawn }) {
  getStatement(
    database,
    `UPDATE users SET is_reporter_withdrawn = :isWithdrawn, is_reporter = is_reporter AND NOT :isWithdrawn
     WHERE id = :userId`,
  ).run({ userId, isWithdrawn: Number(isWithdrawn) });
}
