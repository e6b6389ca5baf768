import { OperatorError } from '../../errors.js';
import { formatImportedInstant } from '../../utils/instant.js';
import { findElements, findText } from './elements.js';
import { listOccurrences } from './recurrence.js';

const MAX_PERIOD_COUNT = 60;
const DATE_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d/;

/** Returns the element's time in milliseconds, or `defaultMs` where it is absent. */
function readTimeMs(record, element, name, defaultMs) {
  const text = findText(element, name);
  const timeMs = text === undefined ? defaultMs : Date.parse(DATE_TIME_PATTERN.test(text) ? text : '');
  if (Number.isNaN(timeMs)) {
    throw new OperatorError(
      `Record ${record['@_id']}: ${name} is "${text ?? ''}", expected an ISO 8601 time`,
    );
  }
  return timeMs;
}

/** Orders `periods` by start and joins those that touch or overlap. */
function mergePeriods(periods) {
  const mergedPeriods = [];
  for (const period of periods.toSorted((first, second) => first.startMs - second.startMs)) {
    const previousPeriod = mergedPeriods.at(-1);
    if (previousPeriod && period.startMs <= previousPeriod.endMs) {
      previousPeriod.endMs = Math.max(previousPeriod.endMs, period.endMs);
    } else {
      mergedPeriods.push({ ...period });
    }
  }
  return mergedPeriods;
}

function subtractPeriod(periods, exception) {
  return periods
    .flatMap(({ startMs, endMs }) => [
      { startMs, endMs: Math.min(endMs, exception.startMs) },
      { startMs: Math.max(startMs, exception.endMs), endMs },
    ])
    .filter(({ startMs, endMs }) => startMs < endMs);
}

/** The record's valid periods without its exceptions, limited to `overallSpan`, earliest first. */
function readPeriods(record, overallSpan, now) {
  function readOccurrences(period) {
    const { startMs, endMs } = overallSpan;
    const span = {
      startMs: Math.max(startMs, readTimeMs(record, period, 'startOfPeriod', startMs)),
      endMs: Math.min(endMs, readTimeMs(record, period, 'endOfPeriod', endMs)),
    };
    return listOccurrences(record, period, span, now);
  }
  const validPeriods = findElements(record.validity, 'validPeriod');
  const periods = validPeriods.length > 0 ? validPeriods.flatMap(readOccurrences) : [overallSpan];
  const exceptions = findElements(record.validity, 'exceptionPeriod').flatMap(readOccurrences);
  return exceptions.reduce(subtractPeriod, mergePeriods(periods));
}

function isWithdrawn(record) {
  const { end, cancel } = record.management?.lifeCycleManagement ?? {};
  return end === 'true' || cancel === 'true' || record.validity.validityStatus === 'suspended';
}

const formatPeriod = ({ startMs, endMs }) => ({
  start: formatImportedInstant(startMs),
  end: endMs === Infinity ? null : formatImportedInstant(endMs),
});

/** Returns `{ start, end }` for the record's current and coming periods; none when it has ended at `now`. */
export function readValidPeriods(record, now) {
  const overallSpan = {
    startMs: readTimeMs(record, record.validity, 'overallStartTime', NaN),
    endMs: readTimeMs(record, record.validity, 'overallEndTime', Infinity),
  };
  const periods = readPeriods(record, overallSpan, now);
  if (isWithdrawn(record)) {
    return [];
  }
  const remainingPeriods = periods.filter(({ endMs }) => endMs > now.getTime());
  const { validityStatus, overrunning } = record.validity;
  // Both flags state that the record still applies although its announced end has passed.
  if (remainingPeriods.length === 0 && (overrunning === 'true' || validityStatus === 'active')) {
    return [formatPeriod({ startMs: (periods.at(-1) ?? overallSpan).startMs, endMs: Infinity })];
  }
  return remainingPeriods.slice(0, MAX_PERIOD_COUNT).map(formatPeriod);
}
