import fs from 'node:fs/promises';
import path from 'node:path';
import { runImport } from '../../src/importers/index.js';

export const SAMPLE_SOURCE_PREFIX = 'wegwart-sample:';

/** Writes `content` to a file named `fileName` and loads it through the importer that real data takes. */
export async function importSampleFile(context, kind, { fileName, content }) {
  const filePath = path.join(context.config.dataDirectory, 'sample-files', fileName);
  await fs.mkdir(path.dirname(filePath), { recursive: true });
  await fs.writeFile(filePath, content);
  return runImport(context, kind, { filePath, source: SAMPLE_SOURCE_PREFIX + fileName, allowRemovals: true });
}
