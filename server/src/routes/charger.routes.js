import { createLayerHandler } from '../middlewares/layerCache.js';
import { listChargersInBounds } from '../repositories/charger.repository.js';
import { getLayerVersion } from '../repositories/spatialTable.repository.js';
import { getChargerDetail } from '../services/chargingPoint.service.js';
import { parseBounds } from '../utils/geometry.js';

export function registerChargerRoutes(app, context) {
  app.get(
    '/chargers',
    createLayerHandler({
      getVersion: () => getLayerVersion(context.database, 'chargers'),
      renderJson: ({ bbox }) =>
        JSON.stringify({ items: listChargersInBounds(context.database, parseBounds(bbox)) }),
    }),
  );

  app.get('/chargers/:id', (request, response) => {
    response.json(getChargerDetail(context, request.params.id));
  });
}
