import { TIME_ZONE } from '../config/clock.js';

// The Swedish locale formats dates as YYYY-MM-DD.
const dateFormat = new Intl.DateTimeFormat('sv-SE', { timeZone: TIME_ZONE });

/** The calendar date of `instant` in Vienna, as YYYY-MM-DD. */
export function getViennaDate(instant) {
  return dateFormat.format(instant);
}
