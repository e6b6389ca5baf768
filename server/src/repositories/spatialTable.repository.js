import { getStatement } from '../config/database.js';
import { getBoundsAround, getDistanceMeters } from '../utils/geometry.js';

/*
 * Queries shared by the tables of imported map objects. Such a table has the columns
 *   row_key INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, source TEXT NOT NULL, lat REAL NOT NULL, lng REAL NOT NULL
 * and an index `CREATE VIRTUAL TABLE <table>_bounds USING rtree (row_key, west, east, south, north)`.
 * `table`, `columns` and `condition` are constants of the calling module, never user input.
 */

const FIRST_SEARCH_RADIUS_METERS = 500;
const SEARCH_RADIUS_FACTOR = 4;

function convertToColumnName(propertyName) {
  return propertyName.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

/** Changes with every write to `table`, by this process or another. */
export function getLayerVersion(database, table) {
  return getStatement(database, 'SELECT version FROM layer_versions WHERE table_name = ?').pluck().get(table);
}

function incrementLayerVersion(database, table) {
  getStatement(
    database,
    'INSERT INTO layer_versions VALUES (?, 1) ON CONFLICT DO UPDATE SET version = version + 1',
  ).run(table);
}

export function listSourceIds(database, table, source) {
  return getStatement(database, `SELECT id FROM ${table} WHERE source = ?`).pluck().all(source);
}

export function findRowOwner(database, table, id) {
  return getStatement(database, `SELECT source, lat, lng FROM ${table} WHERE id = ?`).get(id);
}

/**
 * Each property of `row` fills the column of its snake_case name; `bounds` (default: the position) fills the index.
 * Returns "added", "updated" or "unchanged".
 */
export function upsertSpatialRow(database, table, { bounds, ...row }) {
  const isNew = findRowOwner(database, table, row.id) === undefined;
  const columns = Object.keys(row).map(convertToColumnName);
  const newValues = columns.map(column => `excluded.${column}`);
  const writtenRow = getStatement(
    database,
    `INSERT INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})
     ON CONFLICT (id) DO UPDATE SET (${columns}) = (${newValues}) WHERE (${columns}) IS NOT (${newValues})
     RETURNING row_key AS rowKey`,
  ).get(Object.values(row).map(value => (typeof value === 'boolean' ? Number(value) : value)));
  if (!writtenRow) {
    return 'unchanged';
  }
  getStatement(
    database,
    `INSERT OR REPLACE INTO ${table}_bounds VALUES (:rowKey, :west, :east, :south, :north)`,
  ).run({
    ...writtenRow,
    ...(bounds ?? { west: row.lng, east: row.lng, south: row.lat, north: row.lat }),
  });
  incrementLayerVersion(database, table);
  return isNew ? 'added' : 'updated';
}

export function deleteSpatialRow(database, table, id) {
  getStatement(
    database,
    `DELETE FROM ${table}_bounds WHERE row_key = (SELECT row_key FROM ${table} WHERE id = ?)`,
  ).run(id);
  getStatement(database, `DELETE FROM ${table} WHERE id = ?`).run(id);
  incrementLayerVersion(database, table);
}

/** Rows whose bounds intersect `bounds`, in a stable order. `columns` is a SELECT list, `condition` an SQL expression. */
export function listRowsInBounds(database, { table, columns, condition = 'TRUE' }, bounds) {
  return getStatement(
    database,
    `SELECT ${columns} FROM ${table}_bounds CROSS JOIN ${table} USING (row_key)
     WHERE east >= :west AND west <= :east AND north >= :south AND south <= :north AND (${condition})
     ORDER BY row_key`,
  ).all(bounds);
}

/** The `limit` nearest rows within `radiusMeters`, each with `distanceMeters`. `columns` must include lat and lng. */
export function listNearestRows(database, query, { position, radiusMeters, limit }) {
  let searchRadiusMeters = Math.min(FIRST_SEARCH_RADIUS_METERS, radiusMeters);
  for (;;) {
    const rows = listRowsInBounds(database, query, getBoundsAround(position, searchRadiusMeters));
    const nearRows = rows
      .map(row => Object.assign(row, { distanceMeters: Math.round(getDistanceMeters(position, row)) }))
      .filter(row => row.distanceMeters <= searchRadiusMeters);
    if (nearRows.length >= limit || searchRadiusMeters === radiusMeters) {
      return nearRows.sort((first, second) => first.distanceMeters - second.distanceMeters).slice(0, limit);
    }
    searchRadiusMeters = Math.min(searchRadiusMeters * SEARCH_RADIUS_FACTOR, radiusMeters);
  }
}

/** The rows with the given IDs; unknown IDs are left out. */
export function listRowsByIds(database, { table, columns }, ids) {
  return getStatement(
    database,
    `SELECT ${columns} FROM ${table} WHERE id IN (SELECT value FROM json_each(?)) ORDER BY row_key`,
  ).all(JSON.stringify(ids));
}
