import dayjs from 'dayjs';
import { OperatorError } from '../../errors.js';

const MAX_TIME_HOURS = 72;

function createFieldError(row, column, expectation) {
  return new OperatorError(`${column} must be ${expectation}, received "${row[column] ?? ''}"`);
}

export function readText(row, column) {
  if (row[column] === undefined) {
    throw new OperatorError(`${column} is empty`);
  }
  return row[column];
}

export function readNumber(row, column, minimum, maximum) {
  const value = Number(row[column]);
  if (!(value >= minimum && value <= maximum)) {
    throw createFieldError(row, column, `a number from ${minimum} to ${maximum}`);
  }
  return value;
}

export function readInteger(row, column, minimum = 0, maximum = Number.MAX_SAFE_INTEGER) {
  const value = readNumber(row, column, minimum, maximum);
  if (!Number.isInteger(value)) {
    throw createFieldError(row, column, 'an integer');
  }
  return value;
}

/** Converts H:MM:SS to seconds since the start of the service day. */
export function readTime(row, column) {
  const match = /^(\d{1,2}):([0-5]\d)(?::([0-5]\d))?$/.exec(row[column]);
  if (!match || Number(match[1]) >= MAX_TIME_HOURS) {
    throw createFieldError(row, column, `a time as HH:MM:SS before ${MAX_TIME_HOURS}:00:00`);
  }
  return Number(match[1]) * 3600 + Number(match[2]) * 60 + Number(match[3] ?? 0);
}

/** Converts YYYYMMDD to YYYY-MM-DD. */
export function readDate(row, column) {
  const date = row[column]?.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  if (dayjs(date).format('YYYY-MM-DD') !== date) {
    throw createFieldError(row, column, 'a date as YYYYMMDD');
  }
  return date;
}

/** Returns the entry of `valuesById` that `column` refers to. */
export function readReference(row, column, valuesById) {
  if (!valuesById.has(row[column])) {
    throw new OperatorError(`${column} "${row[column] ?? ''}" is not defined in the feed`);
  }
  return valuesById.get(row[column]);
}

export function readUniqueId(row, column, valuesById) {
  if (valuesById.has(readText(row, column))) {
    throw new OperatorError(`${column} "${row[column]}" is defined twice`);
  }
  return row[column];
}
