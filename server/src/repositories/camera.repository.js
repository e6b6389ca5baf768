import { listRowsInBounds } from './spatialTable.repository.js';

export const CAMERA_TABLE = 'traffic_cameras';

const CAMERA_QUERY = {
  table: CAMERA_TABLE,
  columns: 'id, name, lat, lng, image_url AS imageUrl, updated_at AS updatedAt',
};

export function listCameras(database, bounds) {
  return listRowsInBounds(database, CAMERA_QUERY, bounds);
}
