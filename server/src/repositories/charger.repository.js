import { listNearestRows, listRowsByIds, listRowsInBounds } from './spatialTable.repository.js';

const SUMMARY_QUERY = {
  table: 'chargers',
  columns: 'id, name, operator, lat, lng, connectors, max_kw AS maxKw',
};
const DETAIL_QUERY = {
  table: 'chargers',
  columns: `${SUMMARY_QUERY.columns}, address, point_count AS pointCount, opening_hours AS openingHours`,
};

function convertRow(row) {
  return Object.assign(row, { connectors: row.connectors === '' ? [] : row.connectors.split(';') });
}

export function listChargersInBounds(database, bounds) {
  return listRowsInBounds(database, SUMMARY_QUERY, bounds).map(convertRow);
}

export function listChargersByIds(database, ids) {
  return listRowsByIds(database, DETAIL_QUERY, ids).map(convertRow);
}

export function listNearestChargers(database, search) {
  return listNearestRows(database, SUMMARY_QUERY, search).map(convertRow);
}
