import { randomUUID } from 'node:crypto';
import { runInTransaction } from '../config/database.js';
import { ConflictError, InvalidFieldError, NotFoundError } from '../errors.js';
import {
  deleteVehicle,
  findVehicle,
  insertVehicle,
  listVehicles,
  updateVehicle,
} from '../repositories/vehicle.repository.js';
import { requireVehicleWithoutOpenCase } from './openCase.service.js';

const MAX_VEHICLE_COUNT = 20;

// Plates have no format check and no uniqueness: vehicles share plates, and members own foreign cars.
function normalizeVehicle(vehicle, now) {
  const maxYear = now.getFullYear() + 1;
  if (vehicle.year > maxYear) {
    throw new InvalidFieldError('year', 'in_future', `year ${vehicle.year} is after ${maxYear}`);
  }
  return {
    ...vehicle,
    plate: vehicle.plate.trim().replace(/\s+/g, ' ').toUpperCase(),
    make: vehicle.make.trim(),
    model: vehicle.model.trim(),
  };
}

export function getOwnVehicle({ database }, { vehicleId, userId }) {
  const vehicle = findVehicle(database, { vehicleId, userId });
  if (!vehicle) {
    throw new NotFoundError(`Vehicle ${vehicleId} not found`);
  }
  return vehicle;
}

export function addVehicle({ database, clock }, userId, input) {
  if (listVehicles(database, userId).length >= MAX_VEHICLE_COUNT) {
    throw new ConflictError('too_many_vehicles', `Limit of ${MAX_VEHICLE_COUNT} vehicles reached`);
  }
  const vehicle = normalizeVehicle(
    { id: randomUUID(), year: null, inspectionMonth: null, ...input },
    clock.now(),
  );
  insertVehicle(database, { ...vehicle, userId, createdAt: clock.now().toISOString() });
  return vehicle;
}

export function changeVehicle(context, vehicleKey, changes) {
  const vehicle = normalizeVehicle(
    { ...getOwnVehicle(context, vehicleKey), ...changes },
    context.clock.now(),
  );
  updateVehicle(context.database, vehicle);
  return vehicle;
}

export function removeVehicle(context, vehicleKey) {
  const { database } = context;
  runInTransaction(database, () => {
    const vehicle = getOwnVehicle(context, vehicleKey);
    requireVehicleWithoutOpenCase(context, vehicleKey);
    deleteVehicle(database, vehicle.id);
  });
}
