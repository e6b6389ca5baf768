import { io } from 'socket.io-client';

const MAX_RECONNECTION_DELAY_MS = 10_000;

function subscribeToSocket(socket, eventName, listener) {
  socket.on(eventName, listener);
  return () => socket.off(eventName, listener);
}

/**
 * The PushService without a vendor: a socket to our own server, open between `register()` and `unregister()`.
 * `onMessage` receives `{ caseType, caseId, assistanceCase }`. The token is the connection's ID, so
 * `onTokenChange` fires after each reconnection, when messages may have been missed.
 */
export function createPushService({ apiBaseUrl, getAccessToken, refreshAccessToken }) {
  const socket = io(apiBaseUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    auth: async sendAuth => sendAuth({ accessToken: await getAccessToken() }),
  });
  let isRegistered = false;
  let retryTimeout;
  let retryDelayMs = 0;

  async function reconnectWithNewToken() {
    try {
      await refreshAccessToken();
    } catch {
      // The server is unreachable. It refuses the old token again, which schedules the next attempt.
    }
    if (isRegistered) {
      socket.connect();
    }
  }

  socket.on('connect', () => {
    retryDelayMs = 0;
  });

  // socket.io reconnects by itself after a network failure, but not after the server refused the token.
  socket.on('connect_error', () => {
    if (!socket.active) {
      retryTimeout = setTimeout(reconnectWithNewToken, retryDelayMs);
      retryDelayMs = MAX_RECONNECTION_DELAY_MS;
    }
  });

  return {
    register() {
      isRegistered = true;
      socket.connect();
    },
    unregister() {
      isRegistered = false;
      clearTimeout(retryTimeout);
      socket.disconnect();
    },
    onMessage: listener => subscribeToSocket(socket, 'caseChanged', listener),
    onTokenChange: listener => subscribeToSocket(socket, 'connect', () => listener(socket.id)),
    onDisconnect: listener => subscribeToSocket(socket, 'disconnect', listener),
  };
}
