import { EventEmitter } from 'node:events';
import dayjs from 'dayjs';
import { findCredentials } from '../../src/repositories/user.repository.js';
import { ACCOUNT_TEMPLATES, getTestEmail } from './accounts.js';

/** A context for the services whose clock stands `minuteCount` minutes before that of `context`. */
export function createPastContext(context, minuteCount) {
  const instant = dayjs(context.clock.now()).subtract(minuteCount, 'minute').toDate();
  return { ...context, clock: { now: () => instant }, events: new EventEmitter() };
}

/** The `{ id, displayName }` of the test login of `role`. */
export function getTestUser({ database }, role) {
  const { userId } = findCredentials(database, getTestEmail(role));
  return { id: userId, displayName: ACCOUNT_TEMPLATES[role].displayName };
}
