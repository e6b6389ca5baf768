import { createLayerHandler } from '../middlewares/layerCache.js';
import { CAMERA_TABLE, listCameras } from '../repositories/camera.repository.js';
import { getLayerVersion } from '../repositories/spatialTable.repository.js';
import { parseOptionalBounds } from '../utils/optionalBounds.js';

export function registerCameraRoutes(app, { database }) {
  app.get(
    '/cameras',
    createLayerHandler({
      getVersion: () => getLayerVersion(database, CAMERA_TABLE),
      renderJson: ({ bbox }) => JSON.stringify({ items: listCameras(database, parseOptionalBounds(bbox)) }),
    }),
  );
}
