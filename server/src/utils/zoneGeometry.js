import booleanPointInPolygon from '@turf/boolean-point-in-polygon';
import CheapRuler from 'cheap-ruler';

export function isAreaGeometry(geometry) {
  return geometry.type.endsWith('Polygon');
}

function listPolygons({ type, coordinates }) {
  return type === 'Polygon' ? [coordinates] : coordinates;
}

/** The lines of a line geometry, or the rings of an area. */
function listLines(geometry) {
  if (isAreaGeometry(geometry)) {
    return listPolygons(geometry).flat();
  }
  return geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates;
}

export function getAreaSquareMeters(geometry, lat) {
  const ruler = new CheapRuler(lat, 'meters');
  const polygons = isAreaGeometry(geometry) ? listPolygons(geometry) : [];
  return Math.round(polygons.reduce((sum, rings) => sum + ruler.area(rings), 0));
}

export function containsPosition(geometry, { lat, lng }) {
  return isAreaGeometry(geometry) && booleanPointInPolygon([lng, lat], geometry);
}

/** Distance to the line, or to the nearest edge of the area from either side. */
export function getEdgeDistanceMeters(geometry, { lat, lng }) {
  const ruler = new CheapRuler(lat, 'meters');
  const point = [lng, lat];
  const distances = listLines(geometry).map(line =>
    ruler.distance(point, ruler.pointOnLine(line, point).point),
  );
  return Math.min(...distances);
}
