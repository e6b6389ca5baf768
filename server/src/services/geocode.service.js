import { UnavailableError } from '../errors.js';
import { getAddressIndex } from '../geocoding/addressIndex.js';
import { findLocality } from '../geocoding/locality.js';
import { findNearestFeature } from '../geocoding/reverseLookup.js';
import { extractHouseNumber, removePostalDetails, splitWords } from '../geocoding/searchText.js';
import { getStopIndex } from '../geocoding/stopIndex.js';
import { listMatchingHouses, listMatchingLocations } from '../repositories/locationSearch.repository.js';
import { getDistanceMeters } from '../utils/geometry.js';
import { listStations } from './timetable.service.js';

const MAX_RESULT_COUNT = 10;
const DUPLICATE_DISTANCE_METERS = 500;

function createResult({ type, name, town, locality, lat, lng }, position) {
  const label = town && town !== name ? `${name}, ${town}` : name;
  const distanceMeters = position ? Math.round(getDistanceMeters(position, { lat, lng })) : null;
  return { type, label, name, locality, lat, lng, distanceMeters };
}

function listCandidates({ addressIndex, stopIndex, query, position }) {
  const indexes = [addressIndex, stopIndex].filter(Boolean);
  const listLocations = text => indexes.flatMap(index => listMatchingLocations(index, { text, position }));
  const address = addressIndex && extractHouseNumber(query);
  const houses = address ? listMatchingHouses(addressIndex, { ...address, position }) : [];
  // A number may also be part of a name, as in "Straße des 8. Mai".
  const candidates = [...houses, ...listLocations(query)];
  if (candidates.length > 0) {
    return candidates;
  }

  // The map data may lack the postcode or the house; the street is still worth offering.
  const shorterQuery = removePostalDetails(query);
  if (shorterQuery !== query && splitWords(shorterQuery).length > 0) {
    return listCandidates({ addressIndex, stopIndex, query: shorterQuery, position });
  }
  return address ? listLocations(address.text) : [];
}

const isDuplicate = (first, second) =>
  first.type === second.type &&
  first.name === second.name &&
  getDistanceMeters(first, second) < DUPLICATE_DISTANCE_METERS;

/** Finds towns, streets, houses, landmarks and stops. Equally good matches are ordered by distance to `position`. */
export async function searchLocations(context, { query, position }) {
  const stops = listStations(context);
  const stopIndex = stops.length > 0 ? await getStopIndex(stops) : null;
  const addressIndex = getAddressIndex(context);
  if (!addressIndex && !stopIndex) {
    throw new UnavailableError('no_data', 'Address search needs an OSM or GTFS import');
  }
  if (splitWords(query).length === 0) {
    return [];
  }

  const addStopLocality = candidate =>
    candidate.type === 'stop' && addressIndex
      ? { ...candidate, locality: findLocality(addressIndex, candidate).locality }
      : candidate;
  return listCandidates({ addressIndex, stopIndex, query, position })
    .sort((first, second) => first.tier - second.tier || first.cost - second.cost)
    .filter(
      (candidate, index, candidates) =>
        candidates.findIndex(other => isDuplicate(other, candidate)) === index,
    )
    .slice(0, MAX_RESULT_COUNT)
    .map(candidate => createResult(addStopLocality(candidate), position));
}

/** Names `position` by its motorway, house, street or town. Returns null where the data knows nothing near it. */
export function describePosition(context, position) {
  const addressIndex = getAddressIndex(context);
  if (!addressIndex) {
    return null;
  }
  const feature = findNearestFeature(addressIndex, position);
  const { town, locality } = findLocality(addressIndex, position, feature?.town);
  if (feature) {
    return createResult({ ...feature, town, locality }, position);
  }
  return town && createResult({ ...position, type: 'town', name: town, locality }, position);
}
