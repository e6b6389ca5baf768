import path from 'node:path';
import express from 'express';
import helmet from 'helmet';

const BUILD_DIRECTORY = path.join(import.meta.dirname, '../../../console/dist');
const NOT_BUILT_MESSAGE =
  'The operator console is not built. Run "npm ci && npm run build:console" in the project root.';

// Report photos need the access token, so the console fetches them and shows them as data URIs.
const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    scriptSrc: ["'self'"],
    styleSrc: ["'self'"],
    imgSrc: ["'self'", 'data:'],
    connectSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
    requireTrustedTypesFor: ["'script'"],
  },
};

export function registerConsoleRoutes(app, buildDirectory = BUILD_DIRECTORY) {
  const router = express.Router();
  router.use(helmet.contentSecurityPolicy(CONTENT_SECURITY_POLICY));

  // The name of an asset holds the hash of its content.
  router.use(
    '/assets',
    express.static(path.join(buildDirectory, 'assets'), { immutable: true, maxAge: '1y' }),
  );
  router.use('/assets', (request, response) => response.sendStatus(404));
  router.use(express.static(buildDirectory, { index: false }));

  router.get('/{*route}', (request, response, next) => {
    response.sendFile('index.html', { root: buildDirectory }, error => {
      if (error?.code === 'ENOENT') {
        response.status(503).type('text').send(NOT_BUILT_MESSAGE);
      } else if (error && !response.headersSent) {
        next(error);
      }
    });
  });

  app.use('/console', router);
}
