import { getStatement } from '../config/database.js';
import { listNearestRows, listRowsByIds, listRowsInBounds } from './spatialTable.repository.js';

const BRANCH_QUERY = {
  table: 'partner_branches',
  columns: `id, partner_name AS partnerName, category, discount_text AS discountText, address, lat, lng,
    opening_hours AS openingHours`,
};

export function listBranchesInBounds(database, bounds) {
  return listRowsInBounds(database, BRANCH_QUERY, bounds);
}

export function listBranchesByIds(database, ids) {
  return listRowsByIds(database, BRANCH_QUERY, ids);
}

export function listNearestBranches(database, search) {
  return listNearestRows(database, BRANCH_QUERY, search);
}

export function countPartnerBranches(database, partnerName) {
  return getStatement(database, 'SELECT count(*) FROM partner_branches WHERE partner_name = ?')
    .pluck()
    .get(partnerName);
}
