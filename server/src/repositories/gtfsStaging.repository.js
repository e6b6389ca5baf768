import { getStatement } from '../config/database.js';

/** Temporary tables on disk for the two GTFS tables that may be unsorted and larger than memory. */
export function createStagingTables(database) {
  database.exec(`
    CREATE TEMP TABLE stop_times (
      trip_index INTEGER, sequence INTEGER, stop_index INTEGER, arrival_seconds INTEGER,
      departure_seconds INTEGER, can_board INTEGER, can_alight INTEGER, headsign TEXT
    );
    CREATE TEMP TABLE shape_points (shape_id TEXT, sequence INTEGER, lat REAL, lng REAL);`);
}

export function indexStagingTables(database) {
  database.exec(`
    CREATE INDEX temp.stop_times_by_trip ON stop_times (trip_index, sequence);
    CREATE INDEX temp.shape_points_by_shape ON shape_points (shape_id, sequence);`);
}

export function insertStopTime(database, stopTime) {
  getStatement(
    database,
    `INSERT INTO stop_times VALUES (:tripIndex, :sequence, :stopIndex, :arrivalSeconds, :departureSeconds,
       :canBoard, :canAlight, :headsign)`,
  ).run(stopTime);
}

export function listStopTimes(database, tripIndex) {
  return getStatement(
    database,
    `SELECT stop_index AS stopIndex, arrival_seconds AS arrivalSeconds, departure_seconds AS departureSeconds,
       can_board AS canBoard, can_alight AS canAlight, headsign
     FROM stop_times WHERE trip_index = ? ORDER BY sequence`,
  ).all(tripIndex);
}

export function insertShapePoint(database, point) {
  getStatement(database, 'INSERT INTO shape_points VALUES (:shapeId, :sequence, :lat, :lng)').run(point);
}

export function listShapePoints(database, shapeId) {
  return getStatement(database, 'SELECT lng, lat FROM shape_points WHERE shape_id = ? ORDER BY sequence')
    .raw()
    .all(shapeId);
}
