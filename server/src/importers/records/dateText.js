import '../../config/clock.js';
import { MINUTE_MS } from '../../utils/duration.js';
import { formatImportedInstant } from '../../utils/instant.js';
import { ValueError } from './recordError.js';

const TIME =
  /(?:(?:T|,?\s+)(?<hour>\d{1,2}):(?<minute>\d{2})(?::(?<second>\d{2}(?:[.,]\d+)?))?\s?(?<offset>Z|UTC|[+-]\d{2}(?::?\d{2})?)?)?/
    .source;
const YEAR_FIRST = new RegExp(`^(?<year>\\d{4})[-/.](?<month>\\d{1,2})[-/.](?<day>\\d{1,2})${TIME}$`, 'i');
const DAY_FIRST = new RegExp(`^(?<day>\\d{1,2})\\. ?(?<month>\\d{1,2})\\. ?(?<year>\\d{4})${TIME}$`, 'i');

function parseDateParts(text) {
  const groups = (YEAR_FIRST.exec(text) ?? DAY_FIRST.exec(text))?.groups;
  if (!groups) {
    throw new ValueError('is not an unambiguous date; write 2027-01-31 or 31.01.2027');
  }
  const { year, month, day, hour = '0', minute = '0', second = '0' } = groups;
  const secondMs = Math.round(Number(second.replace(',', '.')) * 1000);
  const parts = [Number(year), month - 1, Number(day), Number(hour), Number(minute), 0, secondMs];
  const wallTime = new Date(Date.UTC(...parts));
  if (wallTime.getUTCMonth() !== month - 1 || hour > 23 || minute > 59 || secondMs > 60_000) {
    throw new ValueError('is not a date in the calendar');
  }
  return { parts, wallTime, hasTime: groups.hour !== undefined, offset: groups.offset };
}

function getOffsetMs(offset) {
  const [, sign, hours = 0, minutes = 0] = /^([+-])(\d{2}):?(\d{2})?$/.exec(offset) ?? [];
  return (sign === '-' ? -1 : 1) * (hours * 60 + Number(minutes)) * MINUTE_MS;
}

export function parseDateText(text) {
  return parseDateParts(text).wallTime.toISOString().slice(0, 10);
}

export function parseInstantText(text) {
  const { parts, wallTime, hasTime, offset } = parseDateParts(text);
  if (!hasTime) {
    throw new ValueError('has no time of day; write 2027-01-31 14:30');
  }
  // The process runs in Europe/Vienna, so the Date constructor reads `parts` as Vienna time.
  const instant = offset ? new Date(wallTime - getOffsetMs(offset)) : new Date(...parts);
  return formatImportedInstant(instant.getTime());
}
