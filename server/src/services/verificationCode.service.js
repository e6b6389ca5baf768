import { createHmac, randomInt } from 'node:crypto';
import dayjs from 'dayjs';
import { HttpError, InvalidFieldError, UnavailableError } from '../errors.js';
import {
  deleteVerificationCode,
  deleteVerificationCodesBefore,
  insertVerificationCode,
  listVerificationCodes,
  updateRemainingAttempts,
} from '../repositories/verificationCode.repository.js';
import { createVerificationMail } from './verificationMail.js';

const CODE_DIGIT_COUNT = 6;
const CODE_LIFETIME_MINUTES = 15;
const MAX_ATTEMPT_COUNT = 5;
const MAX_CODES_PER_DAY = 10;

// Keyed, because a plain hash of six digits is reversed by trying them all.
function hashCode(config, code) {
  return createHmac('sha256', config.tokenSigningSecret).update(`verification code ${code}`).digest('hex');
}

/** A code is kept for a day, because it counts towards the daily limit. */
export function deleteExpiredCodes({ database, clock }) {
  deleteVerificationCodesBefore(database, dayjs(clock.now()).subtract(24, 'hour').toISOString());
}

function storeCode({ config, database, clock }, { email, purpose, code }) {
  deleteExpiredCodes({ database, clock });
  if (listVerificationCodes(database, { email, purpose }).length >= MAX_CODES_PER_DAY) {
    throw new HttpError(
      429,
      'too_many_codes',
      `Limit of ${MAX_CODES_PER_DAY} codes a day for email exceeded`,
    );
  }
  return insertVerificationCode(database, {
    email,
    purpose,
    codeHash: hashCode(config, code),
    remainingAttemptCount: MAX_ATTEMPT_COUNT,
    createdAt: clock.now().toISOString(),
  });
}

/**
 * Stores a new code, which replaces the earlier ones, and sends the mail `template`. A template without a code
 * takes the same steps, so that neither the response nor its timing shows whether `email` has an account.
 */
export async function sendVerificationMail(context, { email, purpose, template, language }) {
  const { database, mailer, logger } = context;
  if (!mailer) {
    throw new UnavailableError('mail_unavailable', 'SMTP_URL is not set');
  }
  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  const codeId = storeCode(context, { email, purpose, code });
  const mail = createVerificationMail({ language, template, code, lifetimeMinutes: CODE_LIFETIME_MINUTES });
  try {
    await mailer.sendMail({ to: email, ...mail });
  } catch (error) {
    deleteVerificationCode(database, codeId);
    logger.error({ errorCode: error.code, responseCode: error.responseCode }, 'sending mail failed');
    throw new UnavailableError('mail_unavailable', 'The mail server did not accept the message');
  }
}

export function createInvalidCodeError() {
  return new InvalidFieldError('code', 'invalid_code', 'code does not match the last code sent');
}

/** Uses up the code, or one attempt if it is wrong. Call it outside a transaction, which would undo the count. */
export function redeemVerificationCode({ config, database, clock }, { email, purpose, code }) {
  const [latestCode] = listVerificationCodes(database, { email, purpose });
  const isUsable =
    latestCode?.remainingAttemptCount > 0 &&
    dayjs(latestCode.createdAt).add(CODE_LIFETIME_MINUTES, 'minute').isAfter(clock.now());
  if (!isUsable) {
    throw new InvalidFieldError('code', 'code_expired', 'code has expired or has no attempts left');
  }

  const isMatch = latestCode.codeHash === hashCode(config, code);
  const remainingAttemptCount = isMatch ? 0 : latestCode.remainingAttemptCount - 1;
  updateRemainingAttempts(database, { id: latestCode.id, remainingAttemptCount });
  if (!isMatch) {
    throw createInvalidCodeError();
  }
}
