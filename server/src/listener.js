import { once } from 'node:events';
import http from 'node:http';
import { attachSocketServer } from './socketServer.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Serves `app` on `context.config.port`. `stop()` lets running requests finish, then closes the database. */
export async function startListener({ app, context, host }) {
  const server = http.createServer(app);
  const socketServer = attachSocketServer(server, context);
  server.listen(context.config.port, host);
  await once(server, 'listening');

  async function stopListener() {
    const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    const closed = once(server, 'close');
    server.close();
    await socketServer.close();
    await closed;
    clearTimeout(timeout);
    context.events.emit('close');
    context.database.close();
  }

  return { port: server.address().port, stop: stopListener };
}

export function stopOnSignal(listener) {
  let shutdown;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      shutdown ??= listener.stop();
    });
  }
}
