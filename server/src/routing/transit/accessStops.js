import { getDistanceMeters } from '../../utils/geometry.js';

const WALK_RADIUS_METERS = 1000;
const RURAL_WALK_RADIUS_METERS = 2500;
const MAX_WALK_STOP_COUNT = 60;
const BIKE_RADIUS_METERS = 6000;
const MAX_BIKE_STATION_COUNT = 3;
const GARAGE_RADIUS_METERS = 500;
const MIN_PART_METERS = 800;
const MAX_DETOUR_FACTOR = 1.5;
const RAIL_VEHICLES = ['rail', 'metro'];

const describeStop = ({ index, lat, lng }) => ({ stopIndex: index, lat, lng });

const isRailStop = stop =>
  stop.patternCalls.some(({ pattern }) => RAIL_VEHICLES.includes(pattern.line.vehicle));

/** Whether changing at `hub` leaves a real distance for both vehicles, without a long detour. */
function isOnTheWay(hub, { from, to }) {
  const firstMeters = getDistanceMeters(from, hub);
  const secondMeters = getDistanceMeters(hub, to);
  return (
    Math.min(firstMeters, secondMeters) >= MIN_PART_METERS &&
    firstMeters + secondMeters <= getDistanceMeters(from, to) * MAX_DETOUR_FACTOR
  );
}

/** The stops to consider on foot: the nearest ones, and every rail platform in range. The radius widens if need be. */
export function listWalkingStops(timetable, position) {
  const nearMatches = timetable.listStopsNear(position, WALK_RADIUS_METERS);
  const matches =
    nearMatches.length > 0 ? nearMatches : timetable.listStopsNear(position, RURAL_WALK_RADIUS_METERS);
  return matches
    .filter(({ stop }, rank) => rank < MAX_WALK_STOP_COUNT || isRailStop(stop))
    .map(({ stop }) => describeStop(stop));
}

/** The nearest stations worth cycling to: rail stations, or any where there is none. */
export function listBikeStations(timetable, { from, to }) {
  const stations = timetable
    .listStationsNear(from, BIKE_RADIUS_METERS)
    .map(({ station }) => station)
    .filter(station => isOnTheWay(station, { from, to }));
  const railStations = stations.filter(station => station.stops.some(isRailStop));
  return (railStations.length > 0 ? railStations : stations)
    .slice(0, MAX_BIKE_STATION_COUNT)
    .map(({ name, lat, lng, stops }) => ({ name, lat, lng, stops: stops.map(describeStop) }));
}

/** The `garages` beside a rail stop, or beside any stop if none is, each with its `stops`. */
export function listTransitGarages(timetable, { from, to, garages }) {
  const matches = garages
    .filter(garage => isOnTheWay(garage, { from, to }))
    .map(garage => ({
      garage,
      stops: timetable.listStopsNear(garage, GARAGE_RADIUS_METERS).map(({ stop }) => stop),
    }))
    .filter(({ stops }) => stops.length > 0);
  const railMatches = matches.filter(({ stops }) => stops.some(isRailStop));
  return (railMatches.length > 0 ? railMatches : matches).map(({ garage, stops }) => ({
    ...garage,
    stops: stops.map(describeStop),
  }));
}
