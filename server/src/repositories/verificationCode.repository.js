import { getStatement } from '../config/database.js';

/** Returns the ID of the new row. */
export function insertVerificationCode(database, verificationCode) {
  return getStatement(
    database,
    `INSERT INTO verification_codes (email, purpose, code_hash, remaining_attempt_count, created_at)
     VALUES (:email, :purpose, :codeHash, :remainingAttemptCount, :createdAt)`,
  ).run(verificationCode).lastInsertRowid;
}

/** Newest first. */
export function listVerificationCodes(database, { email, purpose }) {
  return getStatement(
    database,
    `SELECT id, code_hash AS codeHash, remaining_attempt_count AS remainingAttemptCount, created_at AS createdAt
     FROM verification_codes WHERE email = ? AND purpose = ? ORDER BY id DESC`,
  ).all(email, purpose);
}

export function updateRemainingAttempts(database, { id, remainingAttemptCount }) {
  getStatement(database, 'UPDATE verification_codes SET remaining_attempt_count = ? WHERE id = ?').run(
    remainingAttemptCount,
    id,
  );
}

export function deleteVerificationCode(database, id) {
  getStatement(database, 'DELETE FROM verification_codes WHERE id = ?').run(id);
}

export function deleteVerificationCodesOf(database, email) {
  getStatement(database, 'DELETE FROM verification_codes WHERE email = ?').run(email);
}

export function deleteVerificationCodesBefore(database, instant) {
  getStatement(database, 'DELETE FROM verification_codes WHERE created_at < ?').run(instant);
}
