import { NotFoundError } from '../errors.js';
import {
  countPartnerBranches,
  listBranchesByIds,
  listNearestBranches,
} from '../repositories/partner.repository.js';
import { getOpeningHours, getOpeningState } from '../utils/openingHours.js';

const NEARBY_RADIUS_METERS = 10_000;

export function getBranchDetail({ database, clock }, branchId) {
  const [branch] = listBranchesByIds(database, [branchId]);
  if (!branch) {
    throw new NotFoundError(`Partner branch ${branchId} does not exist`);
  }
  return {
    ...branch,
    partnerBranchCount: countPartnerBranches(database, branch.partnerName),
    hours: getOpeningHours(branch.openingHours, clock.now()),
  };
}

/** Branches within 10 km of `position`, nearest first, each with `distanceMeters` and `openingState`. */
export function listNearbyBranches({ database, clock }, { position, limit }) {
  const now = clock.now();
  return listNearestBranches(database, { position, radiusMeters: NEARBY_RADIUS_METERS, limit }).map(branch =>
    Object.assign(branch, { openingState: getOpeningState(branch.openingHours, now) }),
  );
}
