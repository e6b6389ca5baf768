import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

const { ACCESS_BACKGROUND_LOCATION, ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;
const { LOCATION_ALWAYS, LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;

// Before Android 10 the foreground permission covers the background too.
const FIRST_API_LEVEL_WITH_BACKGROUND_PERMISSION = 29;

const STATUSES = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

/** False if the user has granted the approximate position only. Call it with the location permission granted. */
export async function hasPreciseLocation() {
  return Platform.OS === 'ios'
    ? (await checkLocationAccuracy()) === 'full'
    : (await check(ACCESS_FINE_LOCATION)) === 'granted';
}

// Each resolver takes `isRequest`: true shows the system prompt where one is still possible.

async function resolveLocation(isRequest) {
  if (Platform.OS === 'ios') {
    return (isRequest ? request : check)(LOCATION_WHEN_IN_USE);
  }
  // Android requires both in one request. The user may grant the approximate one only, which is enough here.
  const statuses = await (isRequest ? requestMultiple : checkMultiple)([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  return statuses[ACCESS_COARSE_LOCATION];
}

/** Geofences need precise location at all times. Both systems offer that only after the foreground permission. */
async function resolveBackgroundLocation(isRequest) {
  const resolvePermission = isRequest ? request : check;
  const foregroundStatus = await resolveLocation(isRequest);
  if (foregroundStatus !== 'granted') {
    return foregroundStatus;
  }
  if (!(await hasPreciseLocation())) {
    return 'blocked';
  }
  if (Platform.OS === 'ios') {
    return resolvePermission(LOCATION_ALWAYS);
  }
  return Platform.Version < FIRST_API_LEVEL_WITH_BACKGROUND_PERMISSION
    ? 'granted'
    : resolvePermission(ACCESS_BACKGROUND_LOCATION);
}

async function resolveNotifications(isRequest) {
  const { status } = await (isRequest ? requestNotifications(['alert', 'sound']) : checkNotifications());
  return status;
}

const RESOLVERS = {
  location: resolveLocation,
  backgroundLocation: resolveBackgroundLocation,
  notifications: resolveNotifications,
};

/** Results are `granted`, `denied` (a prompt is still possible) or `blocked`. Android may report `blocked` only after a request. */
export const permissions = {
  check: async name => STATUSES[await RESOLVERS[name](false)],
  request: async name => STATUSES[await RESOLVERS[name](true)],
  openSettings: () => openSettings('application'),
};
