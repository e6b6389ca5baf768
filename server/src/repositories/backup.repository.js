import Database from 'better-sqlite3';

// These open the file directly, because `openDatabase` would create or migrate it.
function useDatabaseFile(filePath, operation) {
  const database = new Database(filePath, { fileMustExist: true });
  try {
    return operation(database);
  } finally {
    database.close();
  }
}

/** Copies one consistent state without blocking writers. SQLite's backup API would restart after each write. */
export function copyDatabaseSnapshot(sourcePath, targetPath) {
  useDatabaseFile(sourcePath, database => database.prepare('VACUUM INTO ?').run(targetPath));
}

/** True while another connection has the database open: in WAL mode each holds a shared lock. */
export function isDatabaseInUse(filePath) {
  try {
    useDatabaseFile(filePath, database =>
      database.exec('PRAGMA busy_timeout = 0; PRAGMA locking_mode = EXCLUSIVE; BEGIN EXCLUSIVE; COMMIT'),
    );
    return false;
  } catch (error) {
    if (/^SQLITE_(BUSY|CORRUPT|NOTADB)/.test(error.code)) {
      return error.code.startsWith('SQLITE_BUSY');
    }
    throw error;
  }
}
