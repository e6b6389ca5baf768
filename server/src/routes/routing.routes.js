import { listSavedRoutes } from '../repositories/savedRoute.repository.js';
import { planRoutes } from '../services/routePlan.service.js';
import {
  deleteSavedRoute,
  getSavedRoute,
  renameSavedRoute,
  saveRoute,
} from '../services/savedRoute.service.js';
import { parseTripQuery } from '../utils/tripQuery.js';

const ALL_MODES = ['car', 'transit', 'bike', 'walk', 'combined'];

export function registerRoutingRoutes(app, context) {
  app.get('/routes', async (request, response) => {
    const { modes = ALL_MODES } = request.query;
    response.json(await planRoutes(context, { ...parseTripQuery(request.query, context.clock), modes }));
  });

  app.get('/me/routes', (request, response) => {
    response.json({ items: listSavedRoutes(context.database, request.user.id) });
  });

  app.post('/me/routes', (request, response) => {
    response.status(201).json(saveRoute(context, { ...request.body, userId: request.user.id }));
  });

  app.get('/me/routes/:id', (request, response) => {
    response.json(getSavedRoute(context, { routeId: request.params.id, userId: request.user.id }));
  });

  app.patch('/me/routes/:id', (request, response) => {
    const { name } = request.body;
    response.json(renameSavedRoute(context, { routeId: request.params.id, userId: request.user.id, name }));
  });

  app.delete('/me/routes/:id', (request, response) => {
    deleteSavedRoute(context, { routeId: request.params.id, userId: request.user.id });
    response.status(204).end();
  });
}
