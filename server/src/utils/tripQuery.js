import { InvalidFieldError } from '../errors.js';
import { parseInstant } from './instant.js';

function parsePosition(parameterName, [lat, lng]) {
  if (Math.abs(lat) > 90) {
    throw new InvalidFieldError(
      parameterName,
      'invalid',
      `${parameterName} must be lat,lng; received lat ${lat}`,
    );
  }
  return { lat, lng };
}

/** Parses the query parameters `from`, `to` and `departAt`, which defaults to now. */
export function parseTripQuery({ from, to, departAt }, clock) {
  return {
    from: parsePosition('from', from),
    to: parsePosition('to', to),
    departAt: departAt ? parseInstant('departAt', departAt) : clock.now(),
  };
}
