import path from 'node:path';
import cors from 'cors';
import express from 'express';
import pino from 'pino';
import { createApp } from '../src/app.js';
import { systemClock } from '../src/config/clock.js';
import { openDatabase } from '../src/config/database.js';
import { loadServerConfig } from '../src/config/environment.js';
import { startListener, stopOnSignal } from '../src/listener.js';
import { runMain } from '../src/utils/runMain.js';
import { createDevRouter } from './dev.routes.js';
import { createMailbox } from './mailbox.js';
import { loadSamples } from './sample/index.js';
import { prepareSampleDirectory } from './sampleDirectory.js';
import { startSimulator } from './simulator/index.js';

const LOOPBACK_ADDRESS = '127.0.0.1';
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;
const DEV_ENVIRONMENT = {
  DATA_DIRECTORY: path.join(import.meta.dirname, '../.dev-data'),
  TOKEN_SIGNING_SECRET: 'development-only-token-signing-secret',
  LOG_LEVEL: 'warn',
};

await runMain(async () => {
  const config = loadServerConfig({ ...DEV_ENVIRONMENT, ...process.env });
  const hasSampleData = await prepareSampleDirectory({ config, clock: systemClock, loadSamples });
  const { app, context } = createApp({
    config,
    database: openDatabase(config.dataDirectory),
    clock: systemClock,
    mailer: createMailbox(),
    logger: pino({ level: config.logLevel }),
  });

  const devApp = express();
  devApp.use(cors({ origin: LOOPBACK_ORIGIN, maxAge: 600 }));
  devApp.use('/dev', createDevRouter(context, { hasSampleData }));
  devApp.use(app);

  const listener = await startListener({ app: devApp, context, host: LOOPBACK_ADDRESS });
  stopOnSignal(listener);
  if (hasSampleData && process.env.SIMULATOR !== 'off') {
    startSimulator(context);
  }
  console.log(
    `API with ${hasSampleData ? 'sample' : 'imported'} data: http://${LOOPBACK_ADDRESS}:${listener.port}`,
  );
});
