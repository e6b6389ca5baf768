import fs from 'node:fs/promises';
import openapiTypeScript, { astToString } from 'openapi-typescript';
import { loadApiDocument } from '../server/src/config/apiDocument.js';

await fs.writeFile('src/api/schema.d.ts', astToString(await openapiTypeScript(loadApiDocument())));
