import fs from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { OperatorError } from '../errors.js';

export const DATABASE_FILE_NAME = 'wegwart.sqlite';
export const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

const statementCaches = new WeakMap();

function applyMigrations(database) {
  database.exec('CREATE TABLE IF NOT EXISTS schema_migrations (file_name TEXT PRIMARY KEY) STRICT');
  const fileNames = fs.readdirSync(MIGRATIONS_DIRECTORY).filter(fileName => fileName.endsWith('.sql'));
  const selectApplied = database.prepare('SELECT file_name FROM schema_migrations').pluck();

  const unknownFileName = selectApplied.all().find(fileName => !fileNames.includes(fileName));
  if (unknownFileName) {
    throw new OperatorError(`The database was written by a newer release (migration ${unknownFileName})`);
  }

  const listPending = () => {
    const appliedFileNames = selectApplied.all();
    return fileNames.filter(fileName => !appliedFileNames.includes(fileName)).sort();
  };
  for (const fileName of listPending()) {
    runInTransaction(database, () => {
      // A second process that started at the same time may have applied it meanwhile.
      if (listPending().includes(fileName)) {
        database.exec(fs.readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8'));
        database.prepare('INSERT INTO schema_migrations VALUES (?)').run(fileName);
      }
    });
  }
}

/** Opens the main database in `dataDirectory`, creating and migrating it as needed. */
export function openDatabase(dataDirectory) {
  fs.mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  const database = new Database(path.join(dataDirectory, DATABASE_FILE_NAME));
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  applyMigrations(database);
  return database;
}

/** Returns the prepared statement for `sql`, compiled once per connection. */
export function getStatement(database, sql) {
  if (!statementCaches.has(database)) {
    statementCaches.set(database, new Map());
  }
  const statements = statementCaches.get(database);
  if (!statements.has(sql)) {
    statements.set(sql, database.prepare(sql));
  }
  return statements.get(sql);
}

/** Takes the write lock first, so that a read followed by a write cannot fail against a concurrent import. */
export function runInTransaction(database, operation) {
  return database.transaction(operation).immediate();
}
