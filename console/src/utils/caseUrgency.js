import { isOpenCase } from '../../../src/utils/assistanceCase';

export const isNewBreakdownCase = ({ state }) => state === 'submitted';

export const isNewAbroadCase = ({ state, staffActions }) => state === 'open' && staffActions.length === 0;

export const needsReply = abroadCase => isOpenCase(abroadCase) && abroadCase.isAwaitingReply;

export function isPatrolOverdue({ state, etaAt }, nowMs) {
  return state === 'dispatched' && etaAt !== null && Date.parse(etaAt) < nowMs;
}
