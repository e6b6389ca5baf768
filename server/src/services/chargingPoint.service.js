import { NotFoundError } from '../errors.js';
import { listChargersByIds, listNearestChargers } from '../repositories/charger.repository.js';
import { getOpeningHours } from '../utils/openingHours.js';

const NEARBY_RADIUS_METERS = 10_000;

export function getChargerDetail({ database, clock }, chargerId) {
  const [charger] = listChargersByIds(database, [chargerId]);
  if (!charger) {
    throw new NotFoundError(`Charger ${chargerId} does not exist`);
  }
  return { ...charger, hours: getOpeningHours(charger.openingHours, clock.now()) };
}

/** The nearest charger with its `distanceMeters`, or null. */
export function findNearestCharger({ database }, position) {
  return listNearestChargers(database, { position, radiusMeters: NEARBY_RADIUS_METERS, limit: 1 })[0] ?? null;
}
