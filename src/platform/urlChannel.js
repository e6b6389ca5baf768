/**
 * Delivers links to the navigator. JavaScript may already be running for a geofence entry when a link or a notification
 * opens the app, so a link that arrives with no listener is kept until one asks for it.
 */
export function createUrlChannel() {
  const listeners = new Set();
  let pendingUrl = null;

  function takePendingUrl() {
    const url = pendingUrl;
    pendingUrl = null;
    return url;
  }

  return {
    takePendingUrl,
    publish(url) {
      pendingUrl = listeners.size === 0 ? url : null;
      listeners.forEach(listener => listener(url));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
