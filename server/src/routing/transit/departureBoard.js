import { getViennaDate } from '../../utils/calendar.js';
import { SEARCH_HORIZON_SECONDS } from './connectionWindow.js';
import { formatEpochSeconds, getArrivalTime, getDepartureTime, listServiceDays } from './serviceDays.js';

const STATION_RADIUS_METERS = 500;
const MAX_DEPARTURE_COUNT = 15;

const canDepart = ({ pattern, callIndex }) =>
  pattern.calls[callIndex].canBoard && callIndex < pattern.calls.length - 1;

function listStationEvents(station, serviceDays, fromEpochSeconds) {
  const events = [];
  for (const { pattern, callIndex } of station.stops.flatMap(stop => stop.patternCalls).filter(canDepart)) {
    for (const { startEpochSeconds, activity } of serviceDays) {
      for (const trip of pattern.trips) {
        const waitSeconds = startEpochSeconds + getDepartureTime(trip, callIndex) - fromEpochSeconds;
        if (activity[trip.service.index] && waitSeconds >= 0 && waitSeconds <= SEARCH_HORIZON_SECONDS) {
          events.push({ pattern, callIndex, trip, startEpochSeconds, waitSeconds });
        }
      }
    }
  }
  return events.sort((first, second) => first.waitSeconds - second.waitSeconds);
}

function describeDeparture({ pattern, callIndex, trip, startEpochSeconds }) {
  const { stop, headsign } = pattern.calls[callIndex];
  return {
    line: pattern.line.name,
    vehicle: pattern.line.vehicle,
    color: pattern.line.color,
    headsign,
    platform: stop.platform,
    arriveAt: formatEpochSeconds(startEpochSeconds + getArrivalTime(trip, callIndex)),
    departAt: formatEpochSeconds(startEpochSeconds + getDepartureTime(trip, callIndex)),
  };
}

/** Two feeds may both contain a trip; it is listed once. */
function listNextDepartures(events) {
  const departuresByKey = new Map();
  for (const event of events) {
    if (departuresByKey.size === MAX_DEPARTURE_COUNT) {
      break;
    }
    const departure = describeDeparture(event);
    departuresByKey.set(JSON.stringify(departure), departure);
  }
  return [...departuresByKey.values()];
}

/** The stations with a platform within 500 m, nearest first, each with its next departures within 24 hours. */
export function listStationDepartures(timetable, { position, epochSeconds }) {
  const serviceDays = listServiceDays(timetable, getViennaDate(epochSeconds * 1000));
  return timetable.listStationsNear(position, STATION_RADIUS_METERS).map(({ station, distanceMeters }) => ({
    name: station.name,
    lat: station.lat,
    lng: station.lng,
    distanceMeters: Math.round(distanceMeters),
    departures: listNextDepartures(listStationEvents(station, serviceDays, epochSeconds)),
  }));
}
