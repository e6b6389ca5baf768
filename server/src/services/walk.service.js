import { roundToMinutes } from '../routing/routeOption.js';
import { estimateWalk } from '../routing/transit/walkingEstimate.js';
import { getDistanceMeters } from '../utils/geometry.js';
import { findStreetRoute, listWalkingTimes } from './streetRoute.service.js';

const MAX_SNAP_SHORTFALL_METERS = 100;
const MAX_TARGET_COUNT = 100;

/** A street walk much shorter than the straight line has an end that the street data does not reach. */
function coversWalk(streetWalk, from, to) {
  return (
    Boolean(streetWalk) &&
    streetWalk.distanceMeters >= getDistanceMeters(from, to) - MAX_SNAP_SHORTFALL_METERS
  );
}

/** Returns `{ stopIndex, seconds }` for the walk between `position` and each of `stops`. */
export async function measureStopWalks(context, position, stops) {
  const streetWalks = await listWalkingTimes(context, {
    from: position,
    targets: stops.slice(0, MAX_TARGET_COUNT),
  });
  return streetWalks.map((streetWalk, index) => {
    const stop = stops[index];
    const walk = coversWalk(streetWalk, position, stop) ? streetWalk : estimateWalk(position, stop);
    return { stopIndex: stop.stopIndex, seconds: roundToMinutes(walk.durationSeconds) };
  });
}

export function estimateWalkWay(from, to) {
  const { durationSeconds, distanceMeters } = estimateWalk(from, to);
  return { mode: 'walk', from, to, distanceMeters, durationSeconds: roundToMinutes(durationSeconds) };
}

/** Returns `findWalkWay(from, to)`, which routes each pair of positions once and estimates where it cannot. */
export function createWalkFinder(context) {
  const resultsByKey = new Map();
  return async function findWalkWay(from, to) {
    const key = [from.lat, from.lng, to.lat, to.lng].join();
    if (!resultsByKey.has(key)) {
      resultsByKey.set(key, findStreetRoute(context, { mode: 'walk', from, to }));
    }
    const { route } = await resultsByKey.get(key);
    if (!coversWalk(route, from, to)) {
      return estimateWalkWay(from, to);
    }
    const { distanceMeters, polyline, durationSeconds } = route;
    return {
      mode: 'walk',
      from,
      to,
      distanceMeters,
      polyline,
      durationSeconds: roundToMinutes(durationSeconds),
    };
  };
}
