import { LRUCache } from 'lru-cache';
import { createConnectionWindow } from './connectionWindow.js';
import { getServiceRange, listServiceActivity } from './serviceCalendar.js';
import { groupStations } from './stations.js';
import { createStopIndex } from './stopIndex.js';
import { createTransfers } from './transfers.js';

const MAX_CACHED_CONNECTION_COUNT = 12_000_000;
const MAX_CACHED_DATE_COUNT = 64;

/** Replaces the indexes within one feed by references, so that feeds can be concatenated. */
function linkFeed(feed) {
  const stops = feed.stops.map(stop => ({ ...stop, index: -1, station: null, patternCalls: [] }));
  const services = feed.services.map(service => ({ ...service, index: -1 }));
  const patterns = feed.patterns.map(({ lineIndex, calls, sections }) => ({
    line: feed.lines[lineIndex],
    calls: calls.map(({ stopIndex, canBoard, canAlight, headsign }) => ({
      stop: stops[stopIndex],
      canBoard,
      canAlight,
      headsign,
    })),
    sections,
    trips: [],
  }));
  for (const { patternIndex, serviceIndex, times } of feed.trips) {
    patterns[patternIndex].trips.push({ service: services[serviceIndex], times });
  }
  for (const pattern of patterns) {
    pattern.calls.forEach(({ stop }, callIndex) => stop.patternCalls.push({ pattern, callIndex }));
  }
  const transferRules = feed.transfers
    .map(rule => ({ from: stops[rule.fromStopIndex], to: stops[rule.toStopIndex], seconds: rule.seconds }))
    .filter(({ from, to }) => isServed(from) && isServed(to));
  return { stops: stops.filter(isServed), services, patterns, transferRules };
}

function isServed(stop) {
  return stop.patternCalls.length > 0;
}

function assignIndexes(items) {
  return items.map((item, index) => Object.assign(item, { index }));
}

/**
 * Joins the results of `readFeed` into one network. A pattern is a line's sequence of calls at stops;
 * each of its trips holds arrival and departure per call in `times`, in seconds of the service day.
 */
export function createTimetable(feeds) {
  const linkedFeeds = feeds.map(linkFeed);
  const stops = assignIndexes(linkedFeeds.flatMap(feed => feed.stops));
  const services = assignIndexes(linkedFeeds.flatMap(feed => feed.services));
  for (const station of groupStations(stops)) {
    station.stops.forEach(stop => Object.assign(stop, { station }));
  }
  const { listStopsNear, listStationsNear } = createStopIndex(stops);
  const transferRules = linkedFeeds.flatMap(feed => feed.transferRules);

  const activityCache = new LRUCache({
    max: MAX_CACHED_DATE_COUNT,
    memoMethod: date => listServiceActivity(services, date),
  });
  const windowCache = new LRUCache({
    max: MAX_CACHED_DATE_COUNT,
    maxSize: MAX_CACHED_CONNECTION_COUNT,
    sizeCalculation: window => window.departureTimes.length + 1,
    memoMethod: date => createConnectionWindow(timetable, date),
  });
  const timetable = {
    stops,
    patterns: linkedFeeds.flatMap(feed => feed.patterns),
    ...getServiceRange(services),
    transfers: createTransfers(stops, transferRules, listStopsNear),
    listStopsNear,
    listStationsNear,
    getServiceActivity: date => activityCache.memo(date),
    getConnectionWindow: date => windowCache.memo(date),
  };
  return timetable;
}
