import { listSettlementsCovering } from '../repositories/addressIndex.repository.js';
import { getDistanceMeters } from '../utils/geometry.js';

/**
 * Returns `{ town, locality }` for `position`, such as "Wien" and "Wien, Landstraße"; both null if nothing is near.
 * `knownTown`, from an address, takes precedence over the settlement that is nearest relative to its size.
 */
export function findLocality(addressIndex, position, knownTown) {
  const settlements = listSettlementsCovering(addressIndex, position)
    .map(settlement => ({
      ...settlement,
      relativeDistance: getDistanceMeters(position, settlement) / settlement.radiusMeters,
    }))
    .sort((first, second) => first.relativeDistance - second.relativeDistance);
  const nearestTown = settlements.find(settlement => !settlement.isDistrict)?.name;
  const town = knownTown ?? nearestTown ?? null;
  // Where the nearest town is another one, the nearest district is probably that town's.
  const isDistrictOfTown = !nearestTown || nearestTown === town;
  const district = isDistrictOfTown ? settlements.find(settlement => settlement.isDistrict)?.name : null;
  return { town, locality: [...new Set([town, district])].filter(Boolean).join(', ') || null };
}
