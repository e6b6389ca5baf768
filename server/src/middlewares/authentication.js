import { ForbiddenError, UnauthorizedError } from '../errors.js';
import { findUserByAccessToken } from '../services/accessToken.service.js';

const BEARER_PREFIX = 'Bearer ';

/** Sets `request.user` when the request carries a valid access token. */
export function createUserIdentifier(context) {
  return (request, response, next) => {
    const { authorization } = request.headers;
    if (authorization?.startsWith(BEARER_PREFIX)) {
      request.user = findUserByAccessToken(context, authorization.slice(BEARER_PREFIX.length));
    }
    next();
  };
}

export function requireUser(request, response, next) {
  if (!request.user) {
    throw new UnauthorizedError('unauthorized', 'A valid access token is required');
  }
  response.setHeader('Cache-Control', 'no-store');
  next();
}

export function requireStaff(request, response, next) {
  if (request.user.role !== 'staff') {
    throw new ForbiddenError('staff_required', `Role is "${request.user.role}", expected "staff"`);
  }
  next();
}
