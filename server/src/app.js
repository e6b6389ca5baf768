import { EventEmitter } from 'node:events';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { validateApiRequest } from './middlewares/apiValidation.js';
import { createUserIdentifier, requireStaff, requireUser } from './middlewares/authentication.js';
import { createErrorResponder } from './middlewares/errorResponse.js';
import { createLockTimeoutGuard } from './middlewares/lockTimeout.js';
import { createGeneralLimiter } from './middlewares/requestLimits.js';
import { createRequestLog } from './middlewares/requestLog.js';
import { setApiSecurityHeaders } from './middlewares/securityHeaders.js';
import { registerConsoleRoutes } from './routes/console.routes.js';
import { registerRoutes } from './routes/index.js';
import { JsonPayload, sendJsonPayload } from './utils/jsonPayload.js';

const SIGNED_IN_PATHS = ['/me', '/breakdown', '/abroad', '/price-reports', '/traffic-reports', '/staff'];

/**
 * Returns the Express app and the `context` that its routes and services share.
 * `context.events` carries domain events; its "close" event tells owners of threads and files to release them.
 */
export function createApp({ config, database, clock, mailer, logger }) {
  const context = { config, database, clock, mailer, logger, events: new EventEmitter() };
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.disable('x-powered-by');
  app.response.json = function sendJson(value) {
    return sendJsonPayload(this.req, this, new JsonPayload(JSON.stringify(value)));
  };

  app.use(createRequestLog(logger));
  app.use('/console', helmet(), compression());
  registerConsoleRoutes(app);
  app.use(setApiSecurityHeaders);
  app.use(createUserIdentifier(context));
  app.use(SIGNED_IN_PATHS, requireUser);
  app.use(createGeneralLimiter(config));
  app.use('/staff', requireStaff);
  app.use(validateApiRequest);
  registerRoutes(app, context);
  app.use(createLockTimeoutGuard(context));
  app.use(createErrorResponder(logger));

  return { app, context };
}
