import Geolocation from '@react-native-community/geolocation';
import { MINUTE_MS } from '../config/constants';
import { PlatformError } from './platformError';

const FIX_TIMEOUT_MS = 15_000;
// Outside towns the first fix often comes from a cell tower, a few seconds before the one from GPS.
const MAX_ACCURATE_FIX_METERS = 100;
const REFINEMENT_TIMEOUT_MS = 4000;
// With the approximate permission, both systems renew the position only a few times an hour.
const APPROXIMATE_FIX_AGE_MS = 20 * MINUTE_MS;
const UPDATE_INTERVAL_MS = 1000;
const PERMISSION_DENIED_CODE = 1;

const observers = new Set();
let watchId = null;

/**
 * Shares one watch between all `{ onFix, onError }` observers. The library numbers a watch by the count of open
 * ones, so overlapping watches get the same ID. Its getCurrentPosition is unsafe too: with Play services it ignores
 * its timeout, and overlapping calls overwrite each other's callback.
 */
function observeFixes(observer, maximumAgeMs) {
  observers.add(observer);
  watchId ??= Geolocation.watchPosition(
    fix => observers.forEach(({ onFix }) => onFix(fix)),
    error => observers.forEach(({ onError }) => onError(error)),
    { enableHighAccuracy: true, distanceFilter: 0, interval: UPDATE_INTERVAL_MS, maximumAge: maximumAgeMs },
  );
  return () => {
    observers.delete(observer);
    if (observers.size === 0) {
      Geolocation.clearWatch(watchId);
      watchId = null;
    }
  };
}

function convertToPosition({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy,
    timestampMs: timestamp,
  };
}

/** Resolves to the first fix within both limits, or to the latest inaccurate one after REFINEMENT_TIMEOUT_MS. */
function waitForFix({ maximumAgeMs, maxAccuracyMeters }) {
  const oldestTimestampMs = Date.now() - maximumAgeMs;
  let previousTimestampMs = null;
  let position = null;
  let failureCode = 'timeout';

  return new Promise((resolve, reject) => {
    function settleRequest() {
      clearTimeout(timeoutId);
      stopObserving();
      if (position) {
        resolve(position);
      } else {
        reject(new PlatformError(failureCode, `The position request failed with code "${failureCode}"`));
      }
    }

    function onFix(fix) {
      // A watch may begin with a cached fix. A later one is live, even if the device's clock runs ahead of GPS time.
      const isLive = previousTimestampMs !== null && fix.timestamp > previousTimestampMs;
      previousTimestampMs = fix.timestamp;
      if (!isLive && fix.timestamp < oldestTimestampMs) {
        return;
      }
      if (position === null) {
        clearTimeout(timeoutId);
        timeoutId = setTimeout(settleRequest, REFINEMENT_TIMEOUT_MS);
      }
      position = convertToPosition(fix);
      if (position.accuracyMeters <= maxAccuracyMeters) {
        settleRequest();
      }
    }

    function onError({ code }) {
      // Both systems also report "unavailable" while they are still searching, so the watch continues.
      failureCode = code === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable';
      if (failureCode === 'denied') {
        settleRequest();
      }
    }

    let timeoutId = setTimeout(settleRequest, FIX_TIMEOUT_MS);
    const stopObserving = observeFixes({ onFix, onError }, maximumAgeMs);
  });
}

export function createLocation({ checkPermission, hasPreciseLocation }) {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'playServices',
  });

  return {
    async getCurrentPosition({ maximumAgeMs = 0 } = {}) {
      // Without the permission iOS never answers and Android throws natively.
      if ((await checkPermission('location')) !== 'granted') {
        throw new PlatformError('denied', 'The location permission is not granted');
      }
      return (await hasPreciseLocation())
        ? waitForFix({ maximumAgeMs, maxAccuracyMeters: MAX_ACCURATE_FIX_METERS })
        : waitForFix({ maximumAgeMs: APPROXIMATE_FIX_AGE_MS, maxAccuracyMeters: Infinity });
    },
  };
}
