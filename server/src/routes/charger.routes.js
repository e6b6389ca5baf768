import { listChargersInBounds } from '../repositories/charger.repository.js';
import { getChargerDetail } from '../services/chargingPoint.service.js';
import { parseBounds } from '../utils/geometry.js';

export function registerChargerRoutes(app, context) {
  app.get('/chargers', (request, response) => {
    response.json({ items: listChargersInBounds(context.database, parseBounds(request.query.bbox)) });
  });

  app.get('/chargers/:id', (request, response) => {
    response.json(getChargerDetail(context, request.params.id));
  });
}
