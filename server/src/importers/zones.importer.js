import { createHash } from 'node:crypto';
import simplify from '@turf/simplify';
import { ZONE_CITIES, ZONE_CITY_SYNONYMS } from '../config/zoneCities.js';
import { OperatorError } from '../errors.js';
import { isValidOpeningHours } from '../utils/openingHours.js';
import { getAreaSquareMeters, isAreaGeometry } from '../utils/zoneGeometry.js';
import {
  createBooleanField,
  createEnumField,
  createField,
  createIdField,
  createNumberField,
  createTextField,
  readRecordsById,
  replaceSourceRows,
  ValueError,
} from './records/index.js';

const MIN_OVERVIEW_AREA_SQUARE_METERS = 20_000;
const OVERVIEW_TOLERANCE_DEGREES = 0.0001;

// Unlike opening hours, unreadable hours stop the import: they would turn into a wrong parking answer.
const hoursField = createField(text => {
  if (!isValidOpeningHours(text)) {
    throw new ValueError('is not in OpenStreetMap syntax, such as "Mo-Fr 09:00-22:00; PH off"');
  }
  return text;
});

const ZONE_FORMAT = {
  geometryTypes: ['Polygon', 'MultiPolygon', 'LineString', 'MultiLineString'],
  fields: {
    id: createIdField(),
    city: createEnumField({ isRequired: true, values: ZONE_CITIES, synonyms: ZONE_CITY_SYNONYMS }),
    name: createTextField(),
    maxMinutes: createNumberField({
      isInteger: true,
      minimum: 0,
      maximum: 7 * 24 * 60,
      unitPattern: /min$/i,
    }),
    paidHours: hoursField,
    timeLimitHours: hoursField,
    tariffText: createTextField(),
    residentsOnly: createBooleanField(),
    spaces: createNumberField({ isInteger: true, minimum: 0, maximum: 50_000 }),
  },
};

function serializeGeometry(geometry, decimalCount) {
  return JSON.stringify(geometry, (key, value) =>
    typeof value === 'number' ? Number(value.toFixed(decimalCount)) : value,
  );
}

function serializeOverviewGeometry(zoneId, geometry) {
  try {
    return serializeGeometry(simplify(geometry, { tolerance: OVERVIEW_TOLERANCE_DEGREES }), 4);
  } catch (error) {
    throw new OperatorError(`Zone "${zoneId}" has a ring without area: ${error.message}`);
  }
}

function createZoneRow({ geometry, ...zone }) {
  if (!isAreaGeometry(geometry) && !zone.residentsOnly) {
    throw new OperatorError(
      `Zone "${zone.id}" is a line, which only a residents' bay may be; for a file of bays pass --set residentsOnly=true`,
    );
  }
  const geometryJson = serializeGeometry(geometry, 6);
  const areaSquareMeters = getAreaSquareMeters(geometry, zone.lat);
  return {
    ...zone,
    // Exports write 0 for an unknown value.
    maxMinutes: zone.maxMinutes || null,
    spaces: zone.spaces || null,
    residentsOnly: zone.residentsOnly ?? false,
    areaSquareMeters,
    geometryHash: createHash('sha256').update(geometryJson).digest('base64url'),
    overviewGeometryJson:
      areaSquareMeters >= MIN_OVERVIEW_AREA_SQUARE_METERS
        ? serializeOverviewGeometry(zone.id, geometry)
        : null,
    geometryJson,
  };
}

export async function importZones(context, options) {
  const { records, notices } = await readRecordsById(options, ZONE_FORMAT);
  const rows = records.map(createZoneRow);
  return { counts: await replaceSourceRows(context, { ...options, table: 'zones', rows }), notices };
}
