import { InvalidFieldError } from '../errors.js';

const MIN_YEAR = 2000;
const MAX_YEAR = 2100;

/** Converts a validated `date-time` parameter to a Date. The format also admits leap seconds and the year 0000. */
export function parseInstant(parameterName, text) {
  const instant = new Date(text);
  if (!(instant.getUTCFullYear() >= MIN_YEAR && instant.getUTCFullYear() <= MAX_YEAR)) {
    const message = `${parameterName} must be an instant from ${MIN_YEAR} to ${MAX_YEAR}, received "${text}"`;
    throw new InvalidFieldError(parameterName, 'invalid', message);
  }
  return instant;
}

const LATEST_INSTANT_MS = Date.parse('9999-12-31T23:59:59Z');

/** Formats an imported time. An offset can carry a feed's "never ends" into a five-digit year, which RFC 3339 lacks. */
export function formatImportedInstant(timeMs) {
  return new Date(Math.min(timeMs, LATEST_INSTANT_MS)).toISOString();
}
