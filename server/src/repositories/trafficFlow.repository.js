import { getStatement } from '../config/database.js';
import { listRowsInBounds } from './spatialTable.repository.js';

export const TRAFFIC_FLOW_TABLE = 'traffic_flow_segments';

const SEGMENT_QUERY = {
  table: TRAFFIC_FLOW_TABLE,
  columns: 'id, road_ref AS roadRef, level, measured_at AS measuredAt, polyline',
  condition: 'measured_at >= :since',
};

export function listFlowSegments(database, { bounds, since }) {
  return listRowsInBounds(database, SEGMENT_QUERY, { ...bounds, since });
}

export function findLatestFlowTime(database) {
  return getStatement(database, `SELECT max(measured_at) FROM ${TRAFFIC_FLOW_TABLE}`).pluck().get();
}
