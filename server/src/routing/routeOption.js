import { formatEpochSeconds } from './transit/serviceDays.js';

export const parseEpochSeconds = instant => Date.parse(instant) / 1000;

/** Times are shown in minutes, so they add up only if every leg lasts whole minutes. */
export const roundToMinutes = seconds => Math.round(seconds / 60) * 60;

const describeEndpoint = ({ name = null, lat, lng, platform = null }) => ({ name, lat, lng, platform });

/**
 * Returns the API's RouteLeg for a way by car, bike or on foot. `way` is `{ mode, from, to, durationSeconds,
 * distanceMeters, polyline, mainRoadName }`; without a polyline it is an estimate.
 */
export function createStreetLeg(way, departEpochSeconds) {
  const { mode, from, to, durationSeconds, distanceMeters, polyline = null, mainRoadName = null } = way;
  return {
    mode,
    from: describeEndpoint(from),
    to: describeEndpoint(to),
    departAt: formatEpochSeconds(departEpochSeconds),
    arriveAt: formatEpochSeconds(departEpochSeconds + durationSeconds),
    durationSeconds,
    distanceMeters,
    polyline,
    isEstimated: polyline === null,
    mainRoadName,
  };
}

/** The way of `createStreetLeg` for a StreetRoute. It lasts at least a minute. */
export function createStreetWay(route, { mode, from, to }) {
  return { ...route, mode, from, to, durationSeconds: Math.max(60, roundToMinutes(route.durationSeconds)) };
}

export function createRouteOption(mode, legs) {
  const { departAt } = legs[0];
  const { arriveAt } = legs.at(-1);
  return {
    mode,
    departAt,
    arriveAt,
    durationSeconds: parseEpochSeconds(arriveAt) - parseEpochSeconds(departAt),
    distanceMeters: legs.reduce((sum, leg) => sum + leg.distanceMeters, 0),
    legs,
  };
}
