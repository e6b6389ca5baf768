import { getStatement } from '../config/database.js';

// Each function takes `{ cutoff, limit }`, changes at most `limit` rows older than `cutoff`, and returns their count.

const countChanges = (database, sql, batch) => getStatement(database, sql).run(batch).changes;

/** Makes this connection overwrite what it deletes, which would otherwise stay in the file's free pages. */
export function enableSecureDelete(database) {
  database.pragma('secure_delete = ON');
}

/** The corrections go too, because they list earlier positions. */
export function clearBreakdownPositions(database, batch) {
  const sql = `UPDATE breakdown_cases SET lat = NULL, lng = NULL, accuracy_meters = NULL, address = NULL,
      location_description = NULL, corrections_json = '[]', version = version + 1
    WHERE rowid IN (SELECT rowid FROM breakdown_cases INDEXED BY breakdown_cases_with_position
      WHERE ended_at < :cutoff AND (lat IS NOT NULL OR location_description IS NOT NULL) LIMIT :limit)`;
  return countChanges(database, sql, batch);
}

export function clearAbroadPositions(database, batch) {
  const sql = `UPDATE abroad_cases SET lat = NULL, lng = NULL, version = version + 1
    WHERE rowid IN (SELECT rowid FROM abroad_cases INDEXED BY abroad_cases_with_position
      WHERE ended_at < :cutoff AND lat IS NOT NULL LIMIT :limit)`;
  return countChanges(database, sql, batch);
}

export function clearPatrolPositions(database, batch) {
  const sql = `UPDATE staff_actions SET detail = NULL
    WHERE id IN (SELECT id FROM staff_actions
      WHERE action = 'patrolMoved' AND detail IS NOT NULL AND created_at < :cutoff LIMIT :limit)`;
  return countChanges(database, sql, batch);
}

/** A report ended with its last staff action. Its photo is deleted by cascade. */
export function deleteEndedTrafficReports(database, batch) {
  const sql = `DELETE FROM traffic_reports WHERE id IN (SELECT id FROM traffic_reports AS report
    WHERE status IN ('closed', 'deleted') AND created_at < :cutoff AND NOT EXISTS (SELECT 1 FROM staff_actions
      WHERE target_type = 'trafficReport' AND target_id = report.id AND staff_actions.created_at >= :cutoff)
    LIMIT :limit)`;
  return countChanges(database, sql, batch);
}

export function deleteExpiredSessions(database, batch) {
  const sql =
    'DELETE FROM sessions WHERE id IN (SELECT id FROM sessions WHERE expires_at < :cutoff LIMIT :limit)';
  return countChanges(database, sql, batch);
}
