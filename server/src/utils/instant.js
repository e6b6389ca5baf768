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
