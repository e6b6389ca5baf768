import { getStatement } from '../config/database.js';

const MAX_OWN_REPORT_COUNT = 200;
const REPORT_COLUMNS = `report.id, user_id AS userId, reference, type, lat, lng, text, status,
  event_id AS eventId, report.created_at AS createdAt,
  (SELECT '/traffic-reports/' || report_id || '/photo' FROM traffic_report_photos WHERE report_id = report.id)
    AS photoUri`;
const SELECT_REPORTS = `SELECT ${REPORT_COLUMNS} FROM traffic_reports AS report`;
const SELECT_REPORTS_WITH_AUTHOR = `SELECT ${REPORT_COLUMNS}, display_name AS authorName, email AS authorEmail
  FROM traffic_reports AS report JOIN users ON users.id = user_id`;
const STAFF_FILTER = `(@type IS NULL OR type = @type)
  AND (@status IS NULL OR status = @status OR (@status = 'open' AND status IN ('sent', 'received')))`;
const NEWEST_FIRST = 'ORDER BY report.created_at DESC, report.rowid DESC';

export function insertTrafficReport(database, report) {
  getStatement(
    database,
    `INSERT INTO traffic_reports (id, user_id, reference, idempotency_key, type, lat, lng, text, created_at)
     VALUES (@id, @userId, @reference, @idempotencyKey, @type, @lat, @lng, @text, @createdAt)`,
  ).run(report);
}

export function updateTrafficReportContent(database, report) {
  getStatement(
    database,
    'UPDATE traffic_reports SET type = @type, lat = @lat, lng = @lng, text = @text WHERE id = @id',
  ).run(report);
}

export function updateTrafficReportState(database, { id, status, eventId }) {
  const sql = 'UPDATE traffic_reports SET status = ?, event_id = ? WHERE id = ?';
  getStatement(database, sql).run(status, eventId, id);
}

export function findTrafficReport(database, id) {
  return getStatement(database, `${SELECT_REPORTS} WHERE id = ?`).get(id);
}

export function findTrafficReportByIdempotencyKey(database, { userId, idempotencyKey }) {
  const sql = `${SELECT_REPORTS} WHERE user_id = ? AND idempotency_key = ?`;
  return getStatement(database, sql).get(userId, idempotencyKey);
}

export function findTrafficReportWithAuthor(database, id) {
  return getStatement(database, `${SELECT_REPORTS_WITH_AUTHOR} WHERE report.id = ?`).get(id);
}

export function hasTrafficReportReference(database, reference) {
  return Boolean(getStatement(database, 'SELECT 1 FROM traffic_reports WHERE reference = ?').get(reference));
}

export function listTrafficReportsOfUser(database, userId) {
  const sql = `${SELECT_REPORTS} WHERE user_id = ? ${NEWEST_FIRST} LIMIT ${MAX_OWN_REPORT_COUNT}`;
  return getStatement(database, sql).all(userId);
}

export function countTrafficReportsSince(database, { userId, since }) {
  const sql = 'SELECT count(*) FROM traffic_reports WHERE user_id = ? AND created_at > ?';
  return getStatement(database, sql).pluck().get(userId, since);
}

export function listTrafficReportPage(database, { status = null, type = null, page, pageSize }) {
  const parameters = { status, type, pageSize, offset: (page - 1) * pageSize };
  const pageSql = `${SELECT_REPORTS_WITH_AUTHOR} WHERE ${STAFF_FILTER} ${NEWEST_FIRST} LIMIT @pageSize OFFSET @offset`;
  const countSql = `SELECT count(*) FROM traffic_reports WHERE ${STAFF_FILTER}`;
  return {
    items: getStatement(database, pageSql).all(parameters),
    totalCount: getStatement(database, countSql).pluck().get(parameters),
  };
}

export function insertTrafficReportPhoto(database, { reportId, jpeg }) {
  getStatement(database, 'INSERT INTO traffic_report_photos VALUES (?, ?)').run(reportId, jpeg);
}

export function findTrafficReportPhoto(database, reportId) {
  const sql = 'SELECT jpeg FROM traffic_report_photos WHERE report_id = ?';
  return getStatement(database, sql).pluck().get(reportId);
}

export function deleteTrafficReportPhoto(database, reportId) {
  getStatement(database, 'DELETE FROM traffic_report_photos WHERE report_id = ?').run(reportId);
}
