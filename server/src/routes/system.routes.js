import { checkDatabase } from '../repositories/health.repository.js';
import { getRemoteConfig } from '../repositories/remoteConfig.repository.js';

export function registerSystemRoutes(app, { database }) {
  app.get('/health', (request, response) => {
    checkDatabase(database);
    response.json({ status: 'ok' });
  });

  app.head('/reachability', (request, response) => {
    response.status(204).end();
  });

  app.get('/config', (request, response) => {
    response.json(getRemoteConfig(database));
  });
}
