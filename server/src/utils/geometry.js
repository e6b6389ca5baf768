import CheapRuler from 'cheap-ruler';
import { InvalidFieldError } from '../errors.js';

/** Straight-line distance between two `{ lat, lng }` positions. */
export function getDistanceMeters(from, to) {
  const ruler = new CheapRuler((from.lat + to.lat) / 2, 'meters');
  return ruler.distance([from.lng, from.lat], [to.lng, to.lat]);
}

/** The `{ west, south, east, north }` box that contains the circle around `center`. */
export function getBoundsAround(center, radiusMeters) {
  const ruler = new CheapRuler(center.lat, 'meters');
  const [west, south, east, north] = ruler.bufferPoint([center.lng, center.lat], radiusMeters);
  return { west, south, east, north };
}

/** Converts the validated `bbox` query parameter, an array of four numbers, to `{ west, south, east, north }`. */
export function parseBounds([west, south, east, north]) {
  if (west > east || south > north || south < -90 || north > 90) {
    throw new InvalidFieldError('bbox', 'invalid', 'bbox must be west,south,east,north in degrees');
  }
  return { west, south, east, north };
}

/** "lat, lng" to about a metre, for text that people read. */
export function formatPosition({ lat, lng }) {
  return [lat, lng].map(degrees => Number(degrees.toFixed(5))).join(', ');
}
