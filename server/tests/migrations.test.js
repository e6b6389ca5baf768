import fs from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { expect, it, onTestFinished } from 'vitest';
import { DATABASE_FILE_NAME, MIGRATIONS_DIRECTORY, openDatabase } from '../src/config/database.js';
import { createTemporaryDirectory } from './faults/dataDirectory.js';

const FILE_NAMES = fs.readdirSync(MIGRATIONS_DIRECTORY).sort();

const listApplied = database => database.prepare('SELECT file_name FROM schema_migrations').pluck().all();

/** A database of the first release, with one user. */
function createOldDatabase() {
  const dataDirectory = createTemporaryDirectory();
  const database = new Database(path.join(dataDirectory, DATABASE_FILE_NAME));
  onTestFinished(() => database.close());
  database.exec(fs.readFileSync(path.join(MIGRATIONS_DIRECTORY, FILE_NAMES[0]), 'utf8'));
  database.exec(`PRAGMA journal_mode = WAL;
    CREATE TABLE schema_migrations (file_name TEXT PRIMARY KEY) STRICT;
    INSERT INTO schema_migrations VALUES ('${FILE_NAMES[0]}');
    INSERT INTO users (id, email, password_hash, display_name, created_at) VALUES ('u1', 'a@b.at', '', 'Anna', '')`);
  return { dataDirectory, database };
}

it('applies the pending migrations and keeps the data', () => {
  const { dataDirectory, database } = createOldDatabase();

  openDatabase(dataDirectory).close();

  expect(listApplied(database)).toEqual(FILE_NAMES);
  expect(database.prepare('SELECT display_name FROM users').pluck().all()).toEqual(['Anna']);
});

it('rolls a failed migration back as a whole', () => {
  const { dataDirectory, database } = createOldDatabase();
  database.exec('CREATE TABLE staff_actions (id INTEGER)');

  expect(() => openDatabase(dataDirectory)).toThrow('table staff_actions already exists');
  expect(listApplied(database)).toEqual([FILE_NAMES[0]]);
  expect(database.pragma('table_info(remote_config)')).toEqual([]);
});

it('refuses the database of a newer release', () => {
  const { dataDirectory, database } = createOldDatabase();
  database.exec("INSERT INTO schema_migrations VALUES ('9999_future.sql')");

  expect(() => openDatabase(dataDirectory)).toThrow('newer release (migration 9999_future.sql)');
});

it('opens a migrated database while another process holds the write lock', () => {
  const { dataDirectory, database } = createOldDatabase();
  openDatabase(dataDirectory).close();
  database.exec('BEGIN IMMEDIATE');

  expect(() => openDatabase(dataDirectory).close()).not.toThrow();
});

it('gives each migration a number of its own', () => {
  expect(new Set(FILE_NAMES.map(fileName => fileName.slice(0, 4))).size).toBe(FILE_NAMES.length);
});
