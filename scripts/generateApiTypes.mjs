import fs from 'node:fs/promises';
import openapiTypeScript, { astToString } from 'openapi-typescript';
import { loadApiDocument } from '../server/src/config/apiDocument.js';
import { listResponseShapes } from './responseShapes.mjs';

const apiDocument = loadApiDocument();
await fs.writeFile('src/api/schema.d.ts', astToString(await openapiTypeScript(apiDocument)));
await fs.writeFile(
  'src/api/responseShapes.json',
  `${JSON.stringify(listResponseShapes(apiDocument), null, 2)}\n`,
);
