import { createLayerHandler } from '../middlewares/layerCache.js';
import { listGaragesInBounds } from '../repositories/garage.repository.js';
import { getLayerVersion } from '../repositories/spatialTable.repository.js';
import { getGarageDetail } from '../services/garage.service.js';
import { parseBounds } from '../utils/geometry.js';

export function registerGarageRoutes(app, context) {
  app.get(
    '/garages',
    createLayerHandler({
      getVersion: () => getLayerVersion(context.database, 'garages'),
      renderJson: ({ bbox }) =>
        JSON.stringify({ items: listGaragesInBounds(context.database, parseBounds(bbox)) }),
    }),
  );

  app.get('/garages/:id', (request, response) => {
    response.json(getGarageDetail(context, request.params.id));
  });
}
