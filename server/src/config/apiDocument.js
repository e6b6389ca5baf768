import fs from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';

export function loadApiDocument() {
  return parse(fs.readFileSync(path.join(import.meta.dirname, '../../openapi.yaml'), 'utf8'));
}
