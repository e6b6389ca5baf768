import { runInTransaction } from '../config/database.js';
import { InvalidFieldError } from '../errors.js';
import { deleteSessionsOfUser } from '../repositories/session.repository.js';
import {
  deleteUser,
  findCredentials,
  findUser,
  updatePasswordHash,
} from '../repositories/user.repository.js';
import { deleteVerificationCodesOf } from '../repositories/verificationCode.repository.js';
import { requireUserWithoutOpenCase } from './openCase.service.js';
import { hashPassword, verifyPassword } from './password.service.js';

// A field error, not a 401: the app answers a 401 by refreshing its tokens.
async function checkCurrentPassword(database, { email, currentPassword }) {
  if (!(await verifyPassword(findCredentials(database, email).passwordHash, currentPassword))) {
    throw new InvalidFieldError('currentPassword', 'wrong_password', 'currentPassword does not match');
  }
}

/** Ends every session of the user except `keptSessionId`. */
export function replacePasswordHash({ database }, { userId, passwordHash, keptSessionId }) {
  runInTransaction(database, () => {
    updatePasswordHash(database, { userId, passwordHash });
    deleteSessionsOfUser(database, { userId, keptSessionId });
  });
}

export async function changePassword(context, user, { currentPassword, newPassword }) {
  const { email } = findUser(context.database, user.id);
  await checkCurrentPassword(context.database, { email, currentPassword });
  const passwordHash = await hashPassword(newPassword);
  replacePasswordHash(context, { userId: user.id, passwordHash, keptSessionId: user.sessionId });
}

export async function deleteAccount(context, userId, { currentPassword }) {
  const { database } = context;
  const { email } = findUser(database, userId);
  await checkCurrentPassword(database, { email, currentPassword });
  runInTransaction(database, () => {
    requireUserWithoutOpenCase(context, userId);
    deleteVerificationCodesOf(database, email);
    deleteUser(database, userId);
  });
}
