import { getBoundsOfPositions, getDistanceMeters } from './geometry';

/** Each polygon or line is a native map overlay; far more than this drop frames. */
const MAX_ZONE_SHAPE_COUNT = 140;

const LARGE_ZONE_SQUARE_METERS = 20_000;
// The latitude span of a map about 130 points high, in Austria.
const DETAIL_MAP_DEGREES_AT_ZOOM_0 = 120;
const MAX_DETAIL_ZOOM = 17;

/** `fee`, `disc`, `residentsOnly`, or `unknown` for a zone without hours. */
export function getZoneKind({ residentsOnly, paidHours, timeLimitHours }) {
  if (residentsOnly) {
    return 'residentsOnly';
  }
  if (paidHours) {
    return 'fee';
  }
  return timeLimitHours ? 'disc' : 'unknown';
}

export function isLargeZone(zone) {
  return zone.areaSquareMeters >= LARGE_ZONE_SQUARE_METERS;
}

/** The coordinates of each polygon or line of a GeoJSON geometry. */
export function listGeometryParts({ type, coordinates }) {
  return type.startsWith('Multi') ? coordinates : [coordinates];
}

export function isLineGeometry({ type }) {
  return type.endsWith('LineString');
}

export function getZoneBounds({ polygon }) {
  const points = listGeometryParts(polygon).flatMap(part => (isLineGeometry(polygon) ? part : part[0]));
  return getBoundsOfPositions(points.map(([lng, lat]) => ({ lat, lng })));
}

function doBoundsIntersect(first, second) {
  return (
    first.west <= second.east &&
    first.east >= second.west &&
    first.south <= second.north &&
    first.north >= second.south
  );
}

function getDistanceToBounds(position, { west, south, east, north }) {
  const lat = Math.min(Math.max(position.lat, south), north);
  const lng = Math.min(Math.max(position.lng, west), east);
  return getDistanceMeters(position, { lat, lng });
}

/** The `items` whose `bounds` reach into `bounds`, nearest to `center` first. */
export function listIntersecting(items, { bounds, center }) {
  return items
    .filter(item => doBoundsIntersect(item.bounds, bounds))
    .map(item => ({ item, distanceMeters: getDistanceToBounds(center, item.bounds) }))
    .sort(
      (first, second) =>
        first.distanceMeters - second.distanceMeters ||
        getDistanceMeters(center, first.item) - getDistanceMeters(center, second.item),
    )
    .map(({ item }) => item);
}

/**
 * The zones to draw, within MAX_ZONE_SHAPE_COUNT: large ones take priority, then the order of `zones`. The result is
 * ordered by ID, because the map removes and adds an overlay again whenever its index among the others changes.
 */
export function selectDrawnZones(zones) {
  const drawnZones = [];
  let shapeCount = 0;
  for (const zone of [...zones.filter(isLargeZone), ...zones.filter(other => !isLargeZone(other))]) {
    const partCount = listGeometryParts(zone.polygon).length;
    if (shapeCount + partCount <= MAX_ZONE_SHAPE_COUNT) {
      drawnZones.push(zone);
      shapeCount += partCount;
    }
  }
  return drawnZones.sort((first, second) => (first.id < second.id ? -1 : 1));
}

/** The zoom at which the whole zone fits the map of a detail screen. */
export function getZoneZoom(zone) {
  const { west, south, east, north } = getZoneBounds(zone);
  const zoom = Math.log2(DETAIL_MAP_DEGREES_AT_ZOOM_0 / Math.max(north - south, (east - west) / 3));
  return Math.min(zoom, MAX_DETAIL_ZOOM);
}
