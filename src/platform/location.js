import Geolocation from '@react-native-community/geolocation';
import { PlatformError } from './platformError';

const FIX_TIMEOUT_MS = 15_000;
const UPDATE_INTERVAL_MS = 1000;
const PERMISSION_DENIED_CODE = 1;

function toPosition({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy,
    timestampMs: timestamp,
  };
}

/**
 * Watches until the first usable fix. The library's getCurrentPosition is unsafe with Play services: it ignores its
 * timeout, cannot be cancelled, and overlapping calls overwrite each other's callback.
 */
function waitForFix(maximumAgeMs) {
  const oldestTimestampMs = Date.now() - maximumAgeMs;
  let previousTimestampMs = null;
  let failureCode = 'timeout';

  return new Promise((resolve, reject) => {
    function stopWatching() {
      clearTimeout(timeoutId);
      Geolocation.clearWatch(watchId);
    }

    function handleFix(fix) {
      // A watch may begin with a cached fix. A later one is live, even if the device's clock runs ahead of GPS time.
      const isLive = previousTimestampMs !== null && fix.timestamp > previousTimestampMs;
      previousTimestampMs = fix.timestamp;
      if (isLive || fix.timestamp >= oldestTimestampMs) {
        stopWatching();
        resolve(toPosition(fix));
      }
    }

    function handleError(error) {
      if (error.code === PERMISSION_DENIED_CODE) {
        stopWatching();
        reject(new PlatformError('denied', error.message));
      }
      // Both systems also report "unavailable" while they are still searching, so the watch continues.
      failureCode = 'unavailable';
    }

    const timeoutId = setTimeout(() => {
      stopWatching();
      reject(new PlatformError(failureCode, `No position within ${FIX_TIMEOUT_MS} ms`));
    }, FIX_TIMEOUT_MS);
    const watchId = Geolocation.watchPosition(handleFix, handleError, {
      enableHighAccuracy: true,
      distanceFilter: 0,
      interval: UPDATE_INTERVAL_MS,
      maximumAge: maximumAgeMs,
    });
  });
}

export function createLocation(permissions) {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'playServices',
  });

  return {
    async getCurrentPosition({ maximumAgeMs = 0 } = {}) {
      // Without the permission iOS never answers and Android throws natively.
      if ((await permissions.check('location')) !== 'granted') {
        throw new PlatformError('denied', 'The location permission is not granted');
      }
      return waitForFix(maximumAgeMs);
    },
  };
}
