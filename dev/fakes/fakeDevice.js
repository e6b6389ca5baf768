import { createEmitter } from './createEmitter';

const DEFAULT_STATE = {
  languageCode: 'de',
  colorScheme: 'light',
  fontScale: 1,
  isAppActive: true,
  /**
   * `online`, `offline`, `slow`, `timeout` (no answer), `lostResponse` (the server acts, the answer is lost),
   * `captivePortal` (an HTML page answers) or `foreignJson` (valid JSON of the wrong shape answers).
   */
  network: 'online',
  isLocationServiceOn: true,
  /** Null means that there is no GPS fix. */
  position: { lat: 48.19872, lng: 16.40011 },
  accuracyMeters: 12,
  positionAgeMs: 0,
  permissions: { location: 'granted', backgroundLocation: 'denied', notifications: 'granted' },
  /** What the user answers to a permission prompt. */
  permissionAnswer: 'granted',
  hasExactAlarms: true,
  hasMap: true,
  hasExternalApps: true,
  initialUrl: null,
  initialNotificationUrl: null,
  /** The preview's PushService: `socket` (the real one) or `scripted` (the fake). */
  pushSource: 'socket',
  tokens: null,
  geofenceRegions: [],
  geofenceEvents: [],
  scheduledNotifications: [],
  shownNotifications: [],
  openedUrls: [],
  sharedContents: [],
};

/** The state of a pretend phone. Tests and the preview's panel change it; the fake adapters read it. */
export function createFakeDevice(initialState = {}) {
  const changes = createEmitter();
  const mergeState = (state, update) => ({
    ...state,
    ...update,
    permissions: { ...state.permissions, ...update.permissions },
  });

  const device = {
    state: mergeState(DEFAULT_STATE, initialState),
    links: createEmitter(),
    notificationPresses: createEmitter(),
    geofenceEntries: createEmitter(),
    pushMessages: createEmitter(),
    backPresses: createEmitter(),
    subscribe: changes.subscribe,

    setState(update) {
      device.state = mergeState(device.state, update);
      changes.emit(device.state);
    },

    appendItem: (listName, item) => device.setState({ [listName]: [...device.state[listName], item] }),

    /** Calls `listener` whenever `selectValue(state)` changes. */
    watchValue(selectValue, listener) {
      let previousValue = selectValue(device.state);
      return changes.subscribe(state => {
        if (selectValue(state) !== previousValue) {
          previousValue = selectValue(state);
          listener(previousValue);
        }
      });
    },

    /** Like the system, it reports entries only for registered regions. */
    enterGeofence(regionId, timestampMs = Date.now()) {
      if (device.state.geofenceRegions.some(region => region.id === regionId)) {
        device.appendItem('geofenceEvents', {
          eventId: `${regionId}-${Math.random()}`,
          regionId,
          timestampMs,
        });
        device.geofenceEntries.emit();
      }
    },
  };
  return device;
}
