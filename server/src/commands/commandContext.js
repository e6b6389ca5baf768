import path from 'node:path';
import { systemClock } from '../config/clock.js';
import { openDatabase } from '../config/database.js';
import { loadStorageConfig } from '../config/environment.js';

/** Runs `operation(context)` on the database in DATA_DIRECTORY and closes it afterwards. */
export async function runWithContext(operation) {
  const config = loadStorageConfig(process.env);
  const database = openDatabase(config.dataDirectory);
  try {
    return await operation({ config, database, clock: systemClock });
  } finally {
    database.close();
  }
}

/** `npm run` changes to the package directory; a relative path refers to the directory the operator was in. */
export function resolveArgumentPath(argumentPath) {
  return path.resolve(process.env.INIT_CWD ?? '.', argumentPath);
}

export function printLine(text) {
  process.stdout.write(`${text}\n`);
}
