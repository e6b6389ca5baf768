import { useEffect, useState } from 'react';
import usePlatform from '../hooks/usePlatform';
import { getLinkAction, getLinkState } from './deepLinks';

/**
 * Follows links from other apps and from our own notifications.
 * Returns null until the link that started the app, if any, is known; then `{ initialState }`.
 */
export default function useDeepLinks(navigationRef) {
  const { linking, notifications } = usePlatform();
  const [launch, setLaunch] = useState(null);

  useEffect(() => {
    // A failed look-up must not keep the app from starting.
    Promise.allSettled([notifications.getInitialUrl(), linking.getInitialUrl()]).then(
      ([notification, link]) => setLaunch({ initialState: getLinkState(notification.value ?? link.value) }),
    );
  }, [linking, notifications]);

  useEffect(() => {
    function openLink(url) {
      const action = getLinkAction(url);
      if (action && navigationRef.isReady()) {
        navigationRef.dispatch(action);
      }
    }
    const unsubscribeLinks = linking.subscribe(openLink);
    const unsubscribeNotifications = notifications.onPress(openLink);
    return () => {
      unsubscribeLinks();
      unsubscribeNotifications();
    };
  }, [linking, notifications, navigationRef]);

  return launch;
}
