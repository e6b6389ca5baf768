import { getStatement } from '../config/database.js';

export function listFavourites(database, userId) {
  return getStatement(
    database,
    `SELECT id, target_type AS targetType, target_id AS targetId, created_at AS createdAt
     FROM favourites WHERE user_id = ? ORDER BY rowid`,
  ).all(userId);
}

/** Does nothing if the user has the target already. */
export function insertFavourite(database, favourite) {
  getStatement(
    database,
    `INSERT INTO favourites (id, user_id, target_type, target_id, created_at)
     VALUES (:id, :userId, :targetType, :targetId, :createdAt) ON CONFLICT DO NOTHING`,
  ).run(favourite);
}

export function deleteFavourite(database, { userId, targetType, targetId }) {
  getStatement(
    database,
    'DELETE FROM favourites WHERE user_id = ? AND target_type = ? AND target_id = ?',
  ).run(userId, targetType, targetId);
}
