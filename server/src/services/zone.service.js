import { ZONE_CITIES, ZONE_CITY_SYNONYMS } from '../config/zoneCities.js';
import { InvalidFieldError, NotFoundError } from '../errors.js';
import { findZoneJson, listZoneJsonInBounds, listZoneJsonInCity } from '../repositories/zone.repository.js';
import { parseBounds } from '../utils/geometry.js';
import { getOpeningHours } from '../utils/openingHours.js';
import { getZoneHours } from '../utils/parkingRules.js';

// About 15 km. A map that is so wide cannot show the exact outline of a district.
const MAX_FULL_DETAIL_WIDTH_DEGREES = 0.2;

const CITIES_BY_LOWER_CASE_NAME = new Map(
  [...ZONE_CITIES.map(city => [city, city]), ...Object.entries(ZONE_CITY_SYNONYMS)].map(([name, city]) => [
    name.toLowerCase(),
    city,
  ]),
);

/** The zones of a city or of a box, each as JSON text. */
export function listZoneJson({ database }, { city, bbox, detail }) {
  if ((city === undefined) === (bbox === undefined)) {
    throw new InvalidFieldError('bbox', 'invalid', 'Exactly one of city and bbox is required');
  }
  if (bbox) {
    const bounds = parseBounds(bbox);
    const isSimplified = detail === 'full' && bounds.east - bounds.west > MAX_FULL_DETAIL_WIDTH_DEGREES;
    return listZoneJsonInBounds(database, { bounds, detail: isSimplified ? 'simplified' : detail });
  }
  const knownCity = CITIES_BY_LOWER_CASE_NAME.get(city.trim().toLowerCase());
  return knownCity ? listZoneJsonInCity(database, { city: knownCity, detail }) : [];
}

export function getZoneDetail({ database, clock }, zoneId) {
  const zoneJson = findZoneJson(database, zoneId);
  if (!zoneJson) {
    throw new NotFoundError(`Zone ${zoneId} does not exist`);
  }
  const zone = JSON.parse(zoneJson);
  const schedules = Object.entries(getZoneHours(zone)).map(([name, hoursText]) => [
    name,
    hoursText === null ? null : getOpeningHours(hoursText, clock.now()),
  ]);
  return { ...zone, schedules: Object.fromEntries(schedules) };
}
