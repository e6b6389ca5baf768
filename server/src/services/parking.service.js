import { LRUCache } from 'lru-cache';
import { getZoneGeometry, listZoneRulesInBounds } from '../repositories/zone.repository.js';
import { getBoundsAround } from '../utils/geometry.js';
import { compareStrictness, evaluateParkingRule } from '../utils/parkingRules.js';
import { containsPosition, getEdgeDistanceMeters } from '../utils/zoneGeometry.js';
import { listNearbyGarages } from './garage.service.js';

const MAX_ACCURACY_METERS = 250;
const MIN_DISTRICT_AREA_SQUARE_METERS = 20_000;
const MAX_DISTRICT_GAP_METERS = 60;
const RESIDENTS_BAY_RADIUS_METERS = 100;
const MAX_RESIDENTS_BAY_COUNT = 3;
const GARAGE_CANDIDATE_COUNT = 3;
const NO_DATA_RULE = {
  zone: null,
  status: null,
  isPaid: null,
  isTimeLimited: null,
  maxMinutes: null,
  nextChangeAt: null,
  statusUntil: null,
  leaveBy: null,
  nextRestriction: null,
  isNearBoundary: null,
};

const geometriesByHash = new LRUCache({
  max: 10_000,
  memoMethod: (geometryHash, staleValue, { context }) => getZoneGeometry(context.database, context.zoneId),
});

/** The zones whose bounds come within `radiusMeters`, smallest first, with their relation to `position`. */
function listZonesAround(database, position, radiusMeters) {
  return listZoneRulesInBounds(database, getBoundsAround(position, radiusMeters))
    .map(({ geometryHash, ...zone }) => {
      const geometry = geometriesByHash.memo(geometryHash, { context: { database, zoneId: zone.id } });
      return { zone, geometry, isInside: containsPosition(geometry, position) };
    })
    .sort((first, second) => first.zone.areaSquareMeters - second.zone.areaSquareMeters);
}

function isDistrict(zone) {
  return zone.areaSquareMeters >= MIN_DISTRICT_AREA_SQUARE_METERS;
}

/**
 * Vienna publishes its district zones with the shopping streets cut out, although the district's rule applies there
 * outside the street's hours. A Viennese zone that lies in no district therefore gets the one that adjoins it.
 */
function addAdjoiningDistrict(database, position, zones) {
  if (zones[0]?.city !== 'Wien' || zones.some(isDistrict)) {
    return zones;
  }
  const [nearestDistrict] = listZonesAround(database, position, MAX_DISTRICT_GAP_METERS)
    .filter(({ zone }) => isDistrict(zone) && !zone.residentsOnly)
    .map(({ zone, geometry }) => ({ zone, distanceMeters: getEdgeDistanceMeters(geometry, position) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
  return nearestDistrict?.distanceMeters <= MAX_DISTRICT_GAP_METERS
    ? [...zones, nearestDistrict.zone]
    : zones;
}

/** The zones at the position, then the same set with each edge within `accuracyMeters` crossed in turn. */
function listPossibleZoneSets(database, position, accuracyMeters) {
  const areas = listZonesAround(database, position, accuracyMeters).filter(
    ({ zone }) => zone.areaSquareMeters > 0,
  );
  const crossableAreas = areas.filter(
    ({ geometry }) => accuracyMeters > 0 && getEdgeDistanceMeters(geometry, position) <= accuracyMeters,
  );
  return [null, ...crossableAreas]
    .map(crossedArea =>
      areas.filter(area => (area === crossedArea ? !area.isInside : area.isInside)).map(area => area.zone),
    )
    .map(zones => addAdjoiningDistrict(database, position, zones));
}

function formatInstant(timeMs) {
  return Number.isFinite(timeMs) ? new Date(timeMs).toISOString() : null;
}

/**
 * The parking rule at `position` and `instant`, as the ParkingRule schema. Every field is null where there is no zone.
 * Where `accuracyMeters` reaches over a zone's edge, the stricter rule is returned.
 */
function getParkingRule({ database, clock }, { position, instant = clock.now(), accuracyMeters = 0 }) {
  const zoneSets = listPossibleZoneSets(database, position, Math.min(accuracyMeters, MAX_ACCURACY_METERS));
  const rules = zoneSets
    .filter(zones => zones.length > 0)
    .map(zones => evaluateParkingRule(zones, instant))
    .sort(compareStrictness);
  if (rules.length === 0) {
    return NO_DATA_RULE;
  }
  const [rule] = rules;
  const isOutsideAllZones = zoneSets[0].length === 0;
  // A neighbouring zone's free hours say nothing about a position outside it.
  if (isOutsideAllZones && rule.status === 'free') {
    return NO_DATA_RULE;
  }
  const isKnown = rule.status !== 'unknown';
  return {
    zone: rule.zone,
    status: rule.status,
    isPaid: isKnown ? rule.status === 'fee' : null,
    isTimeLimited: isKnown ? rule.isTimeLimited : null,
    maxMinutes: rule.maxMinutes,
    nextChangeAt: formatInstant(Math.min(...rules.map(({ nextChangeMs }) => nextChangeMs))),
    statusUntil: formatInstant(rule.statusUntilMs),
    leaveBy: rule.status === 'residentsOnly' ? null : formatInstant(rule.leaveByMs),
    nextRestriction: rule.nextRestriction && {
      status: rule.nextRestriction.status,
      startsAt: formatInstant(rule.nextRestriction.startMs),
    },
    isNearBoundary: isOutsideAllZones || compareStrictness(rule, rules.at(-1)) !== 0,
  };
}

function listResidentsBays(database, position) {
  return listZonesAround(database, position, RESIDENTS_BAY_RADIUS_METERS)
    .filter(({ zone }) => zone.residentsOnly)
    .map(({ zone, geometry, isInside }) => ({
      id: zone.id,
      name: zone.name,
      distanceMeters: isInside ? 0 : Math.round(getEdgeDistanceMeters(geometry, position)),
    }))
    .filter(bay => bay.distanceMeters <= RESIDENTS_BAY_RADIUS_METERS)
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .slice(0, MAX_RESIDENTS_BAY_COUNT);
}

/** The rule, with the residents' bays close by and the nearest garage that is not closed. */
export function getParkingAnswer(context, { position, instant = context.clock.now(), accuracyMeters }) {
  const garages = listNearbyGarages(context, { position, instant, limit: GARAGE_CANDIDATE_COUNT });
  return {
    ...getParkingRule(context, { position, instant, accuracyMeters }),
    dateTime: instant.toISOString(),
    residentsBays: listResidentsBays(context.database, position),
    nearestGarage: garages.find(garage => garage.openingState.isOpen !== false) ?? garages[0] ?? null,
  };
}
