import KDBush from 'kdbush';
import { getBoundsAround, getDistanceMeters } from '../../utils/geometry.js';

const SAME_SITE_METERS = 50;
// The feed geocodes street addresses, so its positions can lie well off the forecourt.
const SAME_BRAND_METERS = 150;
const GENERIC_WORDS = ['tankstelle', 'tank', 'austria', 'gmbh', 'kg', 'co', 'station'];

function listNameWords({ name, brand }) {
  const words = `${brand ?? ''} ${name ?? ''}`.toLowerCase().match(/\p{L}{2,}/gu) ?? [];
  return words.filter(word => !GENERIC_WORDS.includes(word));
}

function hasCommonNameWord(first, second) {
  const firstWords = listNameWords(first);
  return listNameWords(second).some(word => firstWords.includes(word));
}

/** Returns a function that lists the `stations` within `radiusMeters` of a position as `{ station, distanceMeters }`. */
function createStationSearch(stations) {
  const index = new KDBush(stations.length);
  stations.forEach(({ lat, lng }) => index.add(lng, lat));
  index.finish();
  return (position, radiusMeters) => {
    const { west, south, east, north } = getBoundsAround(position, radiusMeters);
    return index
      .range(west, south, east, north)
      .map(stationIndex => stations[stationIndex])
      .map(station => ({ station, distanceMeters: getDistanceMeters(position, station) }))
      .filter(({ distanceMeters }) => distanceMeters <= radiusMeters);
  };
}

/** Groups the map objects of one site, such as its roof and its building. Two brands side by side stay apart. */
export function groupDuplicates(stations) {
  const listNearby = createStationSearch(stations);
  const ungrouped = new Set(stations);
  const groups = [];
  for (const seed of stations) {
    if (!ungrouped.delete(seed)) {
      continue;
    }
    const group = [seed];
    for (const { station } of listNearby(seed, SAME_SITE_METERS)) {
      const namedMembers = group.filter(member => listNameWords(member).length > 0);
      const isSameBrand =
        listNameWords(station).length === 0 ||
        namedMembers.every(member => hasCommonNameWord(member, station));
      if (isSameBrand && ungrouped.delete(station)) {
        group.push(station);
      }
    }
    groups.push(group);
  }
  return groups;
}

/**
 * Pairs each of `incomingStations` with at most one of `storedStations`: those with a common name first, then the
 * nearest. Returns a Map from incoming to stored station.
 */
export function matchByPosition(incomingStations, storedStations) {
  const listNearby = createStationSearch(storedStations);
  const pairs = incomingStations
    .flatMap(incoming =>
      listNearby(incoming, SAME_BRAND_METERS).map(({ station: stored, distanceMeters }) => ({
        incoming,
        stored,
        distanceMeters,
        hasCommonName: hasCommonNameWord(incoming, stored),
      })),
    )
    .filter(pair => pair.hasCommonName || pair.distanceMeters <= SAME_SITE_METERS)
    .sort(
      (first, second) =>
        second.hasCommonName - first.hasCommonName || first.distanceMeters - second.distanceMeters,
    );

  const matches = new Map();
  const unmatchedStored = new Set(storedStations);
  for (const { incoming, stored } of pairs) {
    if (!matches.has(incoming) && unmatchedStored.delete(stored)) {
      matches.set(incoming, stored);
    }
  }
  return matches;
}
