import fs from 'node:fs';
import path from 'node:path';
import { DATABASE_FILE_NAME } from './database.js';

const DATA_ENTRY_NAMES = [
  DATABASE_FILE_NAME,
  `${DATABASE_FILE_NAME}-wal`,
  `${DATABASE_FILE_NAME}-shm`,
  'streets',
  'timetables',
];

/** Returns the names in `dataDirectory` that Wegwart wrote. Anything else there is the operator's. */
export function listDataEntries(dataDirectory) {
  return DATA_ENTRY_NAMES.filter(name => fs.existsSync(path.join(dataDirectory, name)));
}
