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

export function findLastImportRun(database, kind) {
  const row = getStatement(
    database,
    `SELECT source, counts_json AS countsJson, finished_at AS finishedAt
     FROM import_runs WHERE kind = ? ORDER BY finished_at DESC, id DESC LIMIT 1`,
  ).get(kind);
  return row && { source: row.source, counts: JSON.parse(row.countsJson), finishedAt: row.finishedAt };
}

export function countTableRows(database, tableName) {
  return getStatement(database, `SELECT count(*) FROM ${tableName}`).pluck().get();
}
