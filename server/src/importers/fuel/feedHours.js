import { isValidOpeningHours } from '../../utils/openingHours.js';

const WEEKDAY_BY_FEED_DAY = { MO: 'Mo', DI: 'Tu', MI: 'We', DO: 'Th', FR: 'Fr', SA: 'Sa', SO: 'Su' };
const HOLIDAY_FEED_DAY = 'FE';

/** An entry without times, or with equal ones such as 00:00 to 00:00, is a closed day. */
function formatDayTimes(entries, feedDay) {
  return entries
    .filter(({ day, from, to }) => day === feedDay && from && to && from !== to)
    .map(({ from, to }) => `${from}-${to}`)
    .join(',');
}

/** Converts the feed's `{ day, from, to }` entries to OpenStreetMap syntax. Null if they give no usable hours. */
export function convertFeedHours(entries) {
  const weekdaysByTimes = new Map();
  for (const [feedDay, weekday] of Object.entries(WEEKDAY_BY_FEED_DAY)) {
    const times = formatDayTimes(entries, feedDay);
    if (times) {
      weekdaysByTimes.set(times, [...(weekdaysByTimes.get(times) ?? []), weekday]);
    }
  }
  if (weekdaysByTimes.size === 0) {
    return null;
  }

  // A comma adds rules, so hours past midnight reach into the next day; a semicolon would override them.
  const weekRules = [...weekdaysByTimes]
    .map(([times, weekdays]) => `${weekdays.join(',')} ${times}`)
    .join(', ');
  const hasHolidayEntry = entries.some(({ day }) => day === HOLIDAY_FEED_DAY);
  const holidayRule = `PH ${formatDayTimes(entries, HOLIDAY_FEED_DAY) || 'off'}`;
  const hoursText = hasHolidayEntry ? `${weekRules}; ${holidayRule}` : weekRules;
  return isValidOpeningHours(hoursText) ? hoursText : null;
}
