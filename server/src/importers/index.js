import fs from 'node:fs';
import path from 'node:path';
import { OperatorError } from '../errors.js';
import { insertImportRun } from '../repositories/importRun.repository.js';
import { importCameras } from './cameras.importer.js';
import { importChargers } from './chargers.importer.js';
import { importFuelPrices } from './fuelPrices.importer.js';
import { importGarages } from './garages.importer.js';
import { importGtfs } from './gtfs.importer.js';
import { importMembers } from './members.importer.js';
import { importOsm } from './osm.importer.js';
import { importPartners } from './partners.importer.js';
import { importTraffic } from './traffic.importer.js';
import { importTrafficFlow } from './trafficFlow.importer.js';
import { importZones } from './zones.importer.js';

/**
 * An importer is `async (context, options) => ({ counts, notices })`. `counts` maps a label to a number; `notices`
 * are lines for the operator. It throws an OperatorError that names the cause before it writes anything.
 */
const IMPORTERS = {
  osm: importOsm,
  'fuel-prices': importFuelPrices,
  garages: importGarages,
  chargers: importChargers,
  cameras: importCameras,
  partners: importPartners,
  members: importMembers,
  zones: importZones,
  'traffic-flow': importTrafficFlow,
  traffic: importTraffic,
  gtfs: importGtfs,
};

export const IMPORT_KINDS = Object.keys(IMPORTERS);

/**
 * @param context `{ config: { dataDirectory }, database, clock }`
 * @param options.fieldMap Our field name to the file's column name.
 * @param options.constants Our field name to a value for every row.
 * @param options.onProgress Receives `{ phase, completed, total }`.
 */
export async function runImport(context, kind, options) {
  const {
    filePath,
    source = path.basename(filePath),
    fieldMap = {},
    constants = {},
    allowRemovals = false,
    onProgress = () => {},
  } = options;
  if (!fs.statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
    throw new OperatorError(`${filePath} is not a file`);
  }

  const importFile = IMPORTERS[kind];
  const result = await importFile(context, {
    filePath,
    source,
    fieldMap,
    constants,
    allowRemovals,
    onProgress,
  });
  const finishedAt = context.clock.now().toISOString();
  insertImportRun(context.database, { kind, source, counts: result.counts, finishedAt });
  return result;
}
