import fs from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../..');

const readYaml = filePath => parse(fs.readFileSync(filePath, 'utf8'));

/** Returns openapi.yaml together with the paths and schemas of each area in openapi/. */
export function loadApiDocument() {
  const apiDocument = readYaml(path.join(SERVER_DIRECTORY, 'openapi.yaml'));
  const areaDirectory = path.join(SERVER_DIRECTORY, 'openapi');
  for (const fileName of fs.readdirSync(areaDirectory).sort()) {
    const area = readYaml(path.join(areaDirectory, fileName));
    for (const name of Object.keys(area.schemas ?? {})) {
      if (name in apiDocument.components.schemas) {
        throw new Error(`Schema ${name} in ${fileName} is already defined`);
      }
    }
    Object.assign(apiDocument.paths, area.paths);
    Object.assign(apiDocument.components.schemas, area.schemas);
  }
  return apiDocument;
}
