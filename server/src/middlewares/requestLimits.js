import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { HttpError } from '../errors.js';
import { findSessionByRefreshToken } from '../services/session.service.js';
import { normalizeEmailAddress } from '../utils/emailAddress.js';

const MINUTE_MS = 60_000;
const SIGN_IN_WINDOW_MS = 15 * MINUTE_MS;
const MAX_FAILED_SIGN_IN_COUNT = 10;

// The requests on the way to breakdown help. They have counters of their own, which other traffic cannot exhaust.
const SEPARATELY_LIMITED_PATHS = ['/auth/login', '/auth/refresh', '/breakdown'];

const getAddressKey = request => ipKeyGenerator(request.ip);
const getSignInKey = request => `${getAddressKey(request)} ${normalizeEmailAddress(request.body.email)}`;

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

function createMinuteLimiter(config, options) {
  return createRateLimiter({ windowMs: MINUTE_MS, limit: config.rateLimitPerMinute, ...options });
}

// The app takes any answer but 204 to its connectivity probe for being offline.
function isExemptFromGeneralLimit({ method, path }) {
  return path === '/reachability' || (method === 'POST' && SEPARATELY_LIMITED_PATHS.includes(path));
}

/** Counts signed-in users by account, because a mobile carrier puts many of them behind one address. */
export function createGeneralLimiter(config) {
  return createMinuteLimiter(config, {
    keyGenerator: request => request.user?.id ?? getAddressKey(request),
    skip: isExemptFromGeneralLimit,
  });
}

export function createBreakdownRequestLimiter(config) {
  return createMinuteLimiter(config, { keyGenerator: request => request.user.id });
}

/** Counts a known refresh token by account, and an unknown one by address. */
export function createRefreshLimiter({ config, database }) {
  return createMinuteLimiter(config, {
    keyGenerator: request =>
      findSessionByRefreshToken(database, request.body.refreshToken)?.userId ?? getAddressKey(request),
  });
}

/**
 * Limits failures per account and address, so that a stranger elsewhere cannot lock a member out; then all attempts
 * per account and address; then failures per address, so that members behind one address can all sign in.
 */
export function createSignInLimiters(config) {
  return [
    createRateLimiter({
      windowMs: SIGN_IN_WINDOW_MS,
      limit: MAX_FAILED_SIGN_IN_COUNT,
      skipSuccessfulRequests: true,
      keyGenerator: getSignInKey,
    }),
    createMinuteLimiter(config, { keyGenerator: getSignInKey }),
    createMinuteLimiter(config, { keyGenerator: getAddressKey, skipSuccessfulRequests: true }),
  ];
}
