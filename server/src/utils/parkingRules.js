import { LRUCache } from 'lru-cache';
import { MINUTE_MS } from './duration.js';
import { getOpeningState } from './openingHours.js';

const LOOKAHEAD_MS = 7 * 24 * 60 * MINUTE_MS;
const STATUSES_BY_STRICTNESS = ['free', 'unknown', 'disc', 'fee', 'residentsOnly'];
const INACTIVE_STATE = { isOpen: false, nextChangeAt: null };

// Thousands of zones share a few dozen combinations of rules.
const timelineCache = new LRUCache({ max: 2000 });

/**
 * When each restriction of a zone applies, in OpenStreetMap syntax or null. A maximum stay without hours of its own
 * applies during the paid hours; a residents' bay without hours applies always.
 */
export function getZoneHours({ paidHours, timeLimitHours, maxMinutes, residentsOnly }) {
  if (residentsOnly) {
    return { paid: null, timeLimit: null, residents: timeLimitHours ?? paidHours ?? '24/7' };
  }
  return { paid: paidHours, timeLimit: timeLimitHours ?? (maxMinutes ? paidHours : null), residents: null };
}

function getStatus({ paid, timeLimit, residents }, hasHours) {
  if (residents.isOpen) {
    return 'residentsOnly';
  }
  if (paid.isOpen) {
    return 'fee';
  }
  if (!hasHours || [paid, timeLimit, residents].some(state => state.isOpen === null)) {
    return 'unknown';
  }
  return timeLimit.isOpen ? 'disc' : 'free';
}

function evaluateZone(zone, instant) {
  const hours = getZoneHours(zone);
  const evaluateHours = hoursText => (hoursText ? getOpeningState(hoursText, instant) : INACTIVE_STATE);
  const states = {
    paid: evaluateHours(hours.paid),
    timeLimit: evaluateHours(hours.timeLimit),
    residents: evaluateHours(hours.residents),
  };
  const changeTimesMs = Object.values(states)
    .filter(state => state.nextChangeAt)
    .map(state => Date.parse(state.nextChangeAt));
  return {
    status: getStatus(states, Object.values(hours).some(Boolean)),
    isTimeLimited: states.timeLimit.isOpen === true,
    untilMs: Math.min(...changeTimesMs),
  };
}

/** The smallest zone that restricts parking at `fromMs` decides; if none does, the largest one. */
function evaluatePeriod(zones, fromMs) {
  const rules = zones.map(zone => evaluateZone(zone, new Date(fromMs)));
  const restrictingIndex = rules.findIndex(rule => rule.status !== 'free');
  const zoneIndex = restrictingIndex === -1 ? zones.length - 1 : restrictingIndex;
  const { status, isTimeLimited } = rules[zoneIndex];
  return {
    zoneIndex,
    status,
    isTimeLimited,
    maxMinutes: isTimeLimited ? zones[zoneIndex].maxMinutes : null,
    fromMs,
    untilMs: Math.min(...rules.map(rule => rule.untilMs)),
  };
}

/** The successive periods of unchanged rule for a week. The last one may end at Infinity. */
function buildTimeline(zones, startMs) {
  const periods = [evaluatePeriod(zones, startMs)];
  while (periods.at(-1).untilMs < startMs + LOOKAHEAD_MS) {
    const lastPeriod = periods.at(-1);
    const period = evaluatePeriod(zones, lastPeriod.untilMs);
    if (['zoneIndex', 'status', 'isTimeLimited'].every(key => period[key] === lastPeriod[key])) {
      lastPeriod.untilMs = period.untilMs;
    } else {
      periods.push(period);
    }
  }
  return periods;
}

function getTimeline(zones, timeMs) {
  const cacheKey = zones
    .map(zone => `${zone.paidHours}|${zone.timeLimitHours}|${zone.maxMinutes}|${zone.residentsOnly}`)
    .join('\n');
  const cachedPeriod = timelineCache.get(cacheKey)?.[0];
  const isCurrent =
    cachedPeriod &&
    timeMs >= cachedPeriod.fromMs &&
    timeMs < Math.min(cachedPeriod.untilMs, cachedPeriod.fromMs + 60 * MINUTE_MS);
  if (!isCurrent) {
    timelineCache.set(cacheKey, buildTimeline(zones, timeMs));
  }
  return timelineCache.get(cacheKey);
}

/** The stay counts from the arrival or from the start of the time limit, and starts again after a pause in it. */
function findLeaveByMs(periods, arrivalMs) {
  let stayStartMs = null;
  for (const { status, maxMinutes, fromMs, untilMs } of periods) {
    const periodStartMs = Math.max(fromMs, arrivalMs);
    if (status === 'residentsOnly') {
      return periodStartMs;
    }
    stayStartMs = maxMinutes === null ? null : (stayStartMs ?? periodStartMs);
    if (stayStartMs !== null && stayStartMs + maxMinutes * MINUTE_MS < untilMs) {
      return Math.max(stayStartMs + maxMinutes * MINUTE_MS, periodStartMs);
    }
  }
  return Infinity;
}

function getStrictness({ status }) {
  return STATUSES_BY_STRICTNESS.indexOf(status);
}

/**
 * The rule for a car that arrives at `instant` inside all of `zones`, which are ordered smallest first.
 * Times are in milliseconds, and Infinity where nothing happens within a week.
 */
export function evaluateParkingRule(zones, instant) {
  const periods = getTimeline(zones, instant.getTime());
  const [{ zoneIndex, status, isTimeLimited, maxMinutes, untilMs }] = periods;
  const stricterPeriod = periods.find(
    (period, index) => index > 0 && getStrictness(period) > getStrictness(periods[index - 1]),
  );
  return {
    zone: zones[zoneIndex],
    status,
    isTimeLimited,
    maxMinutes,
    nextChangeMs: untilMs,
    statusUntilMs: periods.find(period => period.status !== status)?.fromMs ?? Infinity,
    leaveByMs: findLeaveByMs(periods, instant.getTime()),
    nextRestriction: stricterPeriod
      ? { status: stricterPeriod.status, startMs: stricterPeriod.fromMs }
      : null,
  };
}

function compareTimes(firstMs, secondMs) {
  return firstMs === secondMs ? 0 : firstMs - secondMs;
}

/** Sorts the stricter rule first. 0 means that both give the driver the same answer. */
export function compareStrictness(first, second) {
  return (
    getStrictness(second) - getStrictness(first) ||
    compareTimes(first.leaveByMs, second.leaveByMs) ||
    compareTimes(first.nextRestriction?.startMs ?? Infinity, second.nextRestriction?.startMs ?? Infinity)
  );
}
