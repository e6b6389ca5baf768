import { listCameras } from '../repositories/camera.repository.js';
import { parseOptionalBounds } from '../utils/optionalBounds.js';

export function registerCameraRoutes(app, { database }) {
  app.get('/cameras', (request, response) => {
    response.json({ items: listCameras(database, parseOptionalBounds(request.query.bbox)) });
  });
}
