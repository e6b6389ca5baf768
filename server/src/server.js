import { createApp } from './app.js';
import { systemClock } from './config/clock.js';
import { openDatabase } from './config/database.js';
import { loadServerConfig } from './config/environment.js';
import { createLogger } from './config/logger.js';
import { createMailer } from './config/mailer.js';
import { startListener, stopOnSignal } from './listener.js';
import { scheduleRetention } from './services/retention.service.js';
import { runMain } from './utils/runMain.js';

await runMain(async () => {
  const config = loadServerConfig(process.env);
  const logger = createLogger(config);
  const mailer = createMailer(config);
  if (!mailer) {
    logger.warn('SMTP_URL is not set: sign-up and password reset are switched off');
  }

  const database = openDatabase(config.dataDirectory);
  const { app, context } = createApp({ config, database, clock: systemClock, mailer, logger });
  const listener = await startListener({ app, context, host: config.host });
  stopOnSignal(listener);
  scheduleRetention(context);
  logger.info({ port: listener.port, dataDirectory: config.dataDirectory }, 'listening');
});
