import { getStatement } from '../config/database.js';

export function saveSession(database, session) {
  getStatement(
    database,
    `INSERT INTO sessions (id, user_id, expires_at) VALUES (:sessionId, :userId, :expiresAt)
     ON CONFLICT (id) DO UPDATE SET expires_at = excluded.expires_at`,
  ).run(session);
}

export function deleteSession(database, sessionId) {
  getStatement(database, 'DELETE FROM sessions WHERE id = ?').run(sessionId);
}

export function findSessionUser(database, sessionId) {
  return getStatement(
    database,
    `SELECT users.id, users.role, users.display_name AS displayName, sessions.id AS sessionId
     FROM sessions JOIN users ON users.id = sessions.user_id WHERE sessions.id = ?`,
  ).get(sessionId);
}

export function findSessionByTokenHash(database, tokenHash) {
  return getStatement(
    database,
    `SELECT sessions.id AS sessionId, user_id AS userId, expires_at AS expiresAt
     FROM refresh_tokens JOIN sessions ON sessions.id = session_id WHERE token_hash = ?`,
  ).get(tokenHash);
}

export function insertRefreshToken(database, token) {
  getStatement(
    database,
    `INSERT INTO refresh_tokens (token_hash, session_id, parent_token_hash)
     VALUES (:tokenHash, :sessionId, :parentTokenHash)`,
  ).run(token);
}

/** Keeps only the token `tokenHash` and the tokens that were issued in exchange for it. */
export function deleteSupersededRefreshTokens(database, { sessionId, tokenHash }) {
  getStatement(
    database,
    `DELETE FROM refresh_tokens
     WHERE session_id = :sessionId AND token_hash <> :tokenHash AND parent_token_hash IS NOT :tokenHash`,
  ).run({ sessionId, tokenHash });
}

export function deleteSessionsOfUser(database, { userId, keptSessionId = null }) {
  getStatement(database, 'DELETE FROM sessions WHERE user_id = ? AND id IS NOT ?').run(userId, keptSessionId);
}
