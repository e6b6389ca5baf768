import { createSecretKey } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { LRUCache } from 'lru-cache';
import { findSessionUser } from '../repositories/session.repository.js';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
const MAX_VERIFIED_TOKEN_COUNT = 50_000;

// A client sends one token many times, so its signature is checked once. Expiry and session are checked every time.
const claimCachesByConfig = new WeakMap();

const getSigningKey = config => createSecretKey(config.tokenSigningSecret, 'utf8');
const getEpochSeconds = clock => Math.floor(clock.now().getTime() / 1000);

export function signAccessToken({ config, clock }, sessionId) {
  return jwt.sign({ sessionId, iat: getEpochSeconds(clock) }, getSigningKey(config), {
    expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS,
  });
}

function verifySignature(config, accessToken) {
  try {
    return jwt.verify(accessToken, getSigningKey(config), { algorithms: ['HS256'], ignoreExpiration: true });
  } catch (error) {
    // jsonwebtoken passes on the SyntaxError of a payload that is not JSON.
    if (error instanceof jwt.JsonWebTokenError || error instanceof SyntaxError) {
      return undefined;
    }
    throw error;
  }
}

function findVerifiedClaims(config, accessToken) {
  if (!claimCachesByConfig.has(config)) {
    const memoMethod = token => verifySignature(config, token);
    claimCachesByConfig.set(config, new LRUCache({ max: MAX_VERIFIED_TOKEN_COUNT, memoMethod }));
  }
  return claimCachesByConfig.get(config).memo(accessToken);
}

/** Returns `{ id, role, displayName, sessionId }`, or undefined for an invalid or expired token or an ended session. */
export function findUserByAccessToken({ config, database, clock }, accessToken) {
  const claims = findVerifiedClaims(config, accessToken);
  return claims?.exp > getEpochSeconds(clock) ? findSessionUser(database, claims.sessionId) : undefined;
}
