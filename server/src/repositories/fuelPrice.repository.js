import { getStatement } from '../config/database.js';

const PRICE_COLUMNS = 'station_id AS stationId, fuel_type AS fuelType, price_millis AS priceMillis';
const IS_PUBLISHED = 'deleted_at IS NULL AND publish_at <= :now';

/** Official prices and published reports newer than `since`, oldest first. */
export function listPricesSince(database, { since, now }) {
  return getStatement(
    database,
    `SELECT ${PRICE_COLUMNS}, 'official' AS source, reported_at AS reportedAt
     FROM official_prices WHERE reported_at > :since
     UNION ALL
     SELECT ${PRICE_COLUMNS}, 'user', created_at
     FROM price_reports WHERE ${IS_PUBLISHED} AND publish_at > :since AND created_at > :since
     ORDER BY reportedAt`,
  ).all({ since, now });
}

/** The instant at which the next pending report publishes itself, or null. */
export function findNextPublicationTime(database, now) {
  return getStatement(database, 'SELECT MIN(publish_at) FROM price_reports WHERE publish_at > ?')
    .pluck()
    .get(now);
}

/** The price changes after `since`, oldest first, preceded by the official price that was in effect then. */
export function listPriceChanges(database, { stationId, fuelType, since, now }) {
  return getStatement(
    database,
    `SELECT price_millis AS priceMillis, reported_at AS reportedAt FROM official_price_history
     WHERE station_id = :stationId AND fuel_type = :fuelType AND reported_at >= COALESCE(
       (SELECT MAX(reported_at) FROM official_price_history
        WHERE station_id = :stationId AND fuel_type = :fuelType AND reported_at <= :since), :since)
     UNION ALL
     SELECT price_millis, reported_at FROM official_prices
     WHERE station_id = :stationId AND fuel_type = :fuelType AND reported_at > :since
     UNION ALL
     SELECT price_millis, created_at FROM price_reports
     WHERE station_id = :stationId AND fuel_type = :fuelType AND created_at > :since AND ${IS_PUBLISHED}
     ORDER BY reportedAt`,
  ).all({ stationId, fuelType, since, now });
}

/** Does nothing when a newer price is stored. */
export function upsertOfficialPrice(database, price) {
  getStatement(
    database,
    `INSERT INTO official_prices (station_id, fuel_type, price_millis, reported_at)
     VALUES (:stationId, :fuelType, :priceMillis, :reportedAt)
     ON CONFLICT DO UPDATE SET price_millis = :priceMillis, reported_at = :reportedAt
     WHERE reported_at <= :reportedAt`,
  ).run(price);
}

/** Adds a history row unless the same price was already in effect at `reportedAt`. Returns whether it did. */
export function insertPriceChange(database, price) {
  const { changes } = getStatement(
    database,
    `INSERT OR REPLACE INTO official_price_history (station_id, fuel_type, reported_at, price_millis)
     SELECT :stationId, :fuelType, :reportedAt, :priceMillis
     WHERE :priceMillis IS NOT (
       SELECT price_millis FROM official_price_history
       WHERE station_id = :stationId AND fuel_type = :fuelType AND reported_at <= :reportedAt
       ORDER BY reported_at DESC LIMIT 1)`,
  ).run(price);
  return changes > 0;
}

/** Keeps the row that was in effect at `before`. */
export function deletePriceChangesBefore(database, { stationId, fuelType, before }) {
  getStatement(
    database,
    `DELETE FROM official_price_history
     WHERE station_id = :stationId AND fuel_type = :fuelType AND reported_at < (
       SELECT MAX(reported_at) FROM official_price_history
       WHERE station_id = :stationId AND fuel_type = :fuelType AND reported_at <= :before)`,
  ).run({ stationId, fuelType, before });
}
