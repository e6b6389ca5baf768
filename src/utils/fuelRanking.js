import { findPrice, isPriceExpired, isPriceStale } from './fuelPrice';
import { getBoundsOfPositions, getDistanceMeters, isInsideBounds } from './geometry';

export const RANKING_RADIUS_METERS = 10_000;

const LEADING_RANK_COUNT = 3;

/** A stored ranking may be for another town; this keeps the stations that belong to `origin`. */
export function listWithinRankingRadius(stations, origin) {
  return stations.filter(station => getDistanceMeters(origin, station) <= RANKING_RADIUS_METERS);
}

/** Adds `rank` and `isStale` to the server's ranking. The distance is left out, because it changes with every pan. */
export function rankStations(ranking, nowMs) {
  return ranking
    .filter(station => !isPriceExpired(station.price, nowMs))
    .map(({ distanceMeters, ...station }, index) => ({
      ...station,
      rank: index + 1,
      isStale: isPriceStale(station.price, nowMs),
    }));
}

/** Adds the `price` of `fuelType` (or null) and `isStale` to a FuelStation. */
export function addPrice(station, fuelType, nowMs) {
  const price = findPrice(station, fuelType, nowMs);
  return { ...station, price, isStale: price !== null && isPriceStale(price, nowMs) };
}

/** Bounds centred on `origin` that hold the three cheapest stations, or null if `visibleBounds` already do. */
export function findLeadingBounds(rankedStations, { origin, visibleBounds }) {
  const leadingStations = rankedStations.slice(0, LEADING_RANK_COUNT);
  if (leadingStations.every(station => isInsideBounds(station, visibleBounds))) {
    return null;
  }
  const mirroredPositions = leadingStations.map(({ lat, lng }) => ({
    lat: 2 * origin.lat - lat,
    lng: 2 * origin.lng - lng,
  }));
  return getBoundsOfPositions([...leadingStations, ...mirroredPositions]);
}
