import AsyncStorage from '@react-native-async-storage/async-storage';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createConnectivity } from './connectivity';
import DateTimePickerDialog from './DateTimePickerDialog';
import { appearance, appState, backButton, haptics, locale } from './deviceState';
import { createGeofences } from './geofences';
import { imagePicker } from './imagePicker';
import { createKeychain } from './keychain';
import { createLinking } from './linking';
import { createLocation } from './location';
import GoogleMapMarker from './map/GoogleMapMarker';
import { GoogleMapCircle, GoogleMapPolygon, GoogleMapPolyline } from './map/GoogleMapShapes';
import GoogleMapView from './map/GoogleMapView';
import { createNotifications } from './notifications';
import { hasPreciseLocation, permissions } from './permissions';
import { createPushService } from './pushService';
import { share } from './share';
import NativeBuildInfo from './specs/NativeBuildInfo';

/**
 * Everything that touches the device, for `<App platform>`. Call it once, while the entry file is evaluated: the
 * adapters register handlers that the system also calls when no screen is mounted.
 */
export function createPlatform({ apiBaseUrl, buildConfig }) {
  return {
    apiBaseUrl,
    buildConfig,
    appVersion: NativeBuildInfo.getAppVersion(),
    SafeAreaProvider,
    DateTimePicker: DateTimePickerDialog,
    appearance,
    appState,
    backButton,
    connectivity: createConnectivity(apiBaseUrl),
    createPushService,
    geofences: createGeofences(),
    haptics,
    httpAdapter: 'xhr',
    imagePicker,
    keychain: createKeychain(AsyncStorage),
    linking: createLinking(),
    locale,
    location: createLocation({ checkPermission: permissions.check, hasPreciseLocation }),
    notifications: createNotifications(),
    permissions,
    share,
    storage: {
      getItem: key => AsyncStorage.getItem(key),
      setItem: (key, value) => AsyncStorage.setItem(key, value),
      removeItem: key => AsyncStorage.removeItem(key),
    },
    map: {
      // Mounting a Google map without a key crashes natively.
      isAvailable: NativeBuildInfo.hasMapsKey(),
      MapView: GoogleMapView,
      MapMarker: GoogleMapMarker,
      MapPolyline: GoogleMapPolyline,
      MapPolygon: GoogleMapPolygon,
      MapCircle: GoogleMapCircle,
    },
  };
}
