import { TIME_ZONE } from '../config/constants';

const dayFirstFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: TIME_ZONE,
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
});

/** The calendar date of `instant` in Vienna, as YYYY-MM-DD. */
export function getViennaDate(instant = Date.now()) {
  return dayFirstFormat.format(new Date(instant)).split('/').reverse().join('-');
}

/** An instant that lies on `date` (YYYY-MM-DD) in Vienna, whatever the season. */
export function convertToInstant(date) {
  return new Date(`${date}T12:00:00Z`);
}
