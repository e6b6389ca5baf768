import { getStatement } from '../config/database.js';

function convertRow(row) {
  return {
    id: row.id,
    name: row.name,
    from: { lat: row.from_lat, lng: row.from_lng, label: row.from_label },
    to: { lat: row.to_lat, lng: row.to_lng, label: row.to_label },
    modes: row.modes.split(','),
    createdAt: row.created_at,
  };
}

export function listSavedRoutes(database, userId) {
  return getStatement(database, 'SELECT * FROM saved_routes WHERE user_id = ? ORDER BY rowid DESC')
    .all(userId)
    .map(convertRow);
}

export function findSavedRoute(database, { routeId, userId }) {
  const row = getStatement(database, 'SELECT * FROM saved_routes WHERE id = ? AND user_id = ?').get(
    routeId,
    userId,
  );
  return row && convertRow(row);
}

export function insertSavedRoute(database, { id, userId, name, from, to, modes, createdAt }) {
  getStatement(
    database,
    `INSERT INTO saved_routes
       (id, user_id, name, from_lat, from_lng, from_label, to_lat, to_lng, to_label, modes, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
  ).run(id, userId, name, from.lat, from.lng, from.label, to.lat, to.lng, to.label, modes.join(), createdAt);
}

export function updateSavedRouteName(database, { routeId, name }) {
  getStatement(database, 'UPDATE saved_routes SET name = ? WHERE id = ?').run(name, routeId);
}

export function deleteSavedRouteRow(database, routeId) {
  getStatement(database, 'DELETE FROM saved_routes WHERE id = ?').run(routeId);
}
