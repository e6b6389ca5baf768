import { InvalidFieldError } from '../errors.js';
import {
  findBreakdownCase,
  findCallingMember,
  findOpenBreakdownCaseOfMember,
} from '../repositories/breakdown.repository.js';
import { insertStaffAction, listStaffActions } from '../repositories/staffAction.repository.js';
import { formatPosition } from '../utils/geometry.js';
import { parseInstant } from '../utils/instant.js';
import {
  buildBreakdownCase,
  convertToMemberView,
  getVehicleSnapshot,
  parseBreakdownDetails,
  saveBreakdownCase,
} from './breakdownCase.service.js';
import { getCaseMember } from './caseMember.service.js';
import {
  requireCase,
  requireChangeableCase,
  requireForwardState,
  requireNoOpenCase,
  runCaseTransaction,
} from './caseRules.service.js';
import { getEffectiveStatus } from './membership.service.js';

const TARGET_TYPE = 'breakdown';
const ORDERED_STATES = ['submitted', 'accepted', 'dispatched', 'arrived', 'closed'];

export function convertToDispatcherView(context, breakdownCase) {
  const { id, userId, memberNumber, memberName, dispatcherName, corrections } = breakdownCase;
  return {
    ...convertToMemberView(breakdownCase),
    member: getCaseMember(context, { userId, memberNumber, displayName: memberName }),
    dispatcherName,
    corrections,
    staffActions: listStaffActions(context.database, { targetType: TARGET_TYPE, targetId: id }),
  };
}

export function getBreakdownCase({ database }, caseId) {
  return requireCase(findBreakdownCase(database, caseId), { caseId });
}

/** Saves `changes`, records `actions`, and makes `staff` the dispatcher of a case that has none. */
function saveStaffChanges(context, breakdownCase, { staff, changes, actions }) {
  const dispatcher = breakdownCase.dispatcherName === null && {
    dispatcherId: staff.id,
    dispatcherName: staff.displayName,
  };
  const savedCase = saveBreakdownCase(context, breakdownCase, { ...changes, ...dispatcher });
  const target = { targetType: TARGET_TYPE, targetId: savedCase.id, createdAt: savedCase.updatedAt };
  actions.forEach(action => insertStaffAction(context.database, { staff, ...target, ...action }));
  return savedCase;
}

function getCallingMember({ database, clock }, memberNumber) {
  const member = findCallingMember(database, memberNumber);
  if (!member) {
    throw new InvalidFieldError('memberNumber', 'unknown_member', `Member ${memberNumber} does not exist`);
  }
  const status = getEffectiveStatus(member, clock.now());
  if (status !== 'active') {
    const message = `Membership status is "${status}", expected "active"`;
    throw new InvalidFieldError('memberNumber', 'membership_required', message);
  }
  return { memberNumber, userId: member.userId, memberName: member.memberName };
}

function parseVehicle(context, { userId, body: { vehicleId, vehicle } }) {
  if (vehicleId) {
    return getVehicleSnapshot(context, { vehicleId, userId });
  }
  if (!vehicle) {
    throw new InvalidFieldError('vehicle', 'required', 'vehicle is required without vehicleId');
  }
  return { vehicleId: null, vehicle: { make: '', model: '', fuelType: null, year: null, ...vehicle } };
}

/** Returns `{ breakdownCase, isCreated }`. The case starts accepted, because a dispatcher has taken the call. */
export function openCaseForCaller(context, { staff, idempotencyKey = null, body }) {
  return runCaseTransaction(context, () => {
    const member = getCallingMember(context, body.memberNumber.trim());
    const openCase = findOpenBreakdownCaseOfMember(context.database, member);
    if (idempotencyKey !== null && openCase?.idempotencyKey === idempotencyKey) {
      return { breakdownCase: openCase, isCreated: false };
    }
    requireNoOpenCase(openCase);

    const newCase = buildBreakdownCase(context, {
      ...member,
      ...parseVehicle(context, { userId: member.userId, body }),
      ...parseBreakdownDetails(context, body),
      category: body.category,
      idempotencyKey,
    });
    const update = { staff, changes: { state: 'accepted' }, actions: [{ action: 'opened' }] };
    return { breakdownCase: saveStaffChanges(context, newCase, update), isCreated: true };
  });
}

export function updateDispatch(context, { staff, caseId, body }) {
  const { state, etaAt, patrolPosition, expectedVersion } = body;
  if (state === 'cancelled') {
    throw new InvalidFieldError('state', 'reason_required', 'state "cancelled" is set by POST .../cancel');
  }
  return runCaseTransaction(context, () => {
    const breakdownCase = getBreakdownCase(context, caseId);
    requireChangeableCase(breakdownCase, expectedVersion);

    const changes = {};
    const actions = [];
    // Only the case's own dispatcher may repeat its state: from a colleague that is a competing claim.
    const isRepeatedState = state === breakdownCase.state && staff.id === breakdownCase.dispatcherId;
    if (state !== undefined && !isRepeatedState) {
      requireForwardState(ORDERED_STATES, breakdownCase, state);
      changes.state = state;
      actions.push({ action: state });
    }
    if (etaAt !== undefined) {
      changes.etaAt = etaAt && parseInstant('etaAt', etaAt).toISOString();
      actions.push({ action: 'etaChanged', detail: changes.etaAt });
    }
    if (patrolPosition !== undefined) {
      changes.patrolPosition = patrolPosition;
      const detail = patrolPosition && formatPosition(patrolPosition);
      actions.push({ action: 'patrolMoved', detail });
    }
    return actions.length > 0
      ? saveStaffChanges(context, breakdownCase, { staff, changes, actions })
      : breakdownCase;
  });
}

export function cancelDispatch(context, { staff, caseId, body }) {
  const reason = body.reason.trim();
  return runCaseTransaction(context, () => {
    const breakdownCase = getBreakdownCase(context, caseId);
    requireChangeableCase(breakdownCase, body.expectedVersion);
    return saveStaffChanges(context, breakdownCase, {
      staff,
      changes: { state: 'cancelled', cancellation: { cancelledBy: 'staff', reason } },
      actions: [{ action: 'cancelled', detail: reason }],
    });
  });
}
