import dayjs from 'dayjs';
import '../../config/clock.js';
import { OperatorError } from '../../errors.js';
import { DAY_MS } from '../../utils/duration.js';
import { findElements, findText, getText } from './elements.js';

const HORIZON_DAY_COUNT = 366;
const TIME_PATTERN = /^\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)?$/;
const WHOLE_DAY = { startTime: '00:00:00', endTime: '00:00:00' };

function readTimeOfDay(record, element, name) {
  const text = findText(element, name) ?? '';
  if (!TIME_PATTERN.test(text) || Number.isNaN(Date.parse(`2000-01-01T${text}`))) {
    throw new OperatorError(`Record ${record['@_id']}: ${name} is "${text}", expected a time as HH:MM:SS`);
  }
  return text;
}

/** A pattern that lists no weekday, or no month, applies to all of them. */
function createDayFilter(pattern) {
  const [weekdays, months] = ['applicableDay', 'applicableMonth'].map(name =>
    findElements(pattern, name).map(getText),
  );
  const allows = (names, name) => names.length === 0 || names.includes(name.toLowerCase());
  return day => allows(weekdays, day.format('dddd')) && allows(months, day.format('MMMM'));
}

/** A time without an offset is Vienna time. An end that is not after the start lies on the next day. */
function createOccurrence(day, { startTime, endTime }) {
  const parseTime = (date, time) => Date.parse(`${date.format('YYYY-MM-DD')}T${time}`);
  const startMs = parseTime(day, startTime);
  const endMs = parseTime(day, endTime);
  return { startMs, endMs: endMs > startMs ? endMs : parseTime(day.add(1, 'day'), endTime) };
}

/**
 * Expands the recurring days and times of `period`, a validPeriod or exceptionPeriod, to `{ startMs, endMs }` within
 * `span`, for a year from `now` on. Without a recurrence the result is `span` itself.
 */
export function listOccurrences(record, period, span, now) {
  const dayFilters = findElements(period, 'recurringDayWeekMonthPeriod').map(createDayFilter);
  const timeRanges = findElements(period, 'recurringTimePeriodOfDay').map(range => ({
    startTime: readTimeOfDay(record, range, 'startTimeOfPeriod'),
    endTime: readTimeOfDay(record, range, 'endTimeOfPeriod'),
  }));
  if (dayFilters.length === 0 && timeRanges.length === 0) {
    return [span];
  }

  // The day before counts, because its night may last until now.
  const firstDay = dayjs(Math.max(span.startMs, now.getTime())).subtract(1, 'day').startOf('day');
  const dayCount = Math.min(HORIZON_DAY_COUNT, Math.ceil((span.endMs - firstDay.valueOf()) / DAY_MS) + 1);
  return Array.from({ length: dayCount }, (unused, index) => firstDay.add(index, 'day'))
    .filter(day => dayFilters.length === 0 || dayFilters.some(matchesDay => matchesDay(day)))
    .flatMap(day =>
      (timeRanges.length > 0 ? timeRanges : [WHOLE_DAY]).map(range => createOccurrence(day, range)),
    )
    .map(({ startMs, endMs }) => ({
      startMs: Math.max(startMs, span.startMs),
      endMs: Math.min(endMs, span.endMs),
    }))
    .filter(({ startMs, endMs }) => startMs < endMs);
}
