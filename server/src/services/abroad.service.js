import { randomUUID } from 'node:crypto';
import { iso1A2Code } from '@rapideditor/country-coder';
import { ForbiddenError, InvalidFieldError } from '../errors.js';
import {
  findAbroadCase,
  findAbroadCaseByKey,
  findAbroadCaseByReference,
  findOpenAbroadCase,
  insertAbroadMessage,
  upsertAbroadCase,
} from '../repositories/abroad.repository.js';
import { parseOptionalPosition } from '../utils/optionalPosition.js';
import { normalizePhoneNumber } from '../utils/phoneNumber.js';
import { createReferenceCode } from '../utils/referenceCode.js';
import {
  queueCaseEvent,
  requireCase,
  requireChangeableCase,
  requireNoOpenCase,
  runCaseTransaction,
} from './caseRules.service.js';
import { requireActiveMembership } from './membership.service.js';

const SYSTEM_TEXT_BY_CODE = {
  open: 'We have received your request.',
  corrected: 'Your answers were updated.',
  handled: 'We are handling your case.',
  closed: 'Your case is closed.',
};

export function createSystemMessage(code) {
  return { sender: 'system', code, text: SYSTEM_TEXT_BY_CODE[code] };
}

/** Stores the next version of the case with one more message, and announces it. Call it in `runCaseTransaction`. */
export function saveAbroadCase(context, abroadCase, messageFields) {
  const sentAt = context.clock.now().toISOString();
  const message = {
    id: randomUUID(),
    caseId: abroadCase.id,
    senderName: null,
    code: null,
    idempotencyKey: null,
    sentAt,
    ...messageFields,
  };
  const savedCase = {
    ...abroadCase,
    messages: [...abroadCase.messages, message],
    version: abroadCase.version + 1,
    updatedAt: sentAt,
    endedAt: abroadCase.state === 'closed' ? sentAt : null,
  };
  upsertAbroadCase(context.database, savedCase);
  insertAbroadMessage(context.database, { userId: savedCase.userId, message });
  queueCaseEvent(context, 'abroad', savedCase);
  return savedCase;
}

/** Returns `{ message, isCreated }`. A repeated `idempotencyKey` returns its message, even in a closed case. */
export function appendMessage(context, abroadCase, { text, idempotencyKey = null, ...senderFields }) {
  const existingMessage = abroadCase.messages.find(
    message =>
      idempotencyKey !== null &&
      message.idempotencyKey === idempotencyKey &&
      message.sender === senderFields.sender,
  );
  if (existingMessage) {
    return { message: existingMessage, isCreated: false };
  }
  requireChangeableCase(abroadCase);
  const savedCase = saveAbroadCase(context, abroadCase, {
    ...senderFields,
    text: text.trim(),
    idempotencyKey,
  });
  return { message: savedCase.messages.at(-1), isCreated: true };
}

function requireTravelCover(context, userId) {
  if (!requireActiveMembership(context, userId).hasTravelCover) {
    throw new ForbiddenError('travel_cover_required', 'hasTravelCover is false, expected true');
  }
}

function parseAnswers(body) {
  const { country, situation, hasInjuries, isDrivable } = body;
  if (country === 'AT') {
    throw new InvalidFieldError('country', 'inside_austria', 'country "AT" is served by POST /breakdown');
  }
  if (iso1A2Code(country, { level: 'territory' }) !== country) {
    throw new InvalidFieldError(
      'country',
      'unknown_country',
      `country "${country}" is not an ISO 3166-1 code`,
    );
  }
  const phone = normalizePhoneNumber(body.phone);
  return { country, situation, hasInjuries, isDrivable, phone, ...parseOptionalPosition(body) };
}

function correctAnswers(context, abroadCase, answers) {
  const hasChanges = Object.entries(answers).some(([name, value]) => abroadCase[name] !== value);
  return hasChanges && abroadCase.endedAt === null
    ? saveAbroadCase(context, { ...abroadCase, ...answers }, createSystemMessage('corrected'))
    : abroadCase;
}

/** Without `userId` it returns any user's case, as staff need it. */
export function getAbroadCase({ database }, { caseId, userId }) {
  return requireCase(findAbroadCase(database, caseId), { caseId, userId });
}

/** Returns `{ abroadCase, isCreated }`. A repeated `idempotencyKey` corrects its case and creates none. */
export function requestHelpAbroad(context, { userId, idempotencyKey = null, body }) {
  const { database, clock } = context;
  return runCaseTransaction(context, () => {
    const existingCase = findAbroadCaseByKey(database, { userId, idempotencyKey });
    if (existingCase) {
      return { abroadCase: correctAnswers(context, existingCase, parseAnswers(body)), isCreated: false };
    }

    requireTravelCover(context, userId);
    const answers = parseAnswers(body);
    requireNoOpenCase(findOpenAbroadCase(database, userId));
    const newCase = {
      id: randomUUID(),
      reference: createReferenceCode('A', code => findAbroadCaseByReference(database, code)),
      userId,
      idempotencyKey,
      ...answers,
      state: 'open',
      messages: [],
      version: 0,
      createdAt: clock.now().toISOString(),
    };
    return { abroadCase: saveAbroadCase(context, newCase, createSystemMessage('open')), isCreated: true };
  });
}

export function sendMemberMessage(context, { caseId, userId, text, idempotencyKey }) {
  return runCaseTransaction(context, () =>
    appendMessage(context, getAbroadCase(context, { caseId, userId }), {
      sender: 'user',
      text,
      idempotencyKey,
    }),
  );
}
