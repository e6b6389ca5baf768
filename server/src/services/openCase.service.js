import { ConflictError } from '../errors.js';
import { findOpenAbroadCase } from '../repositories/abroad.repository.js';
import { findOpenBreakdownCase } from '../repositories/breakdown.repository.js';

export function requireVehicleWithoutOpenCase({ database }, { userId, vehicleId }) {
  const openCase = findOpenBreakdownCase(database, userId);
  if (openCase?.vehicleId === vehicleId) {
    throw new ConflictError(
      'vehicle_in_open_case',
      `Vehicle ${vehicleId} belongs to open case ${openCase.id}`,
    );
  }
}

export function requireUserWithoutOpenCase({ database }, userId) {
  const openCase = findOpenBreakdownCase(database, userId) ?? findOpenAbroadCase(database, userId);
  if (openCase) {
    throw new ConflictError('account_has_open_case', `User ${userId} has open case ${openCase.id}`);
  }
}
