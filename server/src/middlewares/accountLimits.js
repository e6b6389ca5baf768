import { createRateLimiter } from './requestLimits.js';

const WINDOW_MS = 15 * 60_000;
const MAX_MAIL_REQUEST_COUNT = 30;
const MAX_FAILED_PASSWORD_COUNT = 10;

/** Limits how many mails one client address can have sent, to whichever recipients. */
export function createMailRequestLimiter() {
  return createRateLimiter({ windowMs: WINDOW_MS, limit: MAX_MAIL_REQUEST_COUNT });
}

/** Limits guesses at the current password from a signed-in device. */
export function createPasswordCheckLimiter() {
  return createRateLimiter({
    windowMs: WINDOW_MS,
    limit: MAX_FAILED_PASSWORD_COUNT,
    skipSuccessfulRequests: true,
    keyGenerator: request => request.user.id,
  });
}
