import { getStatement } from '../config/database.js';

/** Throws when the database cannot be read. */
export function checkDatabase(database) {
  getStatement(database, 'SELECT count(*) FROM schema_migrations').get();
}
