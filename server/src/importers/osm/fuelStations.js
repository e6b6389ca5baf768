import {
  clearOsmSource,
  listStationIdentities,
  upsertOsmStation,
} from '../../repositories/fuelStation.repository.js';
import { groupDuplicates, matchByPosition } from '../fuel/stationMatching.js';
import { checkRemovalShare, writeInBatches } from '../records/index.js';

const CLOSED_ACCESS_VALUES = ['private', 'no'];

function matchesTags(tags) {
  return tags.amenity === 'fuel' && !CLOSED_ACCESS_VALUES.includes(tags.access) && tags.disused !== 'yes';
}

function formatAddress(tags) {
  const joinValues = keys =>
    keys
      .map(key => tags[key])
      .filter(Boolean)
      .join(' ');
  const street = joinValues([tags['addr:street'] ? 'addr:street' : 'addr:place', 'addr:housenumber']);
  return street ? [street, joinValues(['addr:postcode', 'addr:city'])].filter(Boolean).join(', ') : null;
}

function convertObject({ osmId, lat, lng, tags }) {
  return {
    osmId,
    lat,
    lng,
    name: tags.name ?? tags.brand ?? tags.operator ?? null,
    brand: tags.brand ?? null,
    address: formatAddress(tags),
    openingHours: tags.opening_hours ?? null,
  };
}

/** One station from the objects of one site: each value comes from the first object that has it. */
function mergeGroup(group) {
  const findValue = key => group.find(station => station[key] !== null)?.[key] ?? null;
  return {
    ...group[0],
    osmIds: group.map(station => station.osmId),
    name: findValue('name'),
    brand: findValue('brand'),
    address: findValue('address'),
    openingHours: findValue('openingHours'),
  };
}

/** Maps each of `stations` that is already stored to its row: by OSM ID, else by position. */
function matchStoredStations(stations, storedStations) {
  const storedByOsmId = new Map(storedStations.map(stored => [stored.osmId, stored]));
  const matches = new Map();
  for (const station of stations) {
    const storedOsmId = station.osmIds.find(osmId => storedByOsmId.has(osmId));
    if (storedOsmId) {
      matches.set(station, storedByOsmId.get(storedOsmId));
    }
  }
  const matchedStored = new Set(matches.values());
  const positionMatches = matchByPosition(
    stations.filter(station => !matches.has(station)),
    storedStations.filter(stored => !matchedStored.has(stored)),
  );
  return new Map([...matches, ...positionMatches]);
}

function prepareImport({ database }, objects, { source, allowRemovals }) {
  const stations = groupDuplicates(objects.map(convertObject)).map(mergeGroup);
  const storedStations = listStationIdentities(database);
  const matches = matchStoredStations(stations, storedStations);

  const matchedStored = new Set(matches.values());
  const sourceStations = storedStations.filter(stored => stored.osmSource === source);
  const removedStations = sourceStations.filter(stored => !matchedStored.has(stored));
  checkRemovalShare({
    removedCount: removedStations.length,
    existingCount: sourceStations.length,
    source,
    allowRemovals,
    label: 'fuel stations',
  });

  const rows = stations.map(station => {
    const stored = matches.get(station);
    // A row keeps an OSM ID that is still part of its site, because another row may hold the site's first ID.
    const osmId = station.osmIds.includes(stored?.osmId) ? stored.osmId : station.osmId;
    return { ...station, osmId, source, id: stored?.id ?? `osm-${osmId.replace('/', '-')}` };
  });
  return async () => {
    await writeInBatches(database, rows, row => upsertOsmStation(database, row));
    await writeInBatches(database, removedStations, ({ id }) => clearOsmSource(database, id));
    const counts = {
      'fuel stations added': stations.length - matches.size,
      'fuel stations updated': matches.size,
      'fuel stations removed': removedStations.length,
    };
    return { counts };
  };
}

export const fuelStationHandler = { matchesTags, prepareImport };
