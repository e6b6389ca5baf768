import { setImmediate } from 'node:timers/promises';
import { createAddressIndex, finishAddressIndex } from '../repositories/addressIndex.repository.js';
import { insertLocation } from '../repositories/locationSearch.repository.js';

const STOP_WEIGHT = 1;
const BATCH_ROW_COUNT = 500;

const indexesByStopList = new WeakMap();

async function buildStopIndex(stops) {
  const database = createAddressIndex(':memory:');
  for (const [index, { name, lat, lng }] of stops.entries()) {
    insertLocation(database, { type: 'stop', name, lat, lng, weight: STOP_WEIGHT });
    if (index % BATCH_ROW_COUNT === 0) {
      await setImmediate();
    }
  }
  finishAddressIndex(database);
  return database;
}

/** Resolves to an in-memory search index of `stops`, built once per array in batches that yield the event loop. */
export function getStopIndex(stops) {
  if (!indexesByStopList.has(stops)) {
    indexesByStopList.set(stops, buildStopIndex(stops));
  }
  return indexesByStopList.get(stops);
}
