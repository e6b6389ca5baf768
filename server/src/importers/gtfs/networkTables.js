import { TIME_ZONE } from '../../config/clock.js';
import { OperatorError } from '../../errors.js';
import { readInteger, readNumber, readReference, readText, readUniqueId } from './fields.js';

const PLATFORM_LOCATION_TYPE = '0';
const TIMED_TRANSFER_TYPE = '1';
const MINIMUM_TIME_TRANSFER_TYPE = '2';
const IMPOSSIBLE_TRANSFER_TYPE = '3';
const MAX_TRANSFER_SECONDS = 86_400;
const TRANSFER_SCOPE_COLUMNS = ['from_route_id', 'to_route_id', 'from_trip_id', 'to_trip_id'];
const WINTER_AND_SUMMER_INSTANTS = [new Date('2027-01-15'), new Date('2027-07-15')];

// The basic route types, then the extended ones by their hundreds.
const VEHICLE_BY_ROUTE_TYPE = {
  0: 'tram',
  1: 'metro',
  2: 'rail',
  4: 'ferry',
  5: 'tram',
  6: 'cableway',
  7: 'cableway',
  12: 'metro',
  100: 'rail',
  300: 'rail',
  400: 'metro',
  500: 'metro',
  600: 'metro',
  900: 'tram',
  1000: 'ferry',
  1200: 'ferry',
  1300: 'cableway',
  1400: 'cableway',
};

function formatReferenceTimes(timeZone) {
  try {
    return WINTER_AND_SUMMER_INSTANTS.map(instant => instant.toLocaleString('en', { timeZone })).join();
  } catch {
    throw new OperatorError(`agency_timezone "${timeZone}" is not a known time zone`);
  }
}

export function checkAgencyTimeZones(archive) {
  return archive.readTable('agency.txt', ['agency_timezone'], row => {
    const timeZone = readText(row, 'agency_timezone');
    if (formatReferenceTimes(timeZone) !== formatReferenceTimes(TIME_ZONE)) {
      throw new OperatorError(`agency_timezone "${timeZone}" has other UTC offsets than ${TIME_ZONE}`);
    }
  });
}

/** Returns the platforms by `stop_id`. Each takes the name of its parent station, if it has one. */
export async function readStops(archive) {
  const namesById = new Map();
  const stops = new Map();
  await archive.readTable('stops.txt', ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'], row => {
    namesById.set(readUniqueId(row, 'stop_id', namesById), row.stop_name);
    if ((row.location_type ?? PLATFORM_LOCATION_TYPE) === PLATFORM_LOCATION_TYPE) {
      stops.set(row.stop_id, {
        index: stops.size,
        name: readText(row, 'stop_name'),
        lat: readNumber(row, 'stop_lat', -90, 90),
        lng: readNumber(row, 'stop_lon', -180, 180),
        platform: row.platform_code ?? null,
        parentId: row.parent_station,
      });
    }
  });
  for (const stop of stops.values()) {
    stop.name = namesById.get(stop.parentId) ?? stop.name;
  }
  return stops;
}

export async function readLines(archive) {
  const lines = new Map();
  await archive.readTable('routes.txt', ['route_id', 'route_type'], row => {
    const routeType = readInteger(row, 'route_type');
    lines.set(readUniqueId(row, 'route_id', lines), {
      index: lines.size,
      name: row.route_short_name ?? readText(row, 'route_long_name'),
      vehicle: VEHICLE_BY_ROUTE_TYPE[routeType < 100 ? routeType : routeType - (routeType % 100)] ?? 'bus',
      color: /^[0-9a-f]{6}$/i.test(row.route_color) ? `#${row.route_color.toUpperCase()}` : null,
    });
  });
  return lines;
}

function groupPlatformsById(stops) {
  const platformsById = new Map();
  for (const [stopId, stop] of stops) {
    platformsById.set(stopId, [stop]);
    if (stop.parentId) {
      platformsById.set(stop.parentId, [...(platformsById.get(stop.parentId) ?? []), stop]);
    }
  }
  return platformsById;
}

function readTransferSeconds(row) {
  if (row.transfer_type === IMPOSSIBLE_TRANSFER_TYPE) {
    return null;
  }
  return row.transfer_type === TIMED_TRANSFER_TYPE
    ? 0
    : readInteger(row, 'min_transfer_time', 0, MAX_TRANSFER_SECONDS);
}

const definesTransferTime = row =>
  [TIMED_TRANSFER_TYPE, IMPOSSIBLE_TRANSFER_TYPE].includes(row.transfer_type) ||
  (row.transfer_type === MINIMUM_TIME_TRANSFER_TYPE && row.min_transfer_time !== undefined);

/**
 * Returns the rules between platforms; `seconds` is null where a change is impossible.
 * Station rules come first, so that a rule for two of their platforms overrides them.
 */
export async function readTransfers(archive, stops) {
  const platformsById = groupPlatformsById(stops);
  const stationRules = [];
  const platformRules = [];
  let scopedRuleCount = 0;
  await archive.readTable('transfers.txt', ['transfer_type'], row => {
    if (TRANSFER_SCOPE_COLUMNS.some(column => row[column])) {
      scopedRuleCount += 1;
    } else if (definesTransferTime(row)) {
      const rules = stops.has(row.from_stop_id) && stops.has(row.to_stop_id) ? platformRules : stationRules;
      for (const from of readReference(row, 'from_stop_id', platformsById)) {
        for (const to of readReference(row, 'to_stop_id', platformsById)) {
          rules.push({ fromStopIndex: from.index, toStopIndex: to.index, seconds: readTransferSeconds(row) });
        }
      }
    }
  });
  return { transfers: [...stationRules, ...platformRules], scopedRuleCount };
}
