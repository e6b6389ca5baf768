import { hash, randomBytes, randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { runInTransaction } from '../config/database.js';
import { UnauthorizedError } from '../errors.js';
import {
  deleteSession,
  deleteSupersededRefreshTokens,
  findSessionByTokenHash,
  insertRefreshToken,
  saveSession,
} from '../repositories/session.repository.js';
import { findCredentials } from '../repositories/user.repository.js';
import { normalizeEmailAddress } from '../utils/emailAddress.js';
import { signAccessToken } from './accessToken.service.js';
import { verifyPassword } from './password.service.js';

const SESSION_LIFETIME_DAYS = 365;

const hashToken = token => hash('sha256', token);

export function findSessionByRefreshToken(database, refreshToken) {
  return findSessionByTokenHash(database, hashToken(refreshToken));
}

function issueTokens(context, { sessionId, userId, parentTokenHash }) {
  const { database, clock } = context;
  const refreshToken = randomBytes(32).toString('base64url');
  const expiresAt = dayjs(clock.now()).add(SESSION_LIFETIME_DAYS, 'day').toISOString();
  saveSession(database, { sessionId, userId, expiresAt });
  insertRefreshToken(database, { tokenHash: hashToken(refreshToken), sessionId, parentTokenHash });
  return { accessToken: signAccessToken(context, sessionId), refreshToken };
}

export function startSession(context, userId) {
  return runInTransaction(context.database, () =>
    issueTokens(context, { sessionId: randomUUID(), userId, parentTokenHash: null }),
  );
}

export async function signIn(context, { email, password }) {
  const readCredentials = () => findCredentials(context.database, normalizeEmailAddress(email));
  const credentials = readCredentials();
  const isPasswordValid = await verifyPassword(credentials?.passwordHash, password);
  // The password can be replaced, or the account deleted, while the verification waits in its queue.
  if (!isPasswordValid || readCredentials()?.passwordHash !== credentials.passwordHash) {
    throw new UnauthorizedError('invalid_credentials', 'email and password do not match an account');
  }
  return startSession(context, credentials.userId);
}

/** A refresh token stays valid until its successor is used, so a lost response does not end the session. */
export function refreshSession(context, refreshToken) {
  const { database, clock } = context;
  const tokenHash = hashToken(refreshToken);
  return runInTransaction(database, () => {
    const session = findSessionByTokenHash(database, tokenHash);
    if (!session || new Date(session.expiresAt) <= clock.now()) {
      throw new UnauthorizedError('invalid_refresh_token', 'refreshToken is unknown, superseded or expired');
    }
    deleteSupersededRefreshTokens(database, { sessionId: session.sessionId, tokenHash });
    return issueTokens(context, { ...session, parentTokenHash: tokenHash });
  });
}

export function endSession({ database }, refreshToken) {
  const session = findSessionByRefreshToken(database, refreshToken);
  if (session) {
    deleteSession(database, session.sessionId);
  }
}
