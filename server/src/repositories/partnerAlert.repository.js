import { getStatement } from '../config/database.js';

export function listAlertRows(database, userId) {
  return getStatement(
    database,
    `SELECT id, branch_id AS branchId, enabled, last_fired_at AS lastFiredAt
     FROM partner_alerts WHERE user_id = ? ORDER BY rowid`,
  )
    .all(userId)
    .map(row => ({ ...row, enabled: row.enabled === 1 }));
}

export function saveAlertRow(database, { id, userId, branchId, enabled, lastFiredAt }) {
  getStatement(
    database,
    `INSERT INTO partner_alerts (id, user_id, branch_id, enabled, last_fired_at) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET enabled = excluded.enabled, last_fired_at = excluded.last_fired_at`,
  ).run(id, userId, branchId, Number(enabled), lastFiredAt);
}

export function deleteAlertRow(database, alertId) {
  getStatement(database, 'DELETE FROM partner_alerts WHERE id = ?').run(alertId);
}
