import { runInTransaction } from '../config/database.js';
import { ConflictError, NotFoundError } from '../errors.js';

const pendingEvents = new WeakMap();

/** Runs `operation` in a write transaction and emits the events that it queued once it has committed. */
export function runCaseTransaction(context, operation) {
  const events = [];
  pendingEvents.set(context, events);
  const result = runInTransaction(context.database, operation);
  events.forEach(event => context.events.emit('caseChanged', event));
  return result;
}

/** Call it inside `runCaseTransaction`. `assistanceCase` is the case as its member may see it. */
export function queueCaseEvent(context, caseType, assistanceCase) {
  const { userId, id: caseId } = assistanceCase;
  pendingEvents.get(context).push({ userId, caseType, caseId, assistanceCase });
}

/** Returns `assistanceCase` if it exists and, where `userId` is given, belongs to that user. */
export function requireCase(assistanceCase, { caseId, userId }) {
  if (!assistanceCase || (userId !== undefined && assistanceCase.userId !== userId)) {
    throw new NotFoundError(`Case ${caseId} does not exist`);
  }
  return assistanceCase;
}

export function requireNoOpenCase(openCase) {
  if (openCase) {
    throw new ConflictError('case_already_open', `Case ${openCase.id} is still in state "${openCase.state}"`);
  }
}

/** Throws when the case has ended, or has changed since the sender read `expectedVersion`. */
export function requireChangeableCase({ id, state, version, endedAt }, expectedVersion) {
  if (endedAt !== null) {
    throw new ConflictError('case_ended', `Case ${id} has ended in state "${state}"`);
  }
  if (expectedVersion !== undefined && expectedVersion !== version) {
    throw new ConflictError('case_changed', `Case ${id} has version ${version}, expected ${expectedVersion}`);
  }
}

export function requireForwardState(orderedStates, assistanceCase, state) {
  if (orderedStates.indexOf(state) <= orderedStates.indexOf(assistanceCase.state)) {
    throw new ConflictError(
      'state_not_forward',
      `Case ${assistanceCase.id} cannot move from state "${assistanceCase.state}" to "${state}"`,
    );
  }
}
