import { getStatement } from '../config/database.js';

const UNSET_CONFIG = {
  supportEmail: null,
  breakdownPhone: null,
  abroadPhone: null,
  memberServicePhone: null,
  privacyUrl: null,
};

export function getRemoteConfig(database) {
  const entries = getStatement(database, 'SELECT name, value FROM remote_config').raw().all();
  return { ...UNSET_CONFIG, ...Object.fromEntries(entries) };
}

export function saveRemoteConfig(database, values) {
  const statement = getStatement(
    database,
    'INSERT OR REPLACE INTO remote_config (name, value) VALUES (?, ?)',
  );
  for (const [name, value] of Object.entries(values)) {
    statement.run(name, value);
  }
}
