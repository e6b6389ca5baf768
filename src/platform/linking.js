import { Linking, Platform } from 'react-native';
import { createUrlChannel } from './urlChannel';

const APPLE_DIRECTION_FLAGS = { car: 'd', transit: 'r', bike: 'c', walk: 'w' };
const GOOGLE_TRAVEL_MODES = { transit: 'transit', bike: 'bicycling', walk: 'walking' };

function getNavigationUrl({ lat, lng, mode = 'car' }) {
  const destination = `${lat},${lng}`;
  if (Platform.OS === 'ios') {
    return `https://maps.apple.com/?daddr=${destination}&dirflg=${APPLE_DIRECTION_FLAGS[mode]}`;
  }
  // geo: opens the user's own navigation app but cannot carry a travel mode.
  return mode === 'car'
    ? `geo:${destination}?q=${destination}`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}&travelmode=${GOOGLE_TRAVEL_MODES[mode]}`;
}

/** Resolves to false if no app handles `url`. Unlike canOpenURL, this needs no list of schemes in the manifests. */
function openUrl(url) {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}

export function createLinking() {
  const urlChannel = createUrlChannel();
  Linking.addEventListener('url', ({ url }) => urlChannel.publish(url));

  return {
    openUrl,
    openNavigation: destination => openUrl(getNavigationUrl(destination)),
    async getInitialUrl() {
      const launchUrl = await Linking.getInitialURL();
      return urlChannel.takePendingUrl() ?? launchUrl ?? null;
    },
    subscribe: urlChannel.subscribe,
  };
}
