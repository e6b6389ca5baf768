import { MINUTE_MS } from '../config/constants';
import { getDistanceMeters } from './geometry';

const SAME_POSITION_METERS = 20;
const SAME_PARKING_SPACE_METERS = 50;
const MAX_ANSWER_AGE_MS = 24 * 60 * MINUTE_MS;
const REMINDER_LEAD_MS = 15 * MINUTE_MS;
const MIN_REMINDER_DELAY_MS = MINUTE_MS;

/** An answer holds at its own position, until its rule changes or the stay that it counts has run out. */
export function isAnswerValid(answer, { position, nowMs }) {
  const endTimesMs = [answer.nextChangeAt, answer.leaveBy].filter(Boolean).map(Date.parse);
  const expiryMs = Math.min(...endTimesMs, Date.parse(answer.dateTime) + MAX_ANSWER_AGE_MS);
  return nowMs < expiryMs && getDistanceMeters(answer.position, position) <= SAME_POSITION_METERS;
}

/** The times at which the driver must act, earliest first. `reason` is `leave`, or the status that begins. */
export function listDeadlines({ status, leaveBy, nextRestriction }) {
  if (status === 'residentsOnly' || status === 'unknown') {
    return [];
  }
  const deadlines = [
    nextRestriction && { reason: nextRestriction.status, deadlineMs: Date.parse(nextRestriction.startsAt) },
    leaveBy && { reason: 'leave', deadlineMs: Date.parse(leaveBy) },
  ];
  return deadlines.filter(Boolean).sort((first, second) => first.deadlineMs - second.deadlineMs);
}

/**
 * `{ reason, deadlineMs, remindAtMs, position }` for the first deadline that leaves time for a reminder, or null.
 * A short stay is reminded at half time.
 */
export function planReminder(answer, nowMs) {
  const reminders = listDeadlines(answer).map(deadline => {
    const leadMs = Math.min(REMINDER_LEAD_MS, (deadline.deadlineMs - nowMs) / 2);
    return { ...deadline, remindAtMs: Math.round(deadline.deadlineMs - leadMs), position: answer.position };
  });
  return reminders.find(({ remindAtMs }) => remindAtMs - nowMs >= MIN_REMINDER_DELAY_MS) ?? null;
}

/** True if `reminder`, which may be null, was set at the position of `answer`. */
export function isReminderFor(reminder, answer) {
  return (
    reminder !== null && getDistanceMeters(reminder.position, answer.position) <= SAME_PARKING_SPACE_METERS
  );
}
