import pino from 'pino';
import { createApp } from './app.js';
import { systemClock } from './config/clock.js';
import { openDatabase } from './config/database.js';
import { loadServerConfig } from './config/environment.js';
import { createMailer } from './config/mailer.js';
import { startListener, stopOnSignal } from './listener.js';
import { runMain } from './utils/runMain.js';

await runMain(async () => {
  const config = loadServerConfig(process.env);
  const logger = pino({ level: config.logLevel });
  const mailer = createMailer(config);
  if (!mailer) {
    logger.warn('SMTP_URL is not set: sign-up and password reset are switched off');
  }

  const database = openDatabase(config.dataDirectory);
  const listener = await startListener(createApp({ config, database, clock: systemClock, mailer, logger }));
  stopOnSignal(listener);
  logger.info({ port: listener.port, dataDirectory: config.dataDirectory }, 'listening');
});
