import { listNearestRows, listRowsByIds, listRowsInBounds } from './spatialTable.repository.js';

const GARAGE_QUERY = {
  table: 'garages',
  columns: `id, name, operator, address, lat, lng, price_text AS priceText, opening_hours AS openingHours, spaces,
    member_benefit AS memberBenefit, is_park_and_ride AS isParkAndRide`,
};
const PARK_AND_RIDE_QUERY = { ...GARAGE_QUERY, condition: 'is_park_and_ride' };

function convertRow(row) {
  return Object.assign(row, { isParkAndRide: row.isParkAndRide === 1 });
}

export function listGaragesInBounds(database, bounds) {
  return listRowsInBounds(database, GARAGE_QUERY, bounds).map(convertRow);
}

export function listGaragesByIds(database, ids) {
  return listRowsByIds(database, GARAGE_QUERY, ids).map(convertRow);
}

export function listNearestGarages(database, { isParkAndRideOnly = false, ...search }) {
  return listNearestRows(database, isParkAndRideOnly ? PARK_AND_RIDE_QUERY : GARAGE_QUERY, search).map(
    convertRow,
  );
}
