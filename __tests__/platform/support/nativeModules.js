import { DeviceEventEmitter, NativeModules } from 'react-native';

/*
 * Stands in for the native side of each device library, so that the libraries' own JavaScript runs under the adapters.
 * Import this file before any adapter: libraries look their module up while they load.
 */

function createNativeModule(methodNames) {
  const allMethodNames = ['addListener', 'removeListeners', ...methodNames];
  return {
    getConstants: () => ({}),
    ...Object.fromEntries(allMethodNames.map(methodName => [methodName, jest.fn(async () => null)])),
  };
}

export const nativeModules = {
  ImagePicker: createNativeModule(['launchCamera', 'launchImageLibrary']),
  NativeBuildInfo: { getAppVersion: () => '0.1.0', hasMapsKey: jest.fn(() => true) },
  NativeGeofence: createNativeModule(['onRegionEntered']),
  NotifeeApiModule: createNativeModule([
    'createChannel',
    'createTriggerNotification',
    'displayNotification',
    'getInitialNotification',
    'getNotificationSettings',
  ]),
  RNCDatePicker: createNativeModule(['open', 'dismiss']),
  RNCGeolocation: createNativeModule(['setConfiguration', 'startObserving', 'stopObserving']),
  RNCMaterialDatePicker: createNativeModule([]),
  RNCMaterialTimePicker: createNativeModule([]),
  RNCNetInfo: {
    ...createNativeModule(['configure']),
    getCurrentState: jest.fn(async () => ({ type: 'none', isConnected: false })),
  },
  RNCTimePicker: createNativeModule(['open', 'dismiss']),
  RNHapticFeedback: createNativeModule([]),
  RNKeychainManager: createNativeModule([
    'getGenericPasswordForOptions',
    'resetGenericPasswordForOptions',
    'setGenericPasswordForOptions',
  ]),
  RNLocalize: createNativeModule([]),
  RNMapsAirModule: createNativeModule([]),
  RNPermissions: createNativeModule([
    'check',
    'checkLocationAccuracy',
    'checkMultiple',
    'request',
    'requestMultiple',
  ]),
  RNShare: createNativeModule(['open']),
};

Object.assign(NativeModules, nativeModules);

export function emitNativeEvent(eventName, payload) {
  DeviceEventEmitter.emit(eventName, payload);
}
