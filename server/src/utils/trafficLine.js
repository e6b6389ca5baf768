import polyline from '@mapbox/polyline';
import bbox from '@turf/bbox';
import simplify from '@turf/simplify';

// About 10 m.
const FLOW_TOLERANCE_DEGREES = 0.0001;

/** The `{ west, south, east, north }` box around `[lng, lat]` points. */
export function getLineBounds(coordinates) {
  const [west, south, east, north] = bbox({ type: 'MultiPoint', coordinates });
  return { west, south, east, north };
}

/** The `lat`, `lng`, `bounds` and `polyline` properties of the row for one or more `[lng, lat]` points. */
export function createLineColumns(coordinates) {
  const [[lng, lat]] = coordinates;
  return {
    lat,
    lng,
    bounds: getLineBounds(coordinates),
    polyline: coordinates.length > 1 ? polyline.fromGeoJSON({ type: 'LineString', coordinates }) : null,
  };
}

/** The reverse of `createLineColumns`. */
export function readLineCoordinates(row) {
  return row.polyline ? polyline.toGeoJSON(row.polyline).coordinates : [[row.lng, row.lat]];
}

export function simplifyFlowLine(coordinates) {
  return simplify({ type: 'LineString', coordinates }, { tolerance: FLOW_TOLERANCE_DEGREES }).coordinates;
}
