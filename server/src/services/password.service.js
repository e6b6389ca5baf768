import argon2 from 'argon2';
import pLimit from 'p-limit';

// OWASP's argon2id profile. One lane keeps a burst of sign-ins from occupying every core.
const HASH_OPTIONS = { type: argon2.argon2id, memoryCost: 19456, timeCost: 2, parallelism: 1 };

// Of libuv's four threads, routing takes two. A burst of sign-ins must leave one free for file access.
const limitConcurrency = pLimit(1);

export function hashPassword(password) {
  return limitConcurrency(() => argon2.hash(password, HASH_OPTIONS));
}

/** Without a `passwordHash` it does the same work and returns false, so timing does not reveal accounts. */
export async function verifyPassword(passwordHash, password) {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  return limitConcurrency(() => argon2.verify(passwordHash, password));
}
