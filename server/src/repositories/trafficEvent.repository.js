import { getStatement } from '../config/database.js';
import { createLineColumns } from '../utils/trafficLine.js';
import { deleteSpatialRow, listRowsInBounds, upsertSpatialRow } from './spatialTable.repository.js';

export const TRAFFIC_EVENT_TABLE = 'traffic_events';

const COLUMNS = `id, type, subtype, lat, lng, road_ref AS roadRef, description, direction,
  direction_name AS directionName, delay_seconds AS delaySeconds, start_at AS start, end_at AS "end",
  periods_json AS periodsJson`;
const NOT_ENDED = '(end_at IS NULL OR end_at > :now)';

/** Converts an event with one or more `coordinates` `[lng, lat]` and `periods` `{ start, end }` to a table row. */
export function createTrafficEventRow(event) {
  return {
    id: event.id,
    ...createLineColumns(event.coordinates),
    type: event.type,
    subtype: event.subtype ?? null,
    roadRef: event.roadRef ?? '',
    description: event.description,
    direction: event.direction ?? null,
    directionName: event.directionName ?? null,
    delaySeconds: event.delaySeconds ?? null,
    startAt: event.periods[0].start,
    endAt: event.periods.at(-1).end,
    periodsJson: event.periods.length > 1 ? JSON.stringify(event.periods) : null,
  };
}

export function upsertTrafficEvent(database, { source, start, end, ...event }) {
  const row = createTrafficEventRow({ ...event, periods: [{ start, end }] });
  upsertSpatialRow(database, TRAFFIC_EVENT_TABLE, { ...row, source });
}

export function deleteTrafficEvent(database, id) {
  deleteSpatialRow(database, TRAFFIC_EVENT_TABLE, id);
}

export function findTrafficEventRow(database, { id, now }) {
  const sql = `SELECT ${COLUMNS}, polyline FROM ${TRAFFIC_EVENT_TABLE} WHERE id = :id AND ${NOT_ENDED}`;
  return getStatement(database, sql).get({ id, now });
}

/** The events in `bounds` that have not ended at `now`, an ISO instant. */
export function listTrafficEventRows(database, { bounds, now, hasPolyline = false }) {
  const columns = hasPolyline ? `${COLUMNS}, polyline` : COLUMNS;
  const query = { table: TRAFFIC_EVENT_TABLE, columns, condition: NOT_ENDED };
  return listRowsInBounds(database, query, { ...bounds, now });
}
