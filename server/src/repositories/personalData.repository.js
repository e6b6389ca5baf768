import { getStatement } from '../config/database.js';

const CREDENTIAL_TABLES = ['sessions'];

/** The tables whose rows belong to a row of `parentTable`: those deleted with it, and those with a `user_id`. */
function listOwnedTables(database, parentTable) {
  return getStatement(
    database,
    `SELECT tables.name AS tableName, keys."from" AS childColumn, keys."to" AS parentColumn
     FROM sqlite_schema AS tables, pragma_foreign_key_list(tables.name) AS keys
     WHERE tables.type = 'table' AND keys."table" = ? AND (keys.on_delete = 'CASCADE' OR keys."from" = 'user_id')`,
  )
    .all(parentTable)
    .filter(({ tableName }) => !CREDENTIAL_TABLES.includes(tableName));
}

function listOwnedRowQueries(database, parentTable, parentCondition) {
  return listOwnedTables(database, parentTable).flatMap(({ tableName, childColumn, parentColumn }) => {
    const condition = `${childColumn} IN (SELECT ${parentColumn} FROM ${parentTable} WHERE ${parentCondition})`;
    return [{ tableName, condition }, ...listOwnedRowQueries(database, tableName, condition)];
  });
}

/** Returns the user's rows by table name. It follows the foreign keys, so a new table is covered by itself. */
export function listPersonalRows(database, userId) {
  const entries = listOwnedRowQueries(database, 'users', 'id = ?').map(({ tableName, condition }) => [
    tableName,
    getStatement(database, `SELECT * FROM ${tableName} WHERE ${condition}`).all(userId),
  ]);
  return Object.fromEntries(entries);
}
