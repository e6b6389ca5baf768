import CheapRuler from 'cheap-ruler';
import { listHousesInBounds, listRoadsInBounds } from '../repositories/addressIndex.repository.js';
import { getBoundsAround, getDistanceMeters } from '../utils/geometry.js';

const ROAD_CLASSES = ['motorway', 'primary', 'secondary', 'tertiary', 'minor', 'path'];
const MAX_ROAD_DISTANCE_METERS = 300;
const MAX_HOUSE_DISTANCE_METERS = 60;
const MAX_MOTORWAY_DISTANCE_METERS = 40;
// A hard shoulder lies this far from the mapped centre of the carriageway, often nearer to a parallel street.
const MOTORWAY_HALF_WIDTH_METERS = 15;

const compareDistances = (first, second) => first.distanceMeters - second.distanceMeters;

function listNearestRoads(addressIndex, position) {
  const ruler = new CheapRuler(position.lat, 'meters');
  const point = [position.lng, position.lat];
  const bounds = getBoundsAround(position, MAX_ROAD_DISTANCE_METERS);
  return listRoadsInBounds(addressIndex, bounds, ROAD_CLASSES)
    .filter(road => !road.isTunnel)
    .map(({ roadClass, name, town, coordinates }) => {
      const [lng, lat] = ruler.pointOnLine(coordinates, point).point;
      const type = roadClass === 'motorway' ? 'motorway' : 'street';
      return { type, name, town, lat, lng, distanceMeters: ruler.distance(point, [lng, lat]) };
    })
    .filter(road => road.distanceMeters <= MAX_ROAD_DISTANCE_METERS)
    .sort(compareDistances);
}

function findNearestHouse(addressIndex, position) {
  return listHousesInBounds(addressIndex, getBoundsAround(position, MAX_HOUSE_DISTANCE_METERS))
    .map(house => ({ ...house, type: 'address', distanceMeters: getDistanceMeters(position, house) }))
    .sort(compareDistances)[0];
}

function isOnMotorway(roads) {
  const motorway = roads.find(road => road.type === 'motorway');
  const limitMeters = roads[0]?.distanceMeters + MOTORWAY_HALF_WIDTH_METERS;
  return Boolean(motorway) && motorway.distanceMeters <= Math.min(limitMeters, MAX_MOTORWAY_DISTANCE_METERS);
}

/** Returns the motorway under `position`, else the nearest house or named road, as `{ type, name, town, lat, lng }`. */
export function findNearestFeature(addressIndex, position) {
  const roads = listNearestRoads(addressIndex, position);
  const namedRoads = roads.filter(road => road.name);
  if (isOnMotorway(roads)) {
    // A slip road usually has no name and takes that of its motorway. A long road has no single town.
    const motorway = namedRoads.find(road => road.type === 'motorway');
    return motorway && { ...motorway, town: null };
  }
  const feature = findNearestHouse(addressIndex, position) ?? namedRoads[0];
  return feature?.type === 'motorway' ? { ...feature, town: null } : feature;
}
