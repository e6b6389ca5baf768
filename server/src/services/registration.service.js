import { randomUUID } from 'node:crypto';
import { runInTransaction } from '../config/database.js';
import { claimMembership } from '../repositories/membership.repository.js';
import { findCredentials, insertUser } from '../repositories/user.repository.js';
import { parseEmailAddress } from '../utils/emailAddress.js';
import { replacePasswordHash } from './account.service.js';
import { hashPassword } from './password.service.js';
import { startSession } from './session.service.js';
import {
  createInvalidCodeError,
  redeemVerificationCode,
  sendVerificationMail,
} from './verificationCode.service.js';

/** Returns the new user's ID. `email` is normalised and has no account. */
export function createUser({ database, clock }, { email, displayName, passwordHash, role }) {
  const userId = randomUUID();
  insertUser(database, {
    id: userId,
    email,
    passwordHash,
    displayName: displayName.trim(),
    phone: null,
    role,
    isReporter: false,
    createdAt: clock.now().toISOString(),
  });
  return userId;
}

export function requestSignUp(context, request) {
  const email = parseEmailAddress(request.email);
  const template = findCredentials(context.database, email) ? 'accountExists' : 'signUpCode';
  return sendVerificationMail(context, { email, purpose: 'signUp', template, language: request.language });
}

export async function confirmSignUp(context, { code, displayName, password, ...request }) {
  const { database } = context;
  const email = parseEmailAddress(request.email);
  redeemVerificationCode(context, { email, purpose: 'signUp', code });
  const passwordHash = await hashPassword(password);
  return runInTransaction(database, () => {
    if (findCredentials(database, email)) {
      throw createInvalidCodeError();
    }
    const userId = createUser(context, { email, displayName, passwordHash, role: 'user' });
    claimMembership(database, email);
    return startSession(context, userId);
  });
}

export function requestPasswordReset(context, request) {
  const email = parseEmailAddress(request.email);
  const template = findCredentials(context.database, email) ? 'resetCode' : 'accountMissing';
  return sendVerificationMail(context, {
    email,
    purpose: 'passwordReset',
    template,
    language: request.language,
  });
}

export async function confirmPasswordReset(context, { code, password, ...request }) {
  const email = parseEmailAddress(request.email);
  redeemVerificationCode(context, { email, purpose: 'passwordReset', code });
  const passwordHash = await hashPassword(password);
  const credentials = findCredentials(context.database, email);
  if (!credentials) {
    throw createInvalidCodeError();
  }
  replacePasswordHash(context, { userId: credentials.userId, passwordHash });
  return startSession(context, credentials.userId);
}
