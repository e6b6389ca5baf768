import fs from 'node:fs';
import { OperatorError } from '../../errors.js';
import { normalizeName } from './fields.js';

const MAX_JSON_MEGABYTES = 200;
const WGS_84_NAME = /(4326|4258|CRS:?84)$/;

/** Reads a UTF-8 JSON file, with or without a byte order mark. */
export function readJsonFile(filePath) {
  if (fs.statSync(filePath).size > MAX_JSON_MEGABYTES * 1024 * 1024) {
    throw new OperatorError(`A JSON file may have at most ${MAX_JSON_MEGABYTES} MB`);
  }
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(fs.readFileSync(filePath)));
  } catch (error) {
    if (error instanceof SyntaxError || error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA') {
      throw new OperatorError(`The file is not valid UTF-8 JSON: ${error.message}`);
    }
    throw error;
  }
}

function readFeatures(filePath) {
  const document = readJsonFile(filePath);
  const crsName = document.crs?.properties?.name;
  if (crsName && !WGS_84_NAME.test(crsName)) {
    throw new OperatorError(`The coordinates are projected (${crsName}); export them in WGS 84 (EPSG:4326)`);
  }
  const features = document.type === 'Feature' ? [document] : document.features;
  if (!Array.isArray(features)) {
    throw new OperatorError('The file is JSON but not a GeoJSON FeatureCollection');
  }
  return features;
}

/** Returns `{ columnNames, rows }`, with one column for each property. A feature's own `id` stands in for that property. */
export function openGeoJsonRows({ filePath }) {
  const features = readFeatures(filePath);
  const propertySets = features.map(feature => {
    const properties = feature?.properties ?? {};
    const hasIdProperty = Object.keys(properties).some(name => normalizeName(name) === 'id');
    return hasIdProperty || feature?.id === undefined ? properties : { ...properties, id: feature.id };
  });
  const columnNames = [...new Set(propertySets.flatMap(Object.keys))];
  const rows = propertySets.map((properties, index) => ({
    location: `Feature ${index + 1}`,
    cells: columnNames.map(name => properties[name]),
    geometry: features[index]?.geometry,
  }));
  return { columnNames, rows };
}
