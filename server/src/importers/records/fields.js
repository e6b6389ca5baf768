import { parseDateText, parseInstantText } from './dateText.js';
import { ValueError } from './recordError.js';

const DEFAULT_MAX_TEXT_LENGTH = 500;
const NULL_MARKERS = /^(null|\\N|#?n\/a|#nv|nan|k\.\s?a\.|[-–—])$/i;
const TRUE_WORDS = ['true', 'wahr', 'yes', 'ja', 'y', 'j', 'x', '1'];
const FALSE_WORDS = ['false', 'falsch', 'no', 'nein', 'n', '0'];
const DECIMAL_NUMBER = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const GROUPED_DIGITS = /^[1-9]\d{0,2}([.,\s'’]\d{3})+$/;
const SHORTENED_NUMBER = /^\d[.,]\d+E\+\d+$/;

/** Reduces a column name or an enum value to a key that ignores case, spaces and punctuation. */
export function normalizeName(name) {
  return name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

/**
 * Declares a field. `parseText` receives trimmed, non-empty text and returns the value or throws a ValueError.
 * An empty value is null, or an error with `isRequired`. `aliases` are further column names.
 */
export function createField(parseText, { isRequired = false, aliases = [] } = {}) {
  function parseValue(value) {
    if (value?.constructor === Object) {
      throw new ValueError('is an object; expected a single value');
    }
    const text = (Array.isArray(value) ? value.join(';') : String(value ?? '')).trim();
    if (text !== '' && !NULL_MARKERS.test(text)) {
      return parseText(text);
    }
    if (isRequired) {
      throw new ValueError('counts as empty, but the field is required');
    }
    return null;
  }
  return { parseValue, isRequired, aliases };
}

export function createTextField({ maxLength = DEFAULT_MAX_TEXT_LENGTH, ...options } = {}) {
  return createField(text => {
    if (text.length > maxLength) {
      throw new ValueError(`is longer than ${maxLength} characters`);
    }
    return text
      .normalize()
      .replace(/\r\n?/g, '\n')
      .replace(/[^\S\n]+/g, ' ')
      .replace(/[^\P{Cc}\n]/gu, '');
  }, options);
}

/** A required identifier, as text. */
export function createIdField(options) {
  return createField(
    text => {
      if (text.length > 150) {
        throw new ValueError('is longer than 150 characters');
      }
      if (SHORTENED_NUMBER.test(text)) {
        throw new ValueError('was shortened by a spreadsheet; format the column as text and export again');
      }
      // Data frames write the ID 12 as 12.0.
      return text.normalize().replace(/^(\d+)\.0$/, '$1');
    },
    { isRequired: true, ...options },
  );
}

function parseDecimal(text) {
  if (!DECIMAL_NUMBER.test(text)) {
    throw new ValueError('is not a number');
  }
  return Number(text.replace(',', '.'));
}

function parseInteger(text) {
  if (/^[1-9]\d{0,2}[.,]000$/.test(text)) {
    throw new ValueError('is ambiguous; write it without a separator');
  }
  const number = GROUPED_DIGITS.test(text) ? Number(text.replace(/\D/g, '')) : parseDecimal(text);
  if (!Number.isInteger(number)) {
    throw new ValueError('is not a whole number');
  }
  return number;
}

/** Accepts a decimal point or comma. `unitPattern` matches a unit that may accompany the number, such as /kW$/i. */
export function createNumberField({
  minimum = -Infinity,
  maximum = Infinity,
  isInteger = false,
  unitPattern,
  ...options
} = {}) {
  return createField(text => {
    const numberText = unitPattern ? text.replace(unitPattern, '').trim() : text;
    const number = isInteger ? parseInteger(numberText) : parseDecimal(numberText);
    if (number < minimum || number > maximum) {
      throw new ValueError(`is not between ${minimum} and ${maximum}`);
    }
    return number;
  }, options);
}

export function createBooleanField(options) {
  return createField(text => {
    const word = text.toLowerCase();
    if (!TRUE_WORDS.includes(word) && !FALSE_WORDS.includes(word)) {
      throw new ValueError('is neither true nor false');
    }
    return TRUE_WORDS.includes(word);
  }, options);
}

/** Accepts `values` in any case and spacing. `synonyms` maps further spellings to one of `values`. */
export function createEnumField({ values, synonyms = {}, ...options }) {
  const spellings = [...values.map(value => [value, value]), ...Object.entries(synonyms)];
  const valuesByKey = new Map(spellings.map(([spelling, value]) => [normalizeName(spelling), value]));
  return createField(text => {
    const value = valuesByKey.get(normalizeName(text));
    if (value === undefined) {
      throw new ValueError(`is not one of ${values.join(', ')}`);
    }
    return value;
  }, options);
}

/** A calendar date as YYYY-MM-DD. */
export function createDateField(options) {
  return createField(parseDateText, options);
}

/** An instant as ISO text in UTC. A time without an offset is Vienna time. */
export function createInstantField(options) {
  return createField(parseInstantText, options);
}
