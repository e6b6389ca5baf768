import { getStatement } from '../config/database.js';

// The map has the better names and addresses; the feed has the hours that the operator files.
export const STATION_NAME_SQL = "COALESCE(osm_name, feed_name, 'Tankstelle')";
export const STATION_ADDRESS_SQL = 'COALESCE(osm_address, feed_address)';

export function getFuelDataVersion(database) {
  return getStatement(database, 'SELECT version FROM fuel_data_version').pluck().get();
}

export function listActiveStations(database) {
  return getStatement(
    database,
    `SELECT id, ${STATION_NAME_SQL} AS name, osm_brand AS brand, ${STATION_ADDRESS_SQL} AS address, lat, lng,
       COALESCE(feed_opening_hours, osm_opening_hours) AS openingHours
     FROM fuel_stations WHERE osm_source IS NOT NULL OR feed_id IS NOT NULL ORDER BY id`,
  ).all();
}

/** Every station, inactive ones included, with what an import needs to recognise it. */
export function listStationIdentities(database) {
  return getStatement(
    database,
    `SELECT id, lat, lng, osm_id AS osmId, osm_source AS osmSource, feed_id AS feedId,
       COALESCE(osm_name, feed_name) AS name, osm_brand AS brand
     FROM fuel_stations ORDER BY id`,
  ).all();
}

/** Keeps the position of a station that is on the map, and any value that the feed leaves out. */
export function upsertFeedStation(database, station) {
  getStatement(
    database,
    `INSERT INTO fuel_stations (id, lat, lng, feed_id, feed_name, feed_address, feed_opening_hours)
     VALUES (:id, :lat, :lng, :feedId, :name, :address, :openingHours)
     ON CONFLICT (id) DO UPDATE SET
       lat = IIF(osm_source IS NULL, :lat, lat),
       lng = IIF(osm_source IS NULL, :lng, lng),
       feed_id = :feedId,
       feed_name = COALESCE(:name, feed_name),
       feed_address = COALESCE(:address, feed_address),
       feed_opening_hours = COALESCE(:openingHours, feed_opening_hours)`,
  ).run(station);
}

export function upsertOsmStation(database, station) {
  getStatement(
    database,
    `INSERT INTO fuel_stations (id, lat, lng, osm_id, osm_source, osm_name, osm_brand, osm_address, osm_opening_hours)
     VALUES (:id, :lat, :lng, :osmId, :source, :name, :brand, :address, :openingHours)
     ON CONFLICT (id) DO UPDATE SET
       lat = :lat, lng = :lng, osm_id = :osmId, osm_source = :source, osm_name = :name, osm_brand = :brand,
       osm_address = :address, osm_opening_hours = :openingHours`,
  ).run(station);
}

export function clearOsmSource(database, stationId) {
  getStatement(database, 'UPDATE fuel_stations SET osm_source = NULL WHERE id = ?').run(stationId);
}
