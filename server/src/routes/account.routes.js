import { listVehicles } from '../repositories/vehicle.repository.js';
import { getProfile } from '../services/profile.service.js';

export function registerAccountRoutes(app, context) {
  app.get('/me', (request, response) => {
    response.json(getProfile(context, request.user.id));
  });

  app.get('/me/vehicles', (request, response) => {
    response.json({ items: listVehicles(context.database, request.user.id) });
  });
}
