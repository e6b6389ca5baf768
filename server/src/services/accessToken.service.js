import { createSecretKey } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { findSessionUser } from '../repositories/session.repository.js';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

const getSigningKey = config => createSecretKey(config.tokenSigningSecret, 'utf8');
const getEpochSeconds = clock => Math.floor(clock.now().getTime() / 1000);

export function signAccessToken({ config, clock }, sessionId) {
  return jwt.sign({ sessionId, iat: getEpochSeconds(clock) }, getSigningKey(config), {
    expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS,
  });
}

/** Returns `{ id, role, displayName, sessionId }`, or undefined for an invalid or expired token or an ended session. */
export function findUserByAccessToken({ config, database, clock }, accessToken) {
  let claims;
  try {
    claims = jwt.verify(accessToken, getSigningKey(config), {
      algorithms: ['HS256'],
      clockTimestamp: getEpochSeconds(clock),
    });
  } catch (error) {
    // jsonwebtoken passes on the SyntaxError of a payload that is not JSON.
    if (error instanceof jwt.JsonWebTokenError || error instanceof SyntaxError) {
      return undefined;
    }
    throw error;
  }
  return findSessionUser(database, claims.sessionId);
}
