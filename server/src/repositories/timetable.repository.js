import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { getStatement } from '../config/database.js';

// Each GTFS feed is one SQLite file that is written once and replaced as a whole. Indexes count from 0 in each file.
const FEED_SCHEMA = `
  CREATE TABLE stops (stop_index INTEGER PRIMARY KEY, name TEXT, lat REAL, lng REAL, platform TEXT) STRICT;
  CREATE TABLE lines (line_index INTEGER PRIMARY KEY, name TEXT, vehicle TEXT, color TEXT) STRICT;
  CREATE TABLE services (service_index INTEGER PRIMARY KEY, calendar_json TEXT) STRICT;
  CREATE TABLE transfers (from_stop_index INTEGER, to_stop_index INTEGER, seconds INTEGER) STRICT;
  CREATE TABLE patterns (
    pattern_index INTEGER PRIMARY KEY, line_index INTEGER, calls_json TEXT, sections_json TEXT
  ) STRICT;
  CREATE TABLE trips (pattern_index INTEGER, service_index INTEGER, times_json TEXT) STRICT;`;

const getFeedDirectory = dataDirectory => path.join(dataDirectory, 'timetables');

export function getFeedPath(dataDirectory, source) {
  const sourceDigest = createHash('sha256').update(source).digest('hex').slice(0, 8);
  const readableName = source.replaceAll(/\W+/g, '-').slice(0, 60);
  return path.join(getFeedDirectory(dataDirectory), `${readableName}-${sourceDigest}.sqlite`);
}

/** `version` changes whenever a feed is added, replaced or removed. */
export function listFeedFiles(dataDirectory) {
  const directory = getFeedDirectory(dataDirectory);
  const fileNames = fs.existsSync(directory) ? fs.readdirSync(directory).sort() : [];
  const filePaths = fileNames
    .filter(name => name.endsWith('.sqlite'))
    .map(name => path.join(directory, name));
  const version = filePaths
    .map(filePath => fs.statSync(filePath))
    .map(({ ino, mtimeMs }) => `${ino}:${mtimeMs}`);
  return { filePaths, version: version.join() };
}

/** Creates `filePath` and returns what `writeFeed(database)` returns. The caller deletes the file after a failure. */
export async function writeFeedFile(filePath, writeFeed) {
  const database = new Database(filePath);
  try {
    database.exec(`BEGIN; ${FEED_SCHEMA}`);
    const result = await writeFeed(database);
    database.exec('COMMIT');
    return result;
  } finally {
    database.close();
  }
}

export function readFeedFile(filePath, readRows) {
  const database = new Database(filePath, { readonly: true });
  try {
    return readRows(database);
  } finally {
    database.close();
  }
}

export function insertStop(database, stop) {
  getStatement(database, 'INSERT INTO stops VALUES (:index, :name, :lat, :lng, :platform)').run(stop);
}

export function insertLine(database, line) {
  getStatement(database, 'INSERT INTO lines VALUES (:index, :name, :vehicle, :color)').run(line);
}

export function insertService(database, { index, ...calendar }) {
  getStatement(database, 'INSERT INTO services VALUES (?, ?)').run(index, JSON.stringify(calendar));
}

export function insertTransfer(database, transfer) {
  getStatement(database, 'INSERT INTO transfers VALUES (:fromStopIndex, :toStopIndex, :seconds)').run(
    transfer,
  );
}

export function insertPattern(database, { index, lineIndex, calls, sections }) {
  getStatement(database, 'INSERT INTO patterns VALUES (?, ?, ?, ?)').run(
    index,
    lineIndex,
    JSON.stringify(calls),
    JSON.stringify(sections),
  );
}

export function insertTrip(database, { patternIndex, serviceIndex, times }) {
  getStatement(database, 'INSERT INTO trips VALUES (?, ?, ?)').run(
    patternIndex,
    serviceIndex,
    JSON.stringify(times),
  );
}

export function countTrips(database) {
  return database.prepare('SELECT count(*) FROM trips').pluck().get();
}

export function listStops(database) {
  return database.prepare('SELECT name, lat, lng, platform FROM stops ORDER BY stop_index').all();
}

export function readFeed(database) {
  const selectRows = sql => database.prepare(sql).all();
  return {
    stops: listStops(database),
    lines: selectRows('SELECT name, vehicle, color FROM lines ORDER BY line_index'),
    services: selectRows('SELECT * FROM services ORDER BY service_index').map(row =>
      JSON.parse(row.calendar_json),
    ),
    transfers: selectRows(
      'SELECT from_stop_index AS fromStopIndex, to_stop_index AS toStopIndex, seconds FROM transfers ORDER BY rowid',
    ),
    patterns: selectRows('SELECT * FROM patterns ORDER BY pattern_index').map(row => ({
      lineIndex: row.line_index,
      calls: JSON.parse(row.calls_json),
      sections: JSON.parse(row.sections_json),
    })),
    trips: selectRows('SELECT * FROM trips ORDER BY rowid').map(row => ({
      patternIndex: row.pattern_index,
      serviceIndex: row.service_index,
      times: JSON.parse(row.times_json),
    })),
  };
}
