import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { HttpError } from '../errors.js';
import { normalizeEmailAddress } from '../utils/emailAddress.js';

const MINUTE_MS = 60_000;
const SIGN_IN_WINDOW_MS = 15 * MINUTE_MS;
const MAX_FAILED_SIGN_IN_COUNT = 10;

export function createRateLimiter(options) {
  return rateLimit({
    legacyHeaders: false,
    handler: (request, response, next) => {
      const { limit, resetTime } = request.rateLimit;
      response.set('Retry-After', String(Math.ceil((resetTime - Date.now()) / 1000)));
      next(
        new HttpError(
          429,
          'rate_limited',
          `Limit of ${limit} requests in ${options.windowMs / 1000} s exceeded`,
        ),
      );
    },
    ...options,
  });
}

/** Counts signed-in users by account, because a mobile carrier puts many of them behind one address. */
export function createGeneralLimiter(config) {
  return createRateLimiter({
    windowMs: MINUTE_MS,
    limit: config.rateLimitPerMinute,
    keyGenerator: request => request.user?.id ?? ipKeyGenerator(request.ip),
    skip: request => Boolean(request.user) && request.method === 'POST' && request.path === '/breakdown',
  });
}

/** Counts failures per account and address, so that a stranger elsewhere cannot lock a member out. */
export function createSignInLimiter() {
  return createRateLimiter({
    windowMs: SIGN_IN_WINDOW_MS,
    limit: MAX_FAILED_SIGN_IN_COUNT,
    skipSuccessfulRequests: true,
    keyGenerator: request => `${ipKeyGenerator(request.ip)} ${normalizeEmailAddress(request.body.email)}`,
  });
}
