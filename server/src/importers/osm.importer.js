import fs from 'node:fs';
import { AddressIndexBuilder } from '../geocoding/addressIndexBuilder.js';
import { isIndexed } from '../geocoding/osmTags.js';
import { buildStreetGraph } from '../routing/streets/graphBuilder.js';
import {
  createBuildDirectory,
  publishStreetData,
  readStreetManifest,
} from '../routing/streets/streetData.js';
import { loadValhalla } from '../routing/streets/valhalla.js';
import { chargerHandler } from './osm/chargers.js';
import { fuelStationHandler } from './osm/fuelStations.js';
import { garageHandler } from './osm/garages.js';
import { readOsmObjects } from './osm/objectReader.js';
import { checkRemovalShare } from './records/index.js';

/**
 * A handler is `{ matchesTags(tags), prepareImport(context, objects, options) }`, with objects as
 * `{ osmId, lat, lng, tags }`. `prepareImport` validates without writing, and returns the function that writes and
 * returns `{ counts, notices }`.
 */
const HANDLERS = [fuelStationHandler, chargerHandler, garageHandler];

async function readFile({ filePath, directory, onProgress }) {
  const objectLists = HANDLERS.map(() => []);
  const indexBuilder = new AddressIndexBuilder(directory);
  function collectObject(object, points) {
    indexBuilder.addObject(object, points);
    HANDLERS.forEach((handler, index) => {
      if (handler.matchesTags(object.tags)) {
        objectLists[index].push(object);
      }
    });
  }

  try {
    await readOsmObjects(filePath, {
      matchesTags: tags => isIndexed(tags) || HANDLERS.some(handler => handler.matchesTags(tags)),
      onObject: collectObject,
      onProgress,
    });
    return { objectLists, counts: indexBuilder.finishIndex(onProgress) };
  } finally {
    indexBuilder.close();
  }
}

function checkRemovals(previousManifest, counts, { source, allowRemovals }) {
  if (previousManifest?.source !== source) {
    return;
  }
  for (const label of ['roads', 'addresses']) {
    const existingCount = previousManifest.counts[label];
    checkRemovalShare({
      removedCount: existingCount - counts[label],
      existingCount,
      source,
      allowRemovals,
      label,
    });
  }
}

function listStreetNotices({ hasStreetData, hasGraph, previousManifest, source }) {
  if (!hasStreetData) {
    return ['The file has no roads or addresses; the street data is unchanged.'];
  }
  const notices = [];
  if (!hasGraph) {
    notices.push(
      'Skipped the street graph, which needs roads and a Valhalla binary for this platform. ' +
        'Car, bike and walking routes are unavailable.',
    );
  }
  if (previousManifest && previousManifest.source !== source) {
    notices.push(`Replaced the streets and addresses of source "${previousManifest.source}".`);
  }
  return notices;
}

async function importIntoDirectory(context, directory, options) {
  const { filePath, source, onProgress } = options;
  const previousManifest = readStreetManifest(context.config);
  const { objectLists, counts } = await readFile({ filePath, directory, onProgress });
  checkRemovals(previousManifest, counts, options);
  const hasGraph = counts.roads > 0 && Boolean(await loadValhalla());
  if (hasGraph) {
    await buildStreetGraph({ filePath, directory, onProgress });
  }

  const writers = [];
  for (const [index, handler] of HANDLERS.entries()) {
    writers.push(await handler.prepareImport(context, objectLists[index], options));
  }
  const results = [];
  for (const writeObjects of writers) {
    results.push(await writeObjects());
  }

  const hasStreetData = counts.roads + counts.addresses > 0;
  if (hasStreetData) {
    publishStreetData(context.config, directory, { source, hasGraph, counts });
  }
  return {
    counts: Object.assign({}, counts, ...results.map(result => result.counts)),
    notices: [
      ...listStreetNotices({ hasStreetData, hasGraph, previousManifest, source }),
      ...results.flatMap(result => result.notices ?? []),
    ],
  };
}

/** Imports an .osm.pbf file. The street graph and the address index are built aside and published last. */
export async function importOsm(context, options) {
  const directory = createBuildDirectory(context.config);
  try {
    return await importIntoDirectory(context, directory, options);
  } finally {
    fs.rmSync(directory, { recursive: true, force: true });
  }
}
