import { parseBounds } from './geometry.js';

const WORLD_BBOX = [-180, -90, 180, 90];

/** Converts an optional `bbox` query parameter. Without one, the bounds cover the world. */
export function parseOptionalBounds(bbox = WORLD_BBOX) {
  return parseBounds(bbox);
}
