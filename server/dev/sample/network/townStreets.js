import { Delaunay } from 'd3-delaunay';
import { createRandom } from '../random.js';
import { isInLake, isInPark, isInRiver, NETWORK_TOWNS } from './landUse.js';
import { clipLine, createCurve, createProximitySearch, getBearingAt, listVertices, ruler } from './lines.js';
import { createStreetNameSource } from './streetNames.js';

const NEIGHBOURHOOD_RADIUS_METERS = 620;
const GOLDEN_ANGLE_DEGREES = 137.508;
const VERTEX_STEP_METERS = 90;
const MAIN_ROAD_CLEARANCE_METERS = 55;
const MIN_CROSSING_ANGLE_DEGREES = 16;
const MAX_BRIDGE_METERS = 100;
const MIN_STREET_LENGTH_METERS = 70;

function createBuiltUpTest(town, random) {
  const phase = random.nextNumber(0, 2 * Math.PI);
  return point => {
    const angle = (ruler.bearing(town.point, point) * Math.PI) / 180;
    const radiusShare = 1 + 0.08 * Math.sin(3 * angle + phase) + 0.05 * Math.sin(7 * angle + phase);
    return ruler.distance(town.point, point) < town.radiusMeters * radiusShare;
  };
}

/** Neighbourhood centres on a jittered sunflower spiral; each neighbourhood is the Voronoi cell of its centre. */
function createNeighbourhoods(town, random) {
  const count = Math.max(1, Math.round((town.radiusMeters / NEIGHBOURHOOD_RADIUS_METERS) ** 2));
  const centers = Array.from({ length: count }, (unused, index) => {
    const distanceMeters = NEIGHBOURHOOD_RADIUS_METERS * Math.sqrt(index) * random.nextNumber(0.97, 1.03);
    return ruler.destination(
      town.point,
      distanceMeters,
      index * GOLDEN_ANGLE_DEGREES + random.nextNumber(-3, 3),
    );
  });
  const toMeters = ([lng, lat]) => [(lng - town.lng) * ruler.kx, (lat - town.lat) * ruler.ky];
  const triangulation = Delaunay.from(centers.map(toMeters));
  const extentMeters = town.radiusMeters * 1.3;
  const voronoi = triangulation.voronoi([-extentMeters, -extentMeters, extentMeters, extentMeters]);
  return centers.map((center, index) => ({
    center,
    corners: voronoi.cellPolygon(index).map(([x, y]) => ruler.offset(town.point, x, y)),
    containsPoint: point => count === 1 || triangulation.find(...toMeters(point), index) === index,
  }));
}

/** Two families of gently bent, unevenly spaced lines, one of them along `bearing`. */
function createGridLines({ center, extentMeters, bearing }, random) {
  return [bearing, bearing + random.nextNumber(84, 96)].flatMap((lineBearing, familyIndex) => {
    const spacingMeters = familyIndex === 0 ? 125 : 175;
    const [phase, amplitudeMeters] = [random.nextNumber(0, 6), random.nextNumber(5, 30)];
    const lines = [];
    for (
      let offset = -extentMeters;
      offset < extentMeters;
      offset += spacingMeters * random.nextNumber(0.8, 1.25)
    ) {
      const line = [];
      for (let along = -extentMeters; along <= extentMeters; along += VERTEX_STEP_METERS) {
        const bend = amplitudeMeters * Math.sin(along / 330 + offset / 700 + phase);
        line.push(
          ruler.destination(ruler.destination(center, along, lineBearing), offset + bend, lineBearing + 90),
        );
      }
      lines.push(line);
    }
    return lines;
  });
}

function listBorders(neighbourhoods) {
  // Two cells list a shared edge in opposite directions; the eastward one is kept.
  return neighbourhoods.flatMap(({ corners }) =>
    corners
      .slice(1)
      .map((corner, index) => [corners[index], corner])
      .filter(([start, end]) => start[0] < end[0])
      .map(edge => createCurve(edge, VERTEX_STEP_METERS)),
  );
}

function createTownStreets(town, findMainRoadVertices) {
  const random = createRandom(`streets ${town.name} ${town.lat}`);
  const isBuiltUp = createBuiltUpTest(town, random);
  const getNextName = createStreetNameSource(random);
  const neighbourhoods = createNeighbourhoods(town, random);

  function isBesideMainRoad(point, bearing) {
    return findMainRoadVertices(point, MAIN_ROAD_CLEARANCE_METERS).some(({ line, index }) => {
      const angle = Math.abs(getBearingAt(line.coordinates, index) - bearing) % 180;
      return Math.min(angle, 180 - angle) < MIN_CROSSING_ANGLE_DEGREES;
    });
  }

  function createStreets(line, highway, isAllowed) {
    const bearing = ruler.bearing(line[0], line.at(-1));
    const isFree = point => !isInPark(point) && !isInLake(point) && !isBesideMainRoad(point, bearing);
    const parts = clipLine(line, point => isBuiltUp(point) && isAllowed(point) && isFree(point)).filter(
      part => highway === 'tertiary' || ruler.lineDistance(part) > MIN_STREET_LENGTH_METERS,
    );
    const name = parts.length > 0 && getNextName();
    return parts.map(coordinates => ({ highway, name, town, coordinates }));
  }

  const gridStreets = neighbourhoods.flatMap(({ center, corners, containsPoint }) => {
    const [vertex] = findMainRoadVertices(center, NEIGHBOURHOOD_RADIUS_METERS);
    const bearing = vertex
      ? getBearingAt(vertex.line.coordinates, vertex.index)
      : ruler.bearing(town.point, center);
    const cornerDistances = corners.map(corner => ruler.distance(center, corner));
    const extentMeters = Math.min(Math.max(...cornerDistances), NEIGHBOURHOOD_RADIUS_METERS * 2.2);
    return createGridLines({ center, extentMeters, bearing }, random).flatMap(line =>
      createStreets(line, 'residential', point => containsPoint(point) && !isInRiver(point)),
    );
  });
  // Borders bridge the narrow rivers, but do not run along them; only main roads cross the Danube.
  const getMaxBridgeMeters = line =>
    line.filter(point => isInRiver(point)).length > 2 ? 0 : MAX_BRIDGE_METERS;
  const borderStreets = listBorders(neighbourhoods).flatMap(line =>
    createStreets(line, 'tertiary', point => !isInRiver(point, { minWidthMeters: getMaxBridgeMeters(line) })),
  );
  return [...gridStreets, ...borderStreets];
}

/** The streets of every town. Each neighbourhood has a grid of its own, aligned with the nearest of `mainRoads`. */
export function createAllTownStreets(mainRoads) {
  const findMainRoadVertices = createProximitySearch(listVertices(mainRoads));
  return NETWORK_TOWNS.flatMap(town => createTownStreets(town, findMainRoadVertices));
}
