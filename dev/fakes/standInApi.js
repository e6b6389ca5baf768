import { once } from 'node:events';
import express from 'express';
import { registerCaseRoutes } from './standInCases';

export const STAND_IN_PASSWORD = 'stand-in-password';

const SIGNED_IN_PATHS = ['/me', '/breakdown', '/abroad', '/price-reports', '/traffic-reports'];

const sendError = (response, status, code) => response.status(status).json({ code, message: code });

function registerSessionRoutes(app, session) {
  app.post('/auth/login', (request, response) =>
    request.body.password === STAND_IN_PASSWORD
      ? response.json(session.issueTokens())
      : sendError(response, 401, 'invalid_credentials'),
  );
  app.post('/auth/refresh', (request, response) =>
    session.refreshTokens.has(request.body.refreshToken)
      ? response.json(session.issueTokens())
      : sendError(response, 401, 'invalid_refresh_token'),
  );
  app.post('/auth/logout', (request, response) => response.status(204).end());
}

function createSession() {
  const accessTokens = new Set();
  const refreshTokens = new Set();
  let issueCount = 0;
  function issueTokens() {
    issueCount += 1;
    const tokens = { accessToken: `access-${issueCount}`, refreshToken: `refresh-${issueCount}` };
    accessTokens.add(tokens.accessToken);
    refreshTokens.add(tokens.refreshToken);
    return tokens;
  }
  return { accessTokens, refreshTokens, issueTokens };
}

/**
 * An in-memory API on loopback. It implements sign-in and the progress of a case; everything else is a fixed response.
 * `onResponse` sees every JSON response, to check it against the OpenAPI file.
 */
export async function startStandInApi({ onResponse }) {
  const session = createSession();
  const fixedResponses = new Map();
  const requests = [];
  const app = express();

  app.use(express.json(), express.text({ type: 'multipart/form-data' }));
  app.use((request, response, next) => {
    const { method, path, query, body, headers } = request;
    requests.push({ route: `${method} ${path}`, query: { ...query }, body, headers });
    const sendJson = response.json.bind(response);
    response.json = responseBody => {
      onResponse({ method, url: path, status: response.statusCode, body: responseBody });
      return sendJson(responseBody);
    };
    next();
  });
  app.use(SIGNED_IN_PATHS, (request, response, next) =>
    session.accessTokens.has(request.headers.authorization?.replace('Bearer ', ''))
      ? next()
      : sendError(response, 401, 'unauthorized'),
  );
  app.use((request, response, next) => {
    const fixedResponse = fixedResponses.get(`${request.method} ${request.path}`);
    if (!fixedResponse) {
      return next();
    }
    response.status(fixedResponse.status);
    return fixedResponse.body === null ? response.end() : response.json(fixedResponse.body);
  });
  registerSessionRoutes(app, session);
  const cases = registerCaseRoutes(app);
  app.use((request, response) => sendError(response, 404, 'not_found'));

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    session,
    cases,
    /** `route` is a method and a literal path, such as "GET /fuel/cheapest". A null `body` sends none. */
    setResponse: (route, body, status = 200) => fixedResponses.set(route, { body, status }),
    getRequests: route => requests.filter(request => request.route === route),
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
