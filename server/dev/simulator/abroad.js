import { listOpenAbroadCases } from '../../src/repositories/abroad.repository.js';
import {
  changeAbroadState,
  convertToAgentView,
  sendAgentMessage,
} from '../../src/services/abroadInbox.service.js';
import { getSecondsSince, isLeftToSimulator, SIMULATED_STAFF } from './simulatedStaff.js';

const REPLY_DELAY_SECONDS = 6;
const CLOSE_DELAY_SECONDS = 180;
const REPLY_TEXTS = [
  'Grüß Gott, hier ist Sabine von der Wegwart-Reisehilfe. Sind Sie an einem sicheren Ort?',
  'Danke. Ich habe unseren Partner vor Ort verständigt, er ruft Sie in den nächsten Minuten an.',
  'Das habe ich notiert und weitergegeben. Bitte lassen Sie Ihr Telefon eingeschaltet.',
];

function advanceCase(context, { id: caseId, state, messages, updatedAt, isAwaitingReply }) {
  const staff = SIMULATED_STAFF;
  const idleSeconds = getSecondsSince(context, updatedAt);
  const replyCount = messages.filter(message => message.sender === 'agent').length;
  if (isAwaitingReply && idleSeconds >= REPLY_DELAY_SECONDS) {
    sendAgentMessage(context, { staff, caseId, text: REPLY_TEXTS[replyCount] ?? REPLY_TEXTS.at(-1) });
  } else if (state === 'open' && (replyCount >= 2 || idleSeconds >= CLOSE_DELAY_SECONDS)) {
    changeAbroadState(context, { staff, caseId, state: 'handled' });
  } else if (idleSeconds >= CLOSE_DELAY_SECONDS) {
    changeAbroadState(context, { staff, caseId, state: 'closed' });
  }
}

export function answerAbroadCases(context) {
  listOpenAbroadCases(context.database)
    .map(abroadCase => convertToAgentView(context, abroadCase))
    .filter(isLeftToSimulator)
    .forEach(abroadCase => advanceCase(context, abroadCase));
}

export const ABROAD_JOBS = [{ intervalMs: 2000, run: answerAbroadCases }];
