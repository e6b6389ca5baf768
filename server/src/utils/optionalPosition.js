import { InvalidFieldError } from '../errors.js';

/** Returns `{ lat, lng }`, both null when a body or query has neither. */
export function parseOptionalPosition({ lat = null, lng = null }) {
  if ((lat === null) !== (lng === null)) {
    throw new InvalidFieldError(
      lat === null ? 'lat' : 'lng',
      'required',
      'lat and lng must be given together',
    );
  }
  return { lat, lng };
}
