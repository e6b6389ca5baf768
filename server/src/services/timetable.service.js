import path from 'node:path';
import { Piscina } from 'piscina';
import { UnavailableError } from '../errors.js';
import { listFeedFiles, listStops, readFeedFile } from '../repositories/timetable.repository.js';
import { groupStations } from '../routing/transit/stations.js';

const WORKER_PATH = path.join(import.meta.dirname, '../routing/transit/worker.js');
const MAX_QUEUED_TASK_COUNT = 128;
const RETIRED_WORKER_TIMEOUT_MS = 30_000;

const snapshotsByContext = new WeakMap();
const poolsByContext = new WeakMap();

/** The running worker pools, which stop when the context closes. */
function getPools(context) {
  if (!poolsByContext.has(context)) {
    poolsByContext.set(context, new Set());
    context.events.once('close', () => getPools(context).forEach(pool => stopPool(context, pool)));
  }
  return poolsByContext.get(context);
}

function startPool(context, filePaths) {
  const pool = new Piscina({
    filename: WORKER_PATH,
    workerData: { filePaths },
    minThreads: 1,
    maxThreads: 1,
  });
  pool.on('error', error => context.logger.error({ stack: error.stack }, 'timetable worker failed'));
  getPools(context).add(pool);
  return pool;
}

function stopPool(context, pool) {
  getPools(context).delete(pool);
  pool.destroy();
}

/** The feeds as they are on disk now. Requests that began on the previous snapshot finish on its worker. */
function getSnapshot(context) {
  const feedFiles = listFeedFiles(context.config.dataDirectory);
  const previousSnapshot = snapshotsByContext.get(context);
  if (previousSnapshot?.version !== feedFiles.version) {
    snapshotsByContext.set(context, feedFiles);
    if (previousSnapshot?.pool) {
      setTimeout(() => stopPool(context, previousSnapshot.pool), RETIRED_WORKER_TIMEOUT_MS).unref();
    }
  }
  return snapshotsByContext.get(context);
}

/**
 * Returns `runTask(name, parameters)`, which calls an export of worker.js, or null if no feed is imported.
 * Stop indexes are valid only among the calls of one returned function.
 */
export function connectToTimetable(context) {
  const snapshot = getSnapshot(context);
  if (snapshot.filePaths.length === 0) {
    return null;
  }
  snapshot.pool ??= startPool(context, snapshot.filePaths);
  return async function runTask(name, parameters) {
    if (snapshot.pool.queueSize >= MAX_QUEUED_TASK_COUNT) {
      throw new UnavailableError(
        'routing_busy',
        `${MAX_QUEUED_TASK_COUNT} timetable tasks are already queued`,
      );
    }
    return snapshot.pool.run(parameters, { name });
  };
}

/** Returns `{ name, lat, lng }` per station; the same array until a feed changes. */
export function listStations(context) {
  const snapshot = getSnapshot(context);
  snapshot.stations ??= groupStations(
    snapshot.filePaths.flatMap(filePath => readFeedFile(filePath, listStops)),
  ).map(({ name, lat, lng }) => ({ name, lat, lng }));
  return snapshot.stations;
}
