import { insertStaffAction, listStaffActions } from '../repositories/staffAction.repository.js';
import { listVehicles } from '../repositories/vehicle.repository.js';
import { appendMessage, createSystemMessage, getAbroadCase, saveAbroadCase } from './abroad.service.js';
import { getCaseMember } from './caseMember.service.js';
import { requireChangeableCase, requireForwardState, runCaseTransaction } from './caseRules.service.js';
import { getProfile } from './profile.service.js';

const TARGET_TYPE = 'abroad';
const ORDERED_STATES = ['open', 'handled', 'closed'];

function recordAction({ database, clock }, { staff, caseId, action }) {
  const createdAt = clock.now().toISOString();
  insertStaffAction(database, { staff, targetType: TARGET_TYPE, targetId: caseId, action, createdAt });
}

export function convertToAgentView(context, abroadCase) {
  const { id, userId, messages, endedAt } = abroadCase;
  const { memberNumber, displayName } = getProfile(context, userId);
  const lastSender = messages.findLast(message => message.sender !== 'system')?.sender;
  return {
    ...abroadCase,
    member: getCaseMember(context, { userId, memberNumber, displayName }),
    vehicles: listVehicles(context.database, userId),
    isAwaitingReply: endedAt === null && lastSender !== 'agent',
    staffActions: listStaffActions(context.database, { targetType: TARGET_TYPE, targetId: id }),
  };
}

export function sendAgentMessage(context, { staff, caseId, text, idempotencyKey }) {
  return runCaseTransaction(context, () => {
    const messageFields = { sender: 'agent', senderName: staff.displayName, text, idempotencyKey };
    const result = appendMessage(context, getAbroadCase(context, { caseId }), messageFields);
    if (result.isCreated) {
      recordAction(context, { staff, caseId, action: 'replied' });
    }
    return result;
  });
}

export function changeAbroadState(context, { staff, caseId, state, expectedVersion }) {
  return runCaseTransaction(context, () => {
    const abroadCase = getAbroadCase(context, { caseId });
    requireChangeableCase(abroadCase, expectedVersion);
    requireForwardState(ORDERED_STATES, abroadCase, state);
    recordAction(context, { staff, caseId, action: state });
    return saveAbroadCase(context, { ...abroadCase, state }, createSystemMessage(state));
  });
}
