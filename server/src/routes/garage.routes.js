import { listGaragesInBounds } from '../repositories/garage.repository.js';
import { getGarageDetail } from '../services/garage.service.js';
import { parseBounds } from '../utils/geometry.js';

export function registerGarageRoutes(app, context) {
  app.get('/garages', (request, response) => {
    response.json({ items: listGaragesInBounds(context.database, parseBounds(request.query.bbox)) });
  });

  app.get('/garages/:id', (request, response) => {
    response.json(getGarageDetail(context, request.params.id));
  });
}
