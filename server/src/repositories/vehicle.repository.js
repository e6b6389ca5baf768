import { getStatement } from '../config/database.js';

const VEHICLE_COLUMNS =
  'id, plate, make, model, fuel_type AS fuelType, year, inspection_month AS inspectionMonth';

export function listVehicles(database, userId) {
  return getStatement(
    database,
    `SELECT ${VEHICLE_COLUMNS} FROM vehicles WHERE user_id = ? ORDER BY rowid`,
  ).all(userId);
}

export function findVehicle(database, { vehicleId, userId }) {
  return getStatement(database, `SELECT ${VEHICLE_COLUMNS} FROM vehicles WHERE id = ? AND user_id = ?`).get(
    vehicleId,
    userId,
  );
}

export function insertVehicle(database, vehicle) {
  getStatement(
    database,
    `INSERT INTO vehicles (id, user_id, plate, make, model, fuel_type, year, inspection_month, created_at)
     VALUES (:id, :userId, :plate, :make, :model, :fuelType, :year, :inspectionMonth, :createdAt)`,
  ).run(vehicle);
}

export function updateVehicle(database, vehicle) {
  getStatement(
    database,
    `UPDATE vehicles
     SET plate = :plate, make = :make, model = :model, fuel_type = :fuelType, year = :year,
       inspection_month = :inspectionMonth
     WHERE id = :id`,
  ).run(vehicle);
}

export function deleteVehicle(database, vehicleId) {
  getStatement(database, 'DELETE FROM vehicles WHERE id = ?').run(vehicleId);
}
