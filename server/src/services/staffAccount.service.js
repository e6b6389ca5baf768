import { randomBytes } from 'node:crypto';
import { OperatorError } from '../errors.js';
import { deleteUser, findCredentials } from '../repositories/user.repository.js';
import { isEmailAddress, normalizeEmailAddress } from '../utils/emailAddress.js';
import { hashPassword } from './password.service.js';
import { createUser } from './registration.service.js';

const GENERATED_PASSWORD_BYTE_COUNT = 15;

/** Returns `{ email, password }`. The password is generated, so that none appears in a shell history. */
export async function createStaffAccount(context, { emailText, displayName }) {
  const email = normalizeEmailAddress(emailText);
  if (!isEmailAddress(email)) {
    throw new OperatorError(`"${emailText}" is not an e-mail address`);
  }
  if (findCredentials(context.database, email)) {
    throw new OperatorError(`${email} already has an account; staff need an address of their own`);
  }
  const password = randomBytes(GENERATED_PASSWORD_BYTE_COUNT).toString('base64url');
  const passwordHash = await hashPassword(password);
  createUser(context, { email, displayName: displayName?.trim() || email, passwordHash, role: 'staff' });
  return { email, password };
}

/** Ends the account's sessions. Its recorded actions keep the name. */
export function deleteStaffAccount({ database }, emailText) {
  const credentials = findCredentials(database, normalizeEmailAddress(emailText));
  if (credentials?.role !== 'staff') {
    throw new OperatorError(`${emailText} has no staff account`);
  }
  deleteUser(database, credentials.userId);
}
