import { AppRegistry } from 'react-native';
import NativeGeofence from './specs/NativeGeofence';

// Started by GeofenceHeadlessTask.kt.
const ANDROID_TASK_NAME = 'GeofenceEntry';

/**
 * Native code stores the regions and queues each entry until it is acknowledged. `setRegions` rejects with the code
 * `too_many_regions` above 20 regions, and with `unavailable` if the system refuses them.
 */
export function createGeofences() {
  const listeners = new Set();
  // Android keeps the process alive until this promise settles.
  const notifyListeners = () => Promise.all([...listeners].map(listener => listener()));
  AppRegistry.registerHeadlessTask(ANDROID_TASK_NAME, () => notifyListeners);
  NativeGeofence.onRegionEntered(notifyListeners);

  return {
    setRegions: regions => NativeGeofence.setRegions(regions),
    getPendingEvents: () => NativeGeofence.getPendingEvents(),
    acknowledgeEvents: eventIds => NativeGeofence.acknowledgeEvents(eventIds),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
