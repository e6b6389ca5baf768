import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { DATABASE_FILE_NAME, MIGRATIONS_DIRECTORY, openDatabase } from '../src/config/database.js';
import { listDataEntries } from '../src/config/dataDirectory.js';
import { listImportSources } from '../src/repositories/importRun.repository.js';
import { SAMPLE_SOURCE_PREFIX } from './sample/sampleImport.js';

const MARKER_FILE_NAME = 'sample-data.json';
const SOURCE_DIRECTORIES = [
  MIGRATIONS_DIRECTORY,
  path.join(import.meta.dirname, 'sample'),
  path.join(import.meta.dirname, '../src/importers'),
];

/** Changes with the code that produces the sample data, and monthly, because the data holds dates. */
function getSampleVersion(now) {
  const digest = createHash('sha256').update(`${now.getFullYear()}-${now.getMonth()}`);
  for (const directory of SOURCE_DIRECTORIES) {
    const fileNames = fs
      .readdirSync(directory, { recursive: true })
      .filter(fileName => path.extname(fileName));
    fileNames.sort().forEach(fileName => digest.update(fs.readFileSync(path.join(directory, fileName))));
  }
  return digest.digest('hex');
}

function hasOperatorImports(databasePath) {
  const database = new Database(databasePath);
  const sources = listImportSources(database);
  database.close();
  return sources.some(source => !source.startsWith(SAMPLE_SOURCE_PREFIX));
}

/**
 * Fills `config.dataDirectory` with sample data, or rebuilds outdated sample data.
 * `loadSamples(context)` writes that data. Returns false, changing nothing, when the directory holds an operator's data.
 */
export async function prepareSampleDirectory({ config, clock, loadSamples }) {
  const { dataDirectory } = config;
  const markerPath = path.join(dataDirectory, MARKER_FILE_NAME);
  const databasePath = path.join(dataDirectory, DATABASE_FILE_NAME);
  const marker = fs.existsSync(markerPath) ? JSON.parse(fs.readFileSync(markerPath, 'utf8')) : null;
  const hasDatabase = fs.existsSync(databasePath);
  const hasOperatorData = marker
    ? hasDatabase && hasOperatorImports(databasePath)
    : listDataEntries(dataDirectory).length > 0;
  if (hasOperatorData) {
    return false;
  }

  const version = getSampleVersion(clock.now());
  if (marker?.version === version && hasDatabase) {
    return true;
  }

  console.log(`Building sample data in ${dataDirectory}`);
  fs.mkdirSync(dataDirectory, { recursive: true });
  for (const name of listDataEntries(dataDirectory)) {
    fs.rmSync(path.join(dataDirectory, name), { recursive: true });
  }

  const database = openDatabase(dataDirectory);
  fs.writeFileSync(markerPath, JSON.stringify({ version: null }));
  await loadSamples({ config, database, clock });
  database.close();
  fs.writeFileSync(markerPath, JSON.stringify({ version }));
  return true;
}
