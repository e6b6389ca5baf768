import { getDistanceMeters } from '../../utils/geometry.js';

const DETOUR_FACTOR = 1.3;
const WALKING_METERS_PER_SECOND = 1.3;

/** A walk between two positions, estimated from the straight line. */
export function estimateWalk(from, to) {
  const distanceMeters = Math.round(getDistanceMeters(from, to) * DETOUR_FACTOR);
  return { distanceMeters, durationSeconds: Math.round(distanceMeters / WALKING_METERS_PER_SECOND) };
}
