import dayjs from 'dayjs';
import { LRUCache } from 'lru-cache';
import OpeningHoursParser from 'opening_hours';
// The parser evaluates in the process's time zone, which this module sets to Europe/Vienna.
import '../config/clock.js';

// The parser reads coordinates, which it needs for sunrise and sunset, only as strings.
const AUSTRIA = { lat: '47.6', lon: '14.1', address: { country_code: 'at' } };
const MAX_HOURS_LENGTH = 1000;
const LOOKAHEAD_DAYS = 8;
const DAYS_PER_WEEK = 7;
const UNKNOWN_STATE = { isOpen: null, nextChangeAt: null };

// The library throws on free text, and during evaluation for a year whose school holidays it lacks.
function tryParser(operation) {
  try {
    return operation();
  } catch {
    return null;
  }
}

// Parsing takes about 1 ms, and many rows share one text.
const cacheEntries = new LRUCache({
  max: 5000,
  memoMethod: hoursText => ({
    schedule: tryParser(() => new OpeningHoursParser(hoursText, AUSTRIA)),
    period: null,
  }),
});

function findCacheEntry(hoursText) {
  if (!hoursText || hoursText.length > MAX_HOURS_LENGTH) {
    return null;
  }
  const entry = cacheEntries.memo(hoursText);
  return entry.schedule ? entry : null;
}

const getIteratorState = iterator => (iterator.getUnknown() ? null : iterator.getState());

/** The state at `instant`, with the range of time in which it can be reused. */
function evaluatePeriod(schedule, instant) {
  const limit = dayjs(instant).add(LOOKAHEAD_DAYS, 'day').toDate();
  const iterator = schedule.getIterator(instant);
  const isOpen = getIteratorState(iterator);
  const fromMs = instant.getTime();
  while (iterator.advance(limit) && iterator.getDate() < limit) {
    if (getIteratorState(iterator) !== isOpen) {
      const nextChange = iterator.getDate();
      const state = isOpen === null ? UNKNOWN_STATE : { isOpen, nextChangeAt: nextChange.toISOString() };
      return { fromMs, untilMs: nextChange.getTime(), state };
    }
  }
  return { fromMs, untilMs: dayjs(instant).add(1, 'hour').valueOf(), state: { isOpen, nextChangeAt: null } };
}

function listDayIntervals(schedule, dayStart) {
  const dayEnd = dayStart.add(1, 'day');
  const formatTime = instant => (dayEnd.isAfter(instant) ? dayjs(instant).format('HH:mm') : '24:00');
  return schedule
    .getOpenIntervals(dayStart.toDate(), dayEnd.toDate())
    .map(([from, to, isUnknown]) => ({ from: formatTime(from), to: formatTime(to), isUnknown }));
}

/** Whether `hoursText` is readable OpenStreetMap opening_hours syntax. */
export function isValidOpeningHours(hoursText) {
  return findCacheEntry(hoursText) !== null;
}

/**
 * Returns `{ isOpen, nextChangeAt }` at `instant`, a Date, with Austrian public holidays. `isOpen` is null for
 * missing or unreadable hours. `nextChangeAt` is null when nothing changes within LOOKAHEAD_DAYS.
 */
export function getOpeningState(hoursText, instant) {
  const entry = findCacheEntry(hoursText);
  if (!entry) {
    return UNKNOWN_STATE;
  }
  const timeMs = instant.getTime();
  if (!entry.period || timeMs < entry.period.fromMs || timeMs >= entry.period.untilMs) {
    entry.period = tryParser(() => evaluatePeriod(entry.schedule, instant));
  }
  return entry.period?.state ?? UNKNOWN_STATE;
}

function listWeekDays(schedule, instant) {
  return Array.from({ length: DAYS_PER_WEEK }, (unused, dayOffset) => {
    const dayStart = dayjs(instant).startOf('day').add(dayOffset, 'day');
    return {
      date: dayStart.format('YYYY-MM-DD'),
      isHoliday: getOpeningState('PH 00:00-24:00', dayStart.toDate()).isOpen,
      intervals: listDayIntervals(schedule, dayStart),
    };
  });
}

/** The opening state with `days`: the intervals of seven days from the date of `instant`, or none if unknown. */
export function getOpeningHours(hoursText, instant) {
  const entry = findCacheEntry(hoursText);
  const days = entry && tryParser(() => listWeekDays(entry.schedule, instant));
  return { ...getOpeningState(hoursText, instant), days: days ?? [] };
}
