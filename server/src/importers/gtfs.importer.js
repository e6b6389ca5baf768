import fs from 'node:fs';
import path from 'node:path';
import { OperatorError } from '../errors.js';
import { createStagingTables, indexStagingTables } from '../repositories/gtfsStaging.repository.js';
import {
  countTrips,
  getFeedPath,
  insertLine,
  insertService,
  insertStop,
  insertTransfer,
  readFeedFile,
  writeFeedFile,
} from '../repositories/timetable.repository.js';
import { getServiceRange } from '../routing/transit/serviceCalendar.js';
import { getViennaDate } from '../utils/calendar.js';
import { openFeedArchive } from './gtfs/feedArchive.js';
import { checkAgencyTimeZones, readLines, readStops, readTransfers } from './gtfs/networkTables.js';
import { readServices, readTrips, stageShapes, stageStopTimes } from './gtfs/scheduleTables.js';
import { writeTrips } from './gtfs/tripPatterns.js';

const REQUIRED_TABLE_NAMES = ['agency.txt', 'stops.txt', 'routes.txt', 'trips.txt', 'stop_times.txt'];
const MAX_REMOVED_SHARE = 1 / 5;

function checkRequiredTables(archive) {
  const missingTableName = REQUIRED_TABLE_NAMES.find(tableName => !archive.hasTable(tableName));
  if (missingTableName) {
    throw new OperatorError(`The zip file is not a GTFS feed: ${missingTableName} is missing`);
  }
  if (!archive.hasTable('calendar.txt') && !archive.hasTable('calendar_dates.txt')) {
    throw new OperatorError('The feed has neither calendar.txt nor calendar_dates.txt');
  }
}

async function convertFeed(archive, database, onProgress) {
  checkRequiredTables(archive);
  await checkAgencyTimeZones(archive);
  const stops = await readStops(archive);
  const lines = await readLines(archive);
  const services = await readServices(archive);
  const trips = await readTrips(archive, { lines, services });
  const { transfers, scopedRuleCount } = await readTransfers(archive, stops);

  createStagingTables(database);
  const stopTimeCount = await stageStopTimes(archive, database, { trips, stops });
  await stageShapes(archive, database);
  indexStagingTables(database);

  stops.forEach(stop => insertStop(database, stop));
  lines.forEach(line => insertLine(database, line));
  services.forEach(service => insertService(database, service));
  transfers.forEach(transfer => insertTransfer(database, transfer));
  const skippedTripIds = writeTrips(database, {
    trips: [...trips.values()],
    stops: [...stops.values()],
    onProgress,
  });

  return {
    counts: {
      stops: stops.size,
      routes: lines.size,
      trips: countTrips(database),
      'stop times': stopTimeCount,
    },
    serviceRange: getServiceRange([...services.values()]),
    skippedTripIds,
    scopedRuleCount,
  };
}

function checkTripCount(tripCount, { feedPath, source, allowRemovals }) {
  if (tripCount === 0) {
    throw new OperatorError('The feed has no trip with at least two timed stops');
  }
  const previousCount = fs.existsSync(feedPath) && !allowRemovals ? readFeedFile(feedPath, countTrips) : 0;
  if (previousCount - tripCount > previousCount * MAX_REMOVED_SHARE) {
    throw new OperatorError(
      `The feed has ${tripCount} trips where source "${source}" has ${previousCount}; pass --allow-removals to replace it`,
    );
  }
}

function listNotices({ serviceRange, skippedTripIds, scopedRuleCount }, today) {
  return [
    `The timetable covers ${serviceRange.firstDate} to ${serviceRange.lastDate}`,
    serviceRange.lastDate < today && 'The timetable has expired',
    skippedTripIds.length > 0 &&
      `Skipped ${skippedTripIds.length} trips with missing or decreasing stop times (first trip_id: "${skippedTripIds[0]}")`,
    scopedRuleCount > 0 && `Ignored ${scopedRuleCount} rows of transfers.txt that name a route or trip`,
  ].filter(Boolean);
}

/** Builds the feed's timetable file aside, then renames it over the previous file of the same `source`. */
export async function importGtfs({ config, clock }, { filePath, source, allowRemovals, onProgress }) {
  const feedPath = getFeedPath(config.dataDirectory, source);
  const buildDirectory = `${feedPath}.build`;
  const buildPath = path.join(buildDirectory, String(process.pid));
  const archive = await openFeedArchive(filePath, onProgress);
  try {
    // A killed import leaves its build directory behind.
    fs.rmSync(buildDirectory, { recursive: true, force: true });
    fs.mkdirSync(buildDirectory, { recursive: true });
    const result = await writeFeedFile(buildPath, database => convertFeed(archive, database, onProgress));
    checkTripCount(result.counts.trips, { feedPath, source, allowRemovals });
    fs.renameSync(buildPath, feedPath);
    return { counts: result.counts, notices: listNotices(result, getViennaDate(clock.now())) };
  } finally {
    archive.close();
    fs.rmSync(buildDirectory, { recursive: true, force: true });
  }
}
