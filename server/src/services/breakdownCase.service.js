import { randomUUID } from 'node:crypto';
import { InvalidFieldError } from '../errors.js';
import { findBreakdownCaseByReference, upsertBreakdownCase } from '../repositories/breakdown.repository.js';
import { findVehicle } from '../repositories/vehicle.repository.js';
import { parseOptionalPosition } from '../utils/optionalPosition.js';
import { normalizePhoneNumber } from '../utils/phoneNumber.js';
import { createReferenceCode } from '../utils/referenceCode.js';
import { queueCaseEvent } from './caseRules.service.js';
import { describePosition } from './geocode.service.js';

const ENDED_STATES = ['closed', 'cancelled'];
const INTERNAL_FIELDS = ['memberNumber', 'memberName', 'corrections', 'dispatcherId', 'dispatcherName'];

export function convertToMemberView(breakdownCase) {
  return Object.fromEntries(
    Object.entries(breakdownCase).filter(([name]) => !INTERNAL_FIELDS.includes(name)),
  );
}

/** The address index is a rebuildable file, and a damaged one must not keep a member from getting help. */
function findAddress(context, position) {
  try {
    return describePosition(context, position)?.label ?? null;
  } catch (error) {
    context.logger.error({ stack: error.stack }, 'reverse geocoding failed');
    return null;
  }
}

/** Returns the normalised position, description, phone and note of a request body. */
export function parseBreakdownDetails(context, body) {
  const { lat, lng } = parseOptionalPosition(body);
  const locationDescription = body.locationDescription?.trim() || null;
  if (lat === null && locationDescription === null) {
    throw new InvalidFieldError(
      'locationDescription',
      'location_required',
      'locationDescription is required without lat and lng',
    );
  }
  return {
    lat,
    lng,
    accuracyMeters: lat === null ? null : (body.accuracyMeters ?? null),
    address: lat === null ? null : findAddress(context, { lat, lng }),
    locationDescription,
    phone: normalizePhoneNumber(body.phone),
    note: body.note?.trim() ?? '',
  };
}

export function getVehicleSnapshot({ database }, { vehicleId, userId }) {
  const vehicle = findVehicle(database, { vehicleId, userId });
  if (!vehicle) {
    throw new InvalidFieldError('vehicleId', 'unknown_vehicle', `The member has no vehicle ${vehicleId}`);
  }
  const { plate, make, model, fuelType, year } = vehicle;
  return { vehicleId, vehicle: { plate, make, model, fuelType, year } };
}

/** Returns a submitted case that `saveBreakdownCase` has yet to store. */
export function buildBreakdownCase({ database, clock }, fields) {
  const createdAt = clock.now().toISOString();
  return {
    id: randomUUID(),
    reference: createReferenceCode('P', code => findBreakdownCaseByReference(database, code)),
    state: 'submitted',
    etaAt: null,
    patrolPosition: null,
    timeline: [{ state: 'submitted', reachedAt: createdAt }],
    corrections: [],
    cancellation: null,
    dispatcherId: null,
    dispatcherName: null,
    version: 0,
    createdAt,
    endedAt: null,
    ...fields,
  };
}

/** Stores the next version of the case and announces it. Call it inside `runCaseTransaction`. */
export function saveBreakdownCase(context, breakdownCase, changes = {}) {
  const updatedAt = context.clock.now().toISOString();
  const savedCase = { ...breakdownCase, ...changes, version: breakdownCase.version + 1, updatedAt };
  if (savedCase.state !== breakdownCase.state) {
    savedCase.timeline = [...breakdownCase.timeline, { state: savedCase.state, reachedAt: updatedAt }];
  }
  if (ENDED_STATES.includes(savedCase.state)) {
    savedCase.endedAt = updatedAt;
    savedCase.patrolPosition = null;
  }
  upsertBreakdownCase(context.database, savedCase);
  queueCaseEvent(context, 'breakdown', convertToMemberView(savedCase));
  return savedCase;
}
