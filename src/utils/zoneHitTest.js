import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import CheapRuler from 'cheap-ruler';
import { isLargeZone, isLineGeometry, listGeometryParts } from './zones';

// A parking lane is a few metres wide, far less than a fingertip.
const PRESS_TOLERANCE_POINTS = 14;
// In Austria.
const METERS_PER_POINT_AT_ZOOM_0 = 105_000;

function getDistanceToZone({ polygon }, { lat, lng }) {
  const point = [lng, lat];
  if (!isLineGeometry(polygon) && booleanPointInPolygon(point, polygon)) {
    return 0;
  }
  const ruler = new CheapRuler(lat, 'meters');
  const parts = listGeometryParts(polygon);
  const lines = isLineGeometry(polygon) ? parts : parts.flat();
  return Math.min(...lines.map(line => ruler.distance(point, ruler.pointOnLine(line, point).point)));
}

/** The zone that a press at `position` means: the nearest street or bay in reach, else the district. May be undefined. */
export function findPressedZone(zones, { position, zoom }) {
  const toleranceMeters = (PRESS_TOLERANCE_POINTS * METERS_PER_POINT_AT_ZOOM_0) / 2 ** zoom;
  const reachedZones = zones
    .map(zone => ({ zone, distanceMeters: getDistanceToZone(zone, position) }))
    .filter(({ distanceMeters }) => distanceMeters <= toleranceMeters)
    .sort(
      (first, second) =>
        first.distanceMeters - second.distanceMeters ||
        first.zone.areaSquareMeters - second.zone.areaSquareMeters,
    )
    .map(({ zone }) => zone);
  return reachedZones.find(zone => !isLargeZone(zone)) ?? reachedZones[0];
}
