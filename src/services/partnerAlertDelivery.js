import { DAY_MS, MINUTE_MS } from '../config/constants';

/*
 * Turns geofence entries into notifications. This runs with the app closed, so it uses nothing but `platform`:
 * no React tree, store, translation, token or network. `armPartnerAlerts` stores everything it needs beforehand.
 */

export const ALERT_RADIUS_METERS = 300;
export const MAX_ENABLED_ALERT_COUNT = 20;

const MIN_ALERT_INTERVAL_MS = DAY_MS;
// After this time the user has probably left again.
const MAX_EVENT_AGE_MS = 15 * MINUTE_MS;

// Two keys, so that arming and delivery never write the same value.
const ARMED_ALERTS_KEY = 'partnerAlerts.armed';
const FIRED_TIMES_KEY = 'partnerAlerts.firedTimes';

async function readJson(storage, key, defaultValue) {
  const text = await storage.getItem(key);
  return text === null ? defaultValue : JSON.parse(text);
}

/** Branch ID to the time of its last notification on this phone, in milliseconds. */
export function readFiredTimes({ storage }) {
  return readJson(storage, FIRED_TIMES_KEY, {});
}

/**
 * Replaces the monitored regions. Each alert is `{ branchId, lat, lng, lastFiredAtMs, notification }`, where
 * `lastFiredAtMs` is the account's value or null. Rejects if the system refuses the regions.
 */
export async function armPartnerAlerts({ storage, geofences }, alerts) {
  await storage.setItem(ARMED_ALERTS_KEY, JSON.stringify(alerts));
  await geofences.setRegions(
    alerts.map(({ branchId, lat, lng }) => ({ id: branchId, lat, lng, radiusMeters: ALERT_RADIUS_METERS })),
  );
}

/** Stops monitoring and forgets where the user has been. */
export async function clearPartnerAlerts({ storage, geofences }) {
  await storage.removeItem(ARMED_ALERTS_KEY);
  await storage.removeItem(FIRED_TIMES_KEY);
  await geofences.setRegions([]);
}

function isAlertDue(event, lastFiredTimes) {
  const isRecentEvent = Date.now() - event.timestampMs <= MAX_EVENT_AGE_MS;
  const hasFiredRecently = lastFiredTimes.some(
    firedAtMs =>
      typeof firedAtMs === 'number' && Math.abs(event.timestampMs - firedAtMs) < MIN_ALERT_INTERVAL_MS,
  );
  return isRecentEvent && !hasFiredRecently;
}

async function deliverPendingEvents(platform) {
  const { storage, geofences, notifications } = platform;
  for (const event of await geofences.getPendingEvents()) {
    const armedAlerts = await readJson(storage, ARMED_ALERTS_KEY, []);
    const firedTimes = await readFiredTimes(platform);
    const alert = armedAlerts.find(({ branchId }) => branchId === event.regionId);
    if (alert && isAlertDue(event, [firedTimes[alert.branchId], alert.lastFiredAtMs])) {
      // If the process ends between these steps, the event is handled again and replaces its own notification.
      await notifications.show(alert.notification);
      await storage.setItem(
        FIRED_TIMES_KEY,
        JSON.stringify({ ...firedTimes, [alert.branchId]: event.timestampMs }),
      );
    }
    await geofences.acknowledgeEvents([event.eventId]);
  }
}

/** Delivers queued and future entries, one run at a time. Call it from the entry file. Returns a function that stops it. */
export function startPartnerAlertDelivery(platform) {
  let lastRun = Promise.resolve();

  function enqueueRun() {
    const runDelivery = () => deliverPendingEvents(platform);
    // A failed run leaves its event queued and must not block the next one.
    lastRun = lastRun.then(runDelivery, runDelivery);
    return lastRun;
  }

  enqueueRun();
  return platform.geofences.subscribe(enqueueRun);
}
