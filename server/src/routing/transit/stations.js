import { getDistanceMeters } from '../../utils/geometry.js';

const MAX_STATION_EXTENT_METERS = 500;

const getMean = values => values.reduce((sum, value) => sum + value, 0) / values.length;

/** Groups nearby platforms of the same name, across feeds. Returns `{ name, lat, lng, stops }` at their centre. */
export function groupStations(stops) {
  const groupsByName = new Map();
  for (const stop of stops) {
    const groups = groupsByName.get(stop.name) ?? [];
    const group = groups.find(
      ([firstStop]) => getDistanceMeters(firstStop, stop) <= MAX_STATION_EXTENT_METERS,
    );
    if (group) {
      group.push(stop);
    } else {
      groupsByName.set(stop.name, [...groups, [stop]]);
    }
  }
  return [...groupsByName.values()].flat().map(group => ({
    name: group[0].name,
    lat: Number(getMean(group.map(stop => stop.lat)).toFixed(6)),
    lng: Number(getMean(group.map(stop => stop.lng)).toFixed(6)),
    stops: group,
  }));
}
