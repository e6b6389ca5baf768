import { AUSTRIAN_TOWNS } from '../towns.js';
import { NETWORK_TOWNS } from './landUse.js';
import { createCurve, createProximitySearch, listVertices, ruler, toPoint } from './lines.js';
import { RAIL_LINES, VIENNA_STATION_POINTS } from './railLines.js';

const BUS_STOP_SPACING_METERS = 480;
const SHARED_STOP_DISTANCE_METERS = 140;
const MIN_BUS_LINE_LENGTH_METERS = 1500;
const BUS_COLOR = '0A295D';
const STATION_OFFSET_METERS = 250;

function createRailLines(findStreetVertices) {
  function createStop(stopName) {
    if (VIENNA_STATION_POINTS.has(stopName)) {
      return { name: stopName, point: VIENNA_STATION_POINTS.get(stopName) };
    }
    const town = [...NETWORK_TOWNS, ...AUSTRIAN_TOWNS].find(({ name }) => name.startsWith(stopName));
    const point = ruler.offset(toPoint(town), 0, STATION_OFFSET_METERS);
    const name = `${stopName} ${town.population > 50_000 ? 'Hauptbahnhof' : 'Bahnhof'}`;
    return { name, point: findStreetVertices(point, 1000)[0]?.point ?? point };
  }

  return RAIL_LINES.map(({ stopNames, ...line }) => {
    const stops = stopNames.map(createStop);
    const points = stops.map(stop => stop.point);
    return { ...line, stops, shape: createCurve(points, line.lineType === 'metro' ? 150 : 1500) };
  });
}

/** Pairs of roads that leave the centre of `city`, each pair joined into one course through it. */
function listCrossTownCourses(city, roads) {
  const isAtCenter = point => ruler.distance(point, city.point) < 1;
  const branches = roads
    .filter(road => road.roadRef && [road.coordinates[0], road.coordinates.at(-1)].some(isAtCenter))
    .map(({ coordinates }) => (isAtCenter(coordinates[0]) ? coordinates : coordinates.toReversed()))
    .map(coordinates => ruler.lineSliceAlong(0, city.radiusMeters, coordinates))
    .sort(
      (first, second) => ruler.bearing(city.point, first.at(-1)) - ruler.bearing(city.point, second.at(-1)),
    );
  const pairCount = Math.ceil(branches.length / 2);
  return branches
    .slice(0, pairCount)
    .map((branch, index) => [...branch.toReversed(), ...(branches[index + pairCount] ?? []).slice(1)]);
}

function createBusLines(city, roads, findStreetVertices) {
  const isVienna = city.name === 'Wien';
  const courses = isVienna
    ? roads.filter(road => road.town === city && road.highway === 'primary').map(road => road.coordinates)
    : listCrossTownCourses(city, roads);
  const cityStops = [];

  function findOrCreateStop(point) {
    const sharedStop = cityStops.find(
      stop => ruler.distance(stop.point, point) < SHARED_STOP_DISTANCE_METERS,
    );
    if (sharedStop) {
      return sharedStop;
    }
    const name = findStreetVertices(point, 400)
      .filter(({ line }) => line.highway !== 'primary')
      .map(({ line }) => (isVienna ? line.name : `${city.name} ${line.name}`))
      .find(candidate => !cityStops.some(stop => stop.name === candidate));
    if (!name) {
      return null;
    }
    cityStops.push({ name, point });
    return cityStops.at(-1);
  }

  return courses
    .filter(shape => ruler.lineDistance(shape) >= MIN_BUS_LINE_LENGTH_METERS)
    .map((shape, index) => {
      const stopCount = Math.floor(ruler.lineDistance(shape) / BUS_STOP_SPACING_METERS) + 1;
      const stops = Array.from({ length: stopCount }, (unused, stopIndex) =>
        findOrCreateStop(ruler.along(shape, stopIndex * BUS_STOP_SPACING_METERS)),
      );
      const name = isVienna ? `${index * 4 + 2}A` : String(index + 1);
      return { name, lineType: 'bus', color: BUS_COLOR, stops: [...new Set(stops.filter(Boolean))], shape };
    });
}

/** Rail lines, and bus lines along the main `roads`, as `{ name, lineType, color, stops: [{ name, point }], shape }`. */
export function createTransitLines(roads) {
  const findStreetVertices = createProximitySearch(listVertices(roads.filter(road => road.town)));
  const cities = NETWORK_TOWNS.filter(town => town.isCity);
  return [
    ...createRailLines(findStreetVertices),
    ...cities.flatMap(city => createBusLines(city, roads, findStreetVertices)),
  ];
}
