import { ValueError } from './recordError.js';

const EUROPE = { west: -25, south: 34, east: 45, north: 72 };
const NESTING_DEPTHS = {
  Point: 0,
  MultiPoint: 1,
  LineString: 1,
  MultiLineString: 2,
  Polygon: 2,
  MultiPolygon: 3,
};
const MIN_POSITION_COUNTS = { LineString: 2, MultiLineString: 2, Polygon: 4, MultiPolygon: 4 };

function isInEurope(lat, lng) {
  return lat >= EUROPE.south && lat <= EUROPE.north && lng >= EUROPE.west && lng <= EUROPE.east;
}

function describeInvalidPosition(lat, lng) {
  if (Math.abs(lat) > 180 || Math.abs(lng) > 180) {
    return 'is projected or has lost its decimal separator; export it in WGS 84 degrees (EPSG:4326)';
  }
  if (isInEurope(lng, lat)) {
    return 'has latitude and longitude swapped';
  }
  return 'is outside Europe';
}

export function checkPosition(lat, lng) {
  if (!isInEurope(lat, lng)) {
    throw new ValueError(`(lat ${lat}, lng ${lng}) ${describeInvalidPosition(lat, lng)}`);
  }
}

function parseCoordinates(coordinates, depth, type) {
  if (!Array.isArray(coordinates) || coordinates.length === 0) {
    throw new ValueError(`has coordinates that do not form a ${type}`);
  }
  if (depth === 0) {
    const [lng, lat] = coordinates;
    if (!Number.isFinite(lng) || !Number.isFinite(lat)) {
      throw new ValueError(`has a position that is not a pair of numbers`);
    }
    checkPosition(lat, lng);
    return [lng, lat];
  }
  if (depth === 1 && coordinates.length < MIN_POSITION_COUNTS[type]) {
    throw new ValueError(`has fewer than ${MIN_POSITION_COUNTS[type]} positions in a part of its ${type}`);
  }
  const parts = coordinates.map(part => parseCoordinates(part, depth - 1, type));
  if (depth === 1 && type.endsWith('Polygon') && String(parts[0]) !== String(parts.at(-1))) {
    throw new ValueError('has a ring whose last position differs from its first');
  }
  return parts;
}

export const GEOMETRY_TYPES = Object.keys(NESTING_DEPTHS);

/** Validates a GeoJSON geometry of one of `allowedTypes` and returns it without altitudes. */
export function parseGeometry(geometry, allowedTypes) {
  if (!allowedTypes.includes(geometry?.type)) {
    throw new ValueError(`is ${geometry?.type ?? 'missing'}; expected ${allowedTypes.join(', ')}`);
  }
  const { type, coordinates } = geometry;
  return { type, coordinates: parseCoordinates(coordinates, NESTING_DEPTHS[type], type) };
}
