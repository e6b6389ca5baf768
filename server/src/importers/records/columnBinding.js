import { OperatorError } from '../../errors.js';
import { normalizeName } from './fields.js';
import { parseOrExplain } from './recordError.js';

const MAX_QUOTED_LENGTH = 80;

function quoteValue(value) {
  return JSON.stringify(value ?? '').slice(0, MAX_QUOTED_LENGTH);
}

/** Indexes of the columns that carry `fieldName`: the mapped one, else by its own name, else by an alias. */
function findColumnIndexes(columnNames, fieldName, { fields, fieldMap }) {
  const acceptedNames =
    fieldName in fieldMap ? [fieldMap[fieldName]] : [fieldName, ...fields[fieldName].aliases];
  const columnKeys = columnNames.map(normalizeName);
  const matchedKey = acceptedNames.map(normalizeName).find(key => columnKeys.includes(key));
  return columnKeys.flatMap((key, index) => (key === matchedKey ? [index] : []));
}

export function countKnownColumns(columnNames, mapping) {
  return Object.keys(mapping.fields).filter(name => findColumnIndexes(columnNames, name, mapping).length > 0)
    .length;
}

export function checkFieldNames({ fields, fieldMap, constants }) {
  const unknownName = Object.keys({ ...fieldMap, ...constants }).find(name => !Object.hasOwn(fields, name));
  if (unknownName) {
    throw new OperatorError(
      `Unknown field "${unknownName}"; the fields are ${Object.keys(fields).join(', ')}`,
    );
  }
}

function bindField(columnNames, fieldName, mapping) {
  const field = mapping.fields[fieldName];
  if (fieldName in mapping.constants) {
    const text = mapping.constants[fieldName];
    const constant = parseOrExplain(
      () => field.parseValue(text),
      () => `--set ${fieldName}: ${quoteValue(text)}`,
    );
    return { fieldName, columnIndex: null, constant };
  }

  const columnIndexes = findColumnIndexes(columnNames, fieldName, mapping);
  if (columnIndexes.length > 1) {
    throw new OperatorError(`The file has ${columnIndexes.length} columns for ${fieldName}; keep one`);
  }
  if (columnIndexes.length === 0 && (field.isRequired || fieldName in mapping.fieldMap)) {
    throw new OperatorError(
      `The file has no column "${mapping.fieldMap[fieldName] ?? fieldName}"; name one with --field ${fieldName}=<column>. ` +
        `Its columns are ${columnNames.map(quoteValue).join(', ')}`,
    );
  }
  return { fieldName, field, columnIndex: columnIndexes[0] ?? null, constant: null };
}

/** Decides for each field where its value comes from. `mapping` is `{ fields, fieldMap, constants }`. */
export function bindColumns(columnNames, mapping) {
  return Object.keys(mapping.fields).map(fieldName => bindField(columnNames, fieldName, mapping));
}

export function parseCells({ cells, location }, bindings) {
  const record = {};
  for (const { fieldName, field, columnIndex, constant } of bindings) {
    record[fieldName] =
      columnIndex === null
        ? constant
        : parseOrExplain(
            () => field.parseValue(cells[columnIndex]),
            () => `${location}: ${fieldName} ${quoteValue(cells[columnIndex])}`,
          );
  }
  return record;
}

export function listUnreadColumns(columnNames, bindings) {
  return columnNames.filter(
    (name, index) => name !== '' && !bindings.some(({ columnIndex }) => columnIndex === index),
  );
}
