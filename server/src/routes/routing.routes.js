import { InvalidFieldError } from '../errors.js';
import { listSavedRoutes } from '../repositories/savedRoute.repository.js';
import { planRoutes } from '../services/routePlan.service.js';
import {
  deleteSavedRoute,
  getSavedRoute,
  renameSavedRoute,
  saveRoute,
} from '../services/savedRoute.service.js';
import { parseInstant } from '../utils/instant.js';

const ALL_MODES = ['car', 'transit', 'bike', 'walk', 'combined'];

function parsePosition(parameterName, [lat, lng]) {
  if (Math.abs(lat) > 90) {
    throw new InvalidFieldError(
      parameterName,
      'invalid',
      `${parameterName} must be lat,lng; received lat ${lat}`,
    );
  }
  return { lat, lng };
}

export function registerRoutingRoutes(app, context) {
  app.get('/routes', async (request, response) => {
    const { from, to, modes = ALL_MODES, departAt } = request.query;
    const plan = await planRoutes(context, {
      from: parsePosition('from', from),
      to: parsePosition('to', to),
      modes,
      departAt: departAt ? parseInstant('departAt', departAt) : context.clock.now(),
    });
    response.json(plan);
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
