import { isIn } from '@rapideditor/country-coder';
import { ConflictError, InvalidFieldError } from '../errors.js';
import {
  findBreakdownCase,
  findBreakdownCaseByKey,
  findOpenBreakdownCaseOfMember,
} from '../repositories/breakdown.repository.js';
import { formatPosition } from '../utils/geometry.js';
import { parseOptionalPosition } from '../utils/optionalPosition.js';
import {
  buildBreakdownCase,
  getVehicleSnapshot,
  parseBreakdownDetails,
  saveBreakdownCase,
} from './breakdownCase.service.js';
import { requireCase, requireNoOpenCase, runCaseTransaction } from './caseRules.service.js';
import { requireActiveMembership } from './membership.service.js';

const STATES_BEFORE_ARRIVAL = ['submitted', 'accepted', 'dispatched'];
const MAX_CORRECTION_COUNT = 50;

function requirePositionInAustria(body) {
  const { lat, lng } = parseOptionalPosition(body);
  if (lat !== null && !isIn([lng, lat], 'AT')) {
    throw new InvalidFieldError('lat', 'outside_austria', 'lat and lng must lie in Austria');
  }
}

function requireStateBeforeArrival({ id, state }, errorCode) {
  if (!STATES_BEFORE_ARRIVAL.includes(state)) {
    throw new ConflictError(errorCode, `Case ${id} has state "${state}", expected one before "arrived"`);
  }
}

function formatCorrectableFields({ lat, lng, locationDescription, phone, note, category, vehicle }) {
  return {
    position: lat === null ? null : formatPosition({ lat, lng }),
    locationDescription,
    phone,
    note,
    category,
    vehicle: `${vehicle.make} ${vehicle.model}, ${vehicle.plate}`,
  };
}

/** Saves `changes` and records each changed field for the dispatcher. Without a change it saves nothing. */
function applyCorrection(context, breakdownCase, changes) {
  const createdAt = context.clock.now().toISOString();
  const previousValues = formatCorrectableFields(breakdownCase);
  const newCorrections = Object.entries(formatCorrectableFields({ ...breakdownCase, ...changes }))
    .filter(([field, value]) => value !== previousValues[field])
    .map(([field, value]) => ({ field, previousValue: previousValues[field], value, createdAt }));
  if (newCorrections.length === 0) {
    return breakdownCase;
  }
  const corrections = [...breakdownCase.corrections, ...newCorrections].slice(-MAX_CORRECTION_COUNT);
  return saveBreakdownCase(context, breakdownCase, { ...changes, corrections });
}

function parseRequest(context, { userId, body }) {
  requirePositionInAustria(body);
  return {
    category: body.category,
    ...getVehicleSnapshot(context, { vehicleId: body.vehicleId, userId }),
    ...parseBreakdownDetails(context, body),
  };
}

export function getOwnBreakdownCase({ database }, { caseId, userId }) {
  return requireCase(findBreakdownCase(database, caseId), { caseId, userId });
}

/** Returns `{ breakdownCase, isCreated }`. A repeated `idempotencyKey` corrects its case and creates none. */
export function requestBreakdownHelp(context, { user, idempotencyKey = null, body }) {
  const userId = user.id;
  return runCaseTransaction(context, () => {
    const existingCase = findBreakdownCaseByKey(context.database, { userId, idempotencyKey });
    if (existingCase) {
      const breakdownCase = STATES_BEFORE_ARRIVAL.includes(existingCase.state)
        ? applyCorrection(context, existingCase, parseRequest(context, { userId, body }))
        : existingCase;
      return { breakdownCase, isCreated: false };
    }

    const { memberNumber } = requireActiveMembership(context, userId);
    const fields = parseRequest(context, { userId, body });
    requireNoOpenCase(findOpenBreakdownCaseOfMember(context.database, { memberNumber, userId }));
    const member = { userId, memberNumber, memberName: user.displayName };
    const newCase = buildBreakdownCase(context, { ...member, ...fields, idempotencyKey });
    return { breakdownCase: saveBreakdownCase(context, newCase), isCreated: true };
  });
}

export function correctBreakdownCase(context, { caseId, userId, body }) {
  return runCaseTransaction(context, () => {
    const breakdownCase = getOwnBreakdownCase(context, { caseId, userId });
    requireStateBeforeArrival(breakdownCase, 'case_not_correctable');
    requirePositionInAustria(body);
    const accuracyMeters = 'lat' in body ? null : breakdownCase.accuracyMeters;
    const details = parseBreakdownDetails(context, { ...breakdownCase, accuracyMeters, ...body });
    return applyCorrection(context, breakdownCase, details);
  });
}

/** Cancelling a cancelled case succeeds, so that a retry after a lost response does. */
export function cancelBreakdownCase(context, { caseId, userId }) {
  return runCaseTransaction(context, () => {
    const breakdownCase = getOwnBreakdownCase(context, { caseId, userId });
    if (breakdownCase.state === 'cancelled') {
      return breakdownCase;
    }
    requireStateBeforeArrival(breakdownCase, 'case_not_cancellable');
    const cancellation = { cancelledBy: 'member', reason: null };
    return saveBreakdownCase(context, breakdownCase, { state: 'cancelled', cancellation });
  });
}
