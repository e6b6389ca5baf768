import fs from 'node:fs';
import { loadApiDocument } from '../../server/src/config/apiDocument.js';

/** Parses the OpenAPI file once instead of once per test file. */
export default function writeApiDocument() {
  fs.mkdirSync('.cache', { recursive: true });
  fs.writeFileSync('.cache/openapi.json', JSON.stringify(loadApiDocument()));
}
