import dayjs from 'dayjs';
import { getOpeningState } from '../utils/openingHours.js';
import { getStation } from './fuel.service.js';
import { formatCandidate, isOpenWithFreshPrice, listCandidatesNear } from './fuelRanking.service.js';
import { findStreetRoute } from './streetRoute.service.js';

const roundToCents = amountEur => Math.round(amountEur * 100) / 100;

/**
 * What a fill at `target` saves against one at `nearest`; each is `{ priceEur, roadDistanceMeters }`.
 * The extra distance is driven there and back, on fuel at the target's price.
 */
export function calculateDetourSaving({ target, nearest, litresPerFill, litresPer100Km }) {
  const extraDistanceMeters = 2 * Math.max(0, target.roadDistanceMeters - nearest.roadDistanceMeters);
  const priceSavingEur = roundToCents(litresPerFill * (nearest.priceEur - target.priceEur));
  const detourCostEur = roundToCents((extraDistanceMeters / 100_000) * litresPer100Km * target.priceEur);
  const netSavingEur = roundToCents(priceSavingEur - detourCostEur);
  return { extraDistanceMeters, priceSavingEur, detourCostEur, netSavingEur };
}

async function findDrive(context, from, to) {
  const { route } = await findStreetRoute(context, { mode: 'car', from, to });
  return route ?? null;
}

function findNearestOpenCandidate(context, { lat, lng, fuelType }) {
  return listCandidatesNear(context, { lat, lng, fuelType })
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .find(candidate => isOpenWithFreshPrice(candidate, context.clock.now()));
}

async function compareWithNearest(context, { position, target, nearest, litresPerFill, litresPer100Km }) {
  const nearestDrive = await findDrive(context, position, nearest.station);
  if (!nearestDrive) {
    return null;
  }
  return {
    nearestStation: formatCandidate(nearest, context.clock.now()),
    ...calculateDetourSaving({
      target,
      nearest: { priceEur: nearest.price.priceEur, roadDistanceMeters: nearestDrive.distanceMeters },
      litresPerFill,
      litresPer100Km,
    }),
  };
}

/** Returns a FuelDetour. Without a car route to the station, `drive` and `comparison` are null. */
export async function getFuelDetour(
  context,
  { stationId, position, fuelType, litresPerFill, litresPer100Km },
) {
  const station = getStation(context, stationId);
  const nearest = findNearestOpenCandidate(context, { ...position, fuelType });
  const isNearestOpen = nearest?.station.id === stationId;
  const route = await findDrive(context, position, station);
  if (!route) {
    return { isNearestOpen, drive: null, comparison: null };
  }

  const { distanceMeters, durationSeconds } = route;
  const arriveAt = dayjs(context.clock.now()).add(durationSeconds, 'second').toDate();
  const isOpenOnArrival = getOpeningState(station.openingHours, arriveAt).isOpen;
  const drive = { distanceMeters, durationSeconds, arriveAt: arriveAt.toISOString(), isOpenOnArrival };
  const price = station.pricesByFuel[fuelType];
  if (!price || !nearest || isNearestOpen) {
    return { isNearestOpen, drive, comparison: null };
  }

  const target = { priceEur: price.priceEur, roadDistanceMeters: distanceMeters };
  const comparison = await compareWithNearest(context, {
    position,
    target,
    nearest,
    litresPerFill,
    litresPer100Km,
  });
  return { isNearestOpen, drive, comparison };
}
