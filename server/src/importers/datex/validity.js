import { OperatorError } from '../../errors.js';
import { findElements, findText } from './elements.js';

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

/** The record's valid periods, limited to its overall time span, earliest first. */
function readPeriods(record) {
  const startMs = readTimeMs(record, record.validity, 'overallStartTime', NaN);
  const endMs = readTimeMs(record, record.validity, 'overallEndTime', Infinity);
  const periods = findElements(record.validity, 'validPeriod').map(period => ({
    startMs: Math.max(startMs, readTimeMs(record, period, 'startOfPeriod', startMs)),
    endMs: Math.min(endMs, readTimeMs(record, period, 'endOfPeriod', endMs)),
  }));
  periods.sort((first, second) => first.startMs - second.startMs);
  return periods.length > 0 ? periods : [{ startMs, endMs }];
}

function isWithdrawn(record) {
  const { end, cancel } = record.management?.lifeCycleManagement ?? {};
  return end === 'true' || cancel === 'true' || record.validity.validityStatus === 'suspended';
}

/** Returns `{ start, end }` of the record's current or next period, or null when it has ended at `now`. */
export function readValidity(record, now) {
  const periods = readPeriods(record);
  const period = periods.find(({ endMs }) => endMs > now.getTime());
  const { validityStatus, overrunning } = record.validity;
  // Both flags state that the record still applies although its announced end has passed.
  const isOverrunning = overrunning === 'true' || validityStatus === 'active';
  if (isWithdrawn(record) || (!period && !isOverrunning)) {
    return null;
  }
  const { startMs, endMs } = period ?? { startMs: periods.at(-1).startMs, endMs: Infinity };
  return {
    start: new Date(startMs).toISOString(),
    end: endMs === Infinity ? null : new Date(endMs).toISOString(),
  };
}
