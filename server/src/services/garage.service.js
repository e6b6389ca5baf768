import { NotFoundError } from '../errors.js';
import { listGaragesByIds, listNearestGarages } from '../repositories/garage.repository.js';
import { getOpeningHours, getOpeningState } from '../utils/openingHours.js';

const NEARBY_RADIUS_METERS = 10_000;

export function getGarageDetail({ database, clock }, garageId) {
  const [garage] = listGaragesByIds(database, [garageId]);
  if (!garage) {
    throw new NotFoundError(`Garage ${garageId} does not exist`);
  }
  return { ...garage, hours: getOpeningHours(garage.openingHours, clock.now()) };
}

/** Garages by distance from `position`, each with `distanceMeters` and its `openingState` at `instant`. */
export function listNearbyGarages(
  { database, clock },
  { position, limit, radiusMeters = NEARBY_RADIUS_METERS, isParkAndRideOnly = false, instant = clock.now() },
) {
  return listNearestGarages(database, { position, radiusMeters, limit, isParkAndRideOnly }).map(garage =>
    Object.assign(garage, { openingState: getOpeningState(garage.openingHours, instant) }),
  );
}

/** The nearest garage, open or not, or null. */
export function findNearestGarage(context, position) {
  return listNearbyGarages(context, { position, limit: 1 })[0] ?? null;
}
