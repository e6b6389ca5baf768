import { PlatformError } from '../../src/platform/platformError';
import FakeDateTimePicker from './fakeDateTimePicker';
import { createFakeImagePicker } from './fakeImagePicker';
import { FAKE_MAP_COMPONENTS } from './fakeMap';
import { createFakeHttpAdapter } from './fakeNetwork';
import { createFakePushService } from './fakePushService';
import FakeSafeAreaProvider from './fakeSafeArea';

const BUILD_CONFIG = {
  supportEmail: 'service@wegwart.example',
  breakdownPhone: '+4310000120',
  abroadPhone: '+4310000121',
  memberServicePhone: '+4310000122',
  privacyUrl: 'https://wegwart.example/datenschutz',
};

const MAX_REGION_COUNT = 20;

function createLocation(device) {
  return {
    async getCurrentPosition() {
      const { permissions, isLocationServiceOn, position, accuracyMeters, positionAgeMs } = device.state;
      if (permissions.location !== 'granted') {
        throw new PlatformError('denied', 'The location permission is not granted');
      }
      if (!isLocationServiceOn) {
        throw new PlatformError('unavailable', 'Location is switched off');
      }
      if (!position) {
        throw new PlatformError('timeout', 'The device has no position');
      }
      return { ...position, accuracyMeters, timestampMs: Date.now() - positionAgeMs };
    },
  };
}

function createPermissions(device) {
  return {
    check: async name => device.state.permissions[name],
    async request(name) {
      if (device.state.permissions[name] === 'denied') {
        device.setState({ permissions: { [name]: device.state.permissionAnswer } });
      }
      return device.state.permissions[name];
    },
    openSettings: async () => device.appendItem('openedUrls', 'app-settings:'),
  };
}

function createLinking(device) {
  async function openUrl(url) {
    if (device.state.hasExternalApps) {
      device.appendItem('openedUrls', url);
    }
    return device.state.hasExternalApps;
  }
  return {
    openUrl,
    openNavigation: ({ lat, lng }) => openUrl(`geo:${lat},${lng}`),
    getInitialUrl: async () => device.state.initialUrl,
    subscribe: device.links.subscribe,
  };
}

function createNotifications(device) {
  async function cancelNotification(id) {
    device.setState({
      scheduledNotifications: device.state.scheduledNotifications.filter(entry => entry.id !== id),
    });
  }
  return {
    async show(notification) {
      if (device.state.permissions.notifications === 'granted') {
        device.appendItem('shownNotifications', notification);
      }
    },
    async schedule(notification) {
      await cancelNotification(notification.id);
      device.appendItem('scheduledNotifications', notification);
      return { isExact: device.state.hasExactAlarms };
    },
    openAlarmSettings: async () => device.appendItem('openedUrls', 'alarm-settings:'),
    cancel: cancelNotification,
    getInitialUrl: async () => device.state.initialNotificationUrl,
    onPress: device.notificationPresses.subscribe,
  };
}

function createGeofences(device) {
  return {
    async setRegions(geofenceRegions) {
      if (geofenceRegions.length > MAX_REGION_COUNT) {
        throw new PlatformError('too_many_regions', `regions has ${geofenceRegions.length} items`);
      }
      device.setState({ geofenceRegions });
      // Like Android, it stores the regions even when the system refuses to monitor them.
      const { isLocationServiceOn, permissions } = device.state;
      if (
        geofenceRegions.length > 0 &&
        !(isLocationServiceOn && permissions.backgroundLocation === 'granted')
      ) {
        throw new PlatformError('unavailable', 'Geofencing needs location at all times');
      }
    },
    getPendingEvents: async () => device.state.geofenceEvents,
    async acknowledgeEvents(eventIds) {
      device.setState({
        geofenceEvents: device.state.geofenceEvents.filter(event => !eventIds.includes(event.eventId)),
      });
    },
    subscribe: device.geofenceEntries.subscribe,
  };
}

function createConnectivity(device) {
  const getIsOnline = state => state.network !== 'offline';
  return {
    subscribe(listener) {
      listener(getIsOnline(device.state));
      return device.watchValue(getIsOnline, listener);
    },
  };
}

/** A platform object with the shape of src/platform's, backed by `device`. */
export function createFakePlatform({ device, apiBaseUrl, storage, mapComponents = FAKE_MAP_COMPONENTS }) {
  return {
    apiBaseUrl,
    appVersion: '0.1.0',
    buildConfig: BUILD_CONFIG,
    httpAdapter: createFakeHttpAdapter(device),
    storage,
    createPushService: () => createFakePushService(device),
    SafeAreaProvider: FakeSafeAreaProvider,
    DateTimePicker: FakeDateTimePicker,
    map: { isAvailable: device.state.hasMap, ...mapComponents },
    locale: { getLanguageCode: () => device.state.languageCode },
    appearance: {
      getColorScheme: () => device.state.colorScheme,
      subscribe: listener => device.watchValue(state => state.colorScheme, listener),
    },
    appState: {
      isActive: () => device.state.isAppActive,
      subscribe: listener => device.watchValue(state => state.isAppActive, listener),
    },
    backButton: { subscribe: device.backPresses.subscribe },
    keychain: {
      getTokens: async () => device.state.tokens,
      setTokens: async tokens => device.setState({ tokens }),
      clearTokens: async () => device.setState({ tokens: null }),
    },
    connectivity: createConnectivity(device),
    permissions: createPermissions(device),
    location: createLocation(device),
    linking: createLinking(device),
    share: {
      shareText: async text => device.appendItem('sharedContents', text),
      shareFile: async ({ content }) => device.appendItem('sharedContents', content),
    },
    haptics: { confirm: () => {}, warn: () => {} },
    notifications: createNotifications(device),
    geofences: createGeofences(device),
    imagePicker: createFakeImagePicker(device),
  };
}
