import { getStatement } from '../config/database.js';
import { STATION_ADDRESS_SQL, STATION_NAME_SQL } from './fuelStation.repository.js';

const OUTLIER_DEVIATION_PERCENT = 15;

const REPORT_COLUMNS = `price_reports.id, user_id AS userId, station_id AS stationId,
  ${STATION_NAME_SQL} AS stationName, ${STATION_ADDRESS_SQL} AS stationAddress,
  fuel_type AS fuelType, price_millis / 1000.0 AS priceEur,
  CASE WHEN deleted_at IS NOT NULL THEN 'deleted' WHEN publish_at > :now THEN 'pending' ELSE 'published' END AS status,
  price_reports.created_at AS createdAt, publish_at AS publishAt`;
const REPORT_TABLES = 'price_reports JOIN fuel_stations ON fuel_stations.id = station_id';

const DEVIATION_PERCENT = '100.0 * (price_millis - local_median_millis) / local_median_millis';
const STAFF_REPORTS = `(
  SELECT ${REPORT_COLUMNS}, users.display_name AS reporterName, users.email AS reporterEmail,
    local_median_millis / 1000.0 AS localMedianEur, ROUND(${DEVIATION_PERCENT}, 1) AS deviationPercent,
    COALESCE(ABS(${DEVIATION_PERCENT}) > ${OUTLIER_DEVIATION_PERCENT}, 0) AS isOutlier
  FROM ${REPORT_TABLES} JOIN users ON users.id = user_id)`;
const QUEUE_FILTER = `(:status IS NULL OR status = :status)
  AND (:fuelType IS NULL OR fuelType = :fuelType)
  AND (:isOutlier IS NULL OR isOutlier = :isOutlier)
  AND (:query = '' OR INSTR(LOWER(CONCAT_WS(' ', stationName, stationAddress, reporterName, reporterEmail)), LOWER(:query)))`;

const convertStaffRow = row => ({ ...row, isOutlier: Boolean(row.isOutlier) });

function getFilterParameters({ status = null, fuelType = null, isOutlier, query = '', now }) {
  return { status, fuelType, isOutlier: isOutlier === undefined ? null : Number(isOutlier), query, now };
}

export function insertPriceReport(database, report) {
  getStatement(
    database,
    `INSERT INTO price_reports
       (id, user_id, station_id, fuel_type, price_millis, local_median_millis, created_at, publish_at)
     VALUES (:id, :userId, :stationId, :fuelType, :priceMillis, :localMedianMillis, :createdAt, :publishAt)`,
  ).run(report);
}

/** Deleted reports count too. */
export function hasPriceReportSince(database, { userId, stationId, fuelType, since }) {
  const row = getStatement(
    database,
    'SELECT 1 FROM price_reports WHERE user_id = ? AND station_id = ? AND fuel_type = ? AND created_at > ?',
  ).get(userId, stationId, fuelType, since);
  return row !== undefined;
}

export function findPriceReport(database, { reportId, now }) {
  return getStatement(
    database,
    `SELECT ${REPORT_COLUMNS} FROM ${REPORT_TABLES} WHERE price_reports.id = :reportId`,
  ).get({ reportId, now });
}

/** Newest first. `now` is an ISO instant; the default `limit` returns all. */
export function listUserPriceReports(database, { userId, now, limit = -1 }) {
  return getStatement(
    database,
    `SELECT ${REPORT_COLUMNS} FROM ${REPORT_TABLES} WHERE user_id = :userId
     ORDER BY price_reports.created_at DESC, price_reports.rowid DESC LIMIT :limit`,
  ).all({ userId, now, limit });
}

export function findStaffPriceReport(database, { reportId, now }) {
  const row = getStatement(database, `SELECT * FROM ${STAFF_REPORTS} WHERE id = :reportId`).get({
    reportId,
    now,
  });
  return row && convertStaffRow(row);
}

export function listStaffPriceReports(database, filter, { limit, offset }) {
  return getStatement(
    database,
    `SELECT * FROM ${STAFF_REPORTS} WHERE ${QUEUE_FILTER}
     ORDER BY IIF(isOutlier AND status != 'deleted', ABS(deviationPercent), 0) DESC, createdAt DESC, id
     LIMIT :limit OFFSET :offset`,
  )
    .all({ ...getFilterParameters(filter), limit, offset })
    .map(convertStaffRow);
}

export function countStaffPriceReports(database, filter) {
  return getStatement(database, `SELECT COUNT(*) FROM ${STAFF_REPORTS} WHERE ${QUEUE_FILTER}`)
    .pluck()
    .get(getFilterParameters(filter));
}

export function markPriceReportPublished(database, { reportId, now }) {
  getStatement(database, 'UPDATE price_reports SET publish_at = ? WHERE id = ?').run(now, reportId);
}

export function markPriceReportDeleted(database, { reportId, now }) {
  getStatement(database, 'UPDATE price_reports SET deleted_at = ? WHERE id = ?').run(now, reportId);
}
