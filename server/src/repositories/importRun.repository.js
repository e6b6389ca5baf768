import { getStatement } from '../config/database.js';

export function insertImportRun(database, { kind, source, counts, finishedAt }) {
  getStatement(
    database,
    'INSERT INTO import_runs (kind, source, counts_json, finished_at) VALUES (?, ?, ?, ?)',
  ).run(kind, source, JSON.stringify(counts), finishedAt);
}

export function listImportSources(database) {
  return getStatement(database, 'SELECT DISTINCT source FROM import_runs').pluck().all();
}
