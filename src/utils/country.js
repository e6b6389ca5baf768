import { iso1A2Code } from '@rapideditor/country-coder';
import { MINUTE_MS } from '../config/constants';

const MAX_LAST_KNOWN_AGE_MS = 180 * MINUTE_MS;

/** The ISO 3166-1 code of the country at `position`, worked out on the device. Null at sea. */
export function getCountryCode({ lat, lng }) {
  return iso1A2Code([lng, lat]);
}

/** Without a `position`, as in a tunnel or a garage, a recent `lastKnownPosition` still names the country. */
export function findCurrentCountryCode({ position, lastKnownPosition }, nowMs) {
  if (position) {
    return getCountryCode(position);
  }
  const isRecent = lastKnownPosition && nowMs - lastKnownPosition.timestampMs <= MAX_LAST_KNOWN_AGE_MS;
  return isRecent ? getCountryCode(lastKnownPosition) : null;
}
