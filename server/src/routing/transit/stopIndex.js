import KDBush from 'kdbush';
import { getBoundsAround, getDistanceMeters } from '../../utils/geometry.js';

/** Both searches return their matches with `distanceMeters`, nearest first. A station is as near as its nearest stop. */
export function createStopIndex(stops) {
  const tree = new KDBush(stops.length);
  stops.forEach(stop => tree.add(stop.lng, stop.lat));
  tree.finish();

  function listStopsNear(position, radiusMeters) {
    const { west, south, east, north } = getBoundsAround(position, radiusMeters);
    return tree
      .range(west, south, east, north)
      .map(index => ({ stop: stops[index], distanceMeters: getDistanceMeters(position, stops[index]) }))
      .filter(({ distanceMeters }) => distanceMeters <= radiusMeters)
      .sort((first, second) => first.distanceMeters - second.distanceMeters);
  }

  function listStationsNear(position, radiusMeters) {
    const matchesByStation = new Map();
    for (const { stop, distanceMeters } of listStopsNear(position, radiusMeters)) {
      if (!matchesByStation.has(stop.station)) {
        matchesByStation.set(stop.station, { station: stop.station, distanceMeters });
      }
    }
    return [...matchesByStation.values()];
  }

  return { listStopsNear, listStationsNear };
}
