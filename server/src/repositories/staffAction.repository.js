import { getStatement } from '../config/database.js';

/** `staff` is `request.user`. Call it in the transaction that makes the change. */
export function insertStaffAction(
  database,
  { staff, targetType, targetId, action, detail = null, createdAt },
) {
  getStatement(
    database,
    `INSERT INTO staff_actions (staff_id, staff_name, target_type, target_id, action, detail, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
  ).run(staff.id, staff.displayName, targetType, targetId, action, detail, createdAt);
}

export function listStaffActions(database, { targetType, targetId }) {
  return getStatement(
    database,
    `SELECT staff_name AS staffName, action, detail, created_at AS createdAt
     FROM staff_actions WHERE target_type = ? AND target_id = ? ORDER BY id`,
  ).all(targetType, targetId);
}
