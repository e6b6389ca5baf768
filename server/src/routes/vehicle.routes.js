import { listVehicles } from '../repositories/vehicle.repository.js';
import { addVehicle, changeVehicle, getOwnVehicle, removeVehicle } from '../services/vehicle.service.js';

const getVehicleKey = request => ({ vehicleId: request.params.id, userId: request.user.id });

export function registerVehicleRoutes(app, context) {
  app.get('/me/vehicles', (request, response) => {
    response.json({ items: listVehicles(context.database, request.user.id) });
  });

  app.post('/me/vehicles', (request, response) => {
    response.status(201).json(addVehicle(context, request.user.id, request.body));
  });

  app.get('/me/vehicles/:id', (request, response) => {
    response.json(getOwnVehicle(context, getVehicleKey(request)));
  });

  app.patch('/me/vehicles/:id', (request, response) => {
    response.json(changeVehicle(context, getVehicleKey(request), request.body));
  });

  app.delete('/me/vehicles/:id', (request, response) => {
    removeVehicle(context, getVehicleKey(request));
    response.status(204).end();
  });
}
