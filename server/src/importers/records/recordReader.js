import fs from 'node:fs';
import bbox from '@turf/bbox';
import { OperatorError } from '../../errors.js';
import {
  bindColumns,
  checkFieldNames,
  countKnownColumns,
  listUnreadColumns,
  parseCells,
} from './columnBinding.js';
import { openCsvRows, SAVE_AS_CSV_INSTRUCTION } from './csvRows.js';
import { createNumberField } from './fields.js';
import { openGeoJsonRows } from './geoJsonRows.js';
import { checkPosition, GEOMETRY_TYPES, parseGeometry } from './geometry.js';
import { parseOrExplain, ValueError } from './recordError.js';

const FILE_HEAD_BYTES = 32 * 1024;
const SPREADSHEET_SIGNATURES = ['504b0304', 'd0cf11e0'];

function createPositionFields(isRequired) {
  return {
    lat: createNumberField({ isRequired, unitPattern: /°$/, aliases: ['latitude', 'Breitengrad'] }),
    lng: createNumberField({
      isRequired,
      unitPattern: /°$/,
      aliases: ['lon', 'long', 'longitude', 'Längengrad'],
    }),
  };
}

function readFileHead(filePath) {
  const fileDescriptor = fs.openSync(filePath);
  const buffer = Buffer.alloc(FILE_HEAD_BYTES);
  const byteCount = fs.readSync(fileDescriptor, buffer);
  fs.closeSync(fileDescriptor);
  if (SPREADSHEET_SIGNATURES.includes(buffer.toString('hex', 0, 4))) {
    throw new OperatorError(`The file is a workbook or an archive. ${SAVE_AS_CSV_INSTRUCTION}`);
  }
  return buffer.subarray(0, byteCount);
}

/** True if the file starts like a JSON document. Its extension is not consulted. */
export function isJsonFile(filePath) {
  return /^\s*(\{|\[\s*[{\]])/.test(readFileHead(filePath).toString());
}

function locateGeometry(geometry) {
  const [west, south, east, north] = bbox(geometry);
  return { lat: (south + north) / 2, lng: (west + east) / 2, bounds: { west, south, east, north } };
}

function parseLocationFields(row, record, { hasPosition, geometryTypes }) {
  if (geometryTypes) {
    const geometry = parseGeometry(row.geometry, geometryTypes);
    return { geometry, ...locateGeometry(geometry) };
  }
  if (hasPosition && row.geometry) {
    const { lat, lng } = locateGeometry(parseGeometry(row.geometry, GEOMETRY_TYPES));
    return { lat, lng };
  }
  if (hasPosition) {
    if (record.lat === null || record.lng === null) {
      throw new ValueError('is missing');
    }
    checkPosition(record.lat, record.lng);
  }
  return null;
}

/**
 * Streams the records of a CSV or GeoJSON file as `{ record, location }`, where `location` is "Line 7" or "Feature 7".
 * Throws an OperatorError that names the location, the field, the value and the cause.
 *
 * @param options The importer's options: `{ filePath, fieldMap, constants, onProgress }`.
 * @param format.fields Field name to field, see fields.js.
 * @param format.hasPosition Adds `lat` and `lng`, from columns or from the centre of the geometry.
 * @param format.geometryTypes Requires GeoJSON of these types, and adds `geometry`, `bounds`, `lat` and `lng`.
 * @param notices Receives lines for the operator.
 */
export async function* streamRecords(options, format, notices = []) {
  const isGeoJson = isJsonFile(options.filePath);
  if (format.geometryTypes && !isGeoJson) {
    throw new OperatorError('The file is not UTF-8 GeoJSON');
  }
  const fields = { ...format.fields, ...(format.hasPosition && createPositionFields(!isGeoJson)) };
  const mapping = { fields, fieldMap: options.fieldMap, constants: options.constants };
  checkFieldNames(mapping);

  const { columnNames, rows } = isGeoJson
    ? openGeoJsonRows(options)
    : openCsvRows(options, {
        fileHead: readFileHead(options.filePath),
        countKnownColumns: names => countKnownColumns(names, mapping),
      });
  if (isGeoJson && rows.length === 0) {
    return;
  }
  const bindings = bindColumns(columnNames, mapping);
  const unreadColumns = listUnreadColumns(columnNames, bindings);
  if (unreadColumns.length > 0) {
    notices.push(`Columns not read: ${unreadColumns.join(', ')}`);
  }

  for await (const row of rows) {
    const record = parseCells(row, bindings);
    const locationFields = parseOrExplain(
      () => parseLocationFields(row, record, format),
      () => `${row.location}: the ${format.geometryTypes ? 'geometry' : 'position'}`,
    );
    yield { record: Object.assign(record, locationFields), location: row.location };
  }
}

/**
 * Reads a whole file whose records have an `id`, and returns `{ records, notices }`.
 * A row that is repeated exactly counts once; two different rows with one ID are an error.
 */
export async function readRecordsById(options, format) {
  const notices = [];
  const entriesById = new Map();
  for await (const entry of streamRecords(options, format, notices)) {
    const earlierEntry = entriesById.get(entry.record.id);
    if (!earlierEntry) {
      entriesById.set(entry.record.id, entry);
    } else if (JSON.stringify(earlierEntry.record) !== JSON.stringify(entry.record)) {
      throw new OperatorError(
        `${entry.location}: id "${entry.record.id}" is already used by ${earlierEntry.location.toLowerCase()}`,
      );
    }
  }
  if (entriesById.size === 0 && !options.allowRemovals) {
    throw new OperatorError('The file has no records');
  }
  return { records: [...entriesById.values()].map(({ record }) => record), notices };
}
