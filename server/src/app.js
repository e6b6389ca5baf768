import { EventEmitter } from 'node:events';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { createApiValidator } from './middlewares/apiValidation.js';
import { createUserIdentifier, requireStaff, requireUser } from './middlewares/authentication.js';
import { createErrorResponder } from './middlewares/errorResponse.js';
import { createGeneralLimiter } from './middlewares/requestLimits.js';
import { createRequestLog } from './middlewares/requestLog.js';
import { registerConsoleRoutes } from './routes/console.routes.js';
import { registerRoutes } from './routes/index.js';

const MAX_JSON_BODY_SIZE = '64kb';
const SIGNED_IN_PATHS = ['/me', '/breakdown', '/abroad', '/price-reports', '/traffic-reports', '/staff'];

/**
 * Returns the Express app and the `context` that its routes and services share.
 * `context.events` carries domain events; its "close" event tells owners of threads and files to release them.
 */
export function createApp({ config, database, clock, mailer, logger }) {
  const context = { config, database, clock, mailer, logger, events: new EventEmitter() };
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);

  app.use(createRequestLog(logger));
  app.use(helmet());
  app.use(compression());
  registerConsoleRoutes(app);
  app.use(createUserIdentifier(context));
  app.use(createGeneralLimiter(config));
  app.use(SIGNED_IN_PATHS, requireUser);
  app.use('/staff', requireStaff);
  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }));
  app.use(createApiValidator());
  registerRoutes(app, context);
  app.use(createErrorResponder(logger));

  return { app, context };
}
