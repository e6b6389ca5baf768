import Database from 'better-sqlite3';
import { onTestFinished } from 'vitest';

/** Opens a second connection to the server's database, which closes with the current test. */
export function openSecondConnection({ database }) {
  const connection = new Database(database.name);
  onTestFinished(() => connection.close());
  return connection;
}

/** Returns a function whose result changes whenever the server has committed a write. */
export function watchCommits(server) {
  const connection = openSecondConnection(server);
  return () => connection.pragma('data_version', { simple: true });
}
