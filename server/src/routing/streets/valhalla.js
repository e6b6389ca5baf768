import fs from 'node:fs';
import path from 'node:path';

const BASE_CONFIG_PATH = path.join(import.meta.dirname, 'valhalla.json');

/** Resolves to the Valhalla binding, or to null on a platform for which the optional package has no binary. */
export function loadValhalla() {
  return import('@valhallajs/valhallajs').catch(() => null);
}

/** The configuration for the graph inside `directory`. */
export function createValhallaConfig(directory) {
  const config = JSON.parse(fs.readFileSync(BASE_CONFIG_PATH, 'utf8'));
  config.mjolnir.tile_dir = path.join(directory, 'graph');
  config.mjolnir.admin = path.join(directory, 'admin.sqlite');
  return config;
}
