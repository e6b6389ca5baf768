import { listOpenBreakdownCases } from '../../src/repositories/breakdown.repository.js';
import { saveBreakdownCase } from '../../src/services/breakdownCase.service.js';
import { runCaseTransaction } from '../../src/services/caseRules.service.js';
import { convertToDispatcherView, updateDispatch } from '../../src/services/dispatch.service.js';
import { getSecondsSince, isLeftToSimulator, SIMULATED_STAFF } from './simulatedStaff.js';

const SECONDS_IN_STATE = { submitted: 12, accepted: 10, dispatched: 240, arrived: 60 };
const NEXT_STATE = {
  submitted: 'accepted',
  accepted: 'dispatched',
  dispatched: 'arrived',
  arrived: 'closed',
};
const PATROL_START_OFFSET = { lat: 0.009, lng: -0.011 };

/** `progress` runs from 0 at the patrol's start to 1 at the member. */
function getPatrolPosition({ lat, lng }, progress) {
  if (lat === null) {
    return null;
  }
  return {
    lat: lat + PATROL_START_OFFSET.lat * (1 - progress),
    lng: lng + PATROL_START_OFFSET.lng * (1 - progress),
  };
}

function getNextUpdate({ clock }, breakdownCase) {
  const state = NEXT_STATE[breakdownCase.state];
  if (state === 'dispatched') {
    const etaAt = new Date(clock.now().getTime() + SECONDS_IN_STATE.dispatched * 1000).toISOString();
    return { state, etaAt, patrolPosition: getPatrolPosition(breakdownCase, 0) };
  }
  return { state };
}

function advanceCase(context, breakdownCase) {
  const elapsedSeconds = getSecondsSince(context, breakdownCase.timeline.at(-1).reachedAt);
  const progress = elapsedSeconds / SECONDS_IN_STATE[breakdownCase.state];
  if (progress >= 1) {
    const body = getNextUpdate(context, breakdownCase);
    updateDispatch(context, { staff: SIMULATED_STAFF, caseId: breakdownCase.id, body });
  } else if (breakdownCase.patrolPosition && breakdownCase.state === 'dispatched') {
    const patrolPosition = getPatrolPosition(breakdownCase, progress);
    runCaseTransaction(context, () => saveBreakdownCase(context, breakdownCase, { patrolPosition }));
  }
}

export function advanceBreakdownCases(context) {
  listOpenBreakdownCases(context.database)
    .filter(breakdownCase => isLeftToSimulator(convertToDispatcherView(context, breakdownCase)))
    .forEach(breakdownCase => advanceCase(context, breakdownCase));
}

export const BREAKDOWN_JOBS = [{ intervalMs: 4000, run: advanceBreakdownCases }];
