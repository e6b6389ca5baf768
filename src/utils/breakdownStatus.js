import { MINUTE_MS } from '../config/constants';

const ACCEPTANCE_TIMEOUT_MS = 3 * MINUTE_MS;
const STATES_BEFORE_ARRIVAL = ['submitted', 'accepted', 'dispatched'];

export const PROGRESS_STATES = [...STATES_BEFORE_ARRIVAL, 'arrived'];

/** Until the patrol arrives, the member can correct and cancel the case. */
export const isAwaitingPatrol = ({ state }) => STATES_BEFORE_ARRIVAL.includes(state);

/** Returns `unaccepted`, `overdue`, or null while the case is on time. */
export function findDelayType(breakdownCase, nowMs) {
  const { state, createdAt, etaAt } = breakdownCase;
  if (state === 'submitted' && nowMs - Date.parse(createdAt) >= ACCEPTANCE_TIMEOUT_MS) {
    return 'unaccepted';
  }
  const isOverdue = isAwaitingPatrol(breakdownCase) && etaAt !== null && Date.parse(etaAt) < nowMs;
  return isOverdue ? 'overdue' : null;
}

export function getCasePosition({ lat, lng }) {
  return lat === null ? null : { lat, lng };
}
