import { Delaunay } from 'd3-delaunay';
import { createRandom } from '../random.js';
import { isInLake, NETWORK_TOWNS } from './landUse.js';
import { createCurve, roundPoint, ruler } from './lines.js';
import { VIENNA_MAIN_ROADS } from './vienna.js';

const VERTEX_STEP_METERS = 220;
const MAX_ROAD_LENGTH_METERS = 32_000;
const MAX_BEND_SHARE = 0.06;
// A road is left out where a third town offers a way round with legs shorter than this share of its length.
const BYPASS_LEG_SHARE = 0.87;
const MIN_MAIN_ROAD_POPULATION = 4000;

function listRoadEnds() {
  const radialEnds = VIENNA_MAIN_ROADS.filter(road => road.isRadial).map(road => ({
    point: road.coordinates.at(-1),
    population: MIN_MAIN_ROAD_POPULATION,
  }));
  return [...NETWORK_TOWNS, ...radialEnds];
}

function listNeighbourPairs(ends) {
  const triangulation = Delaunay.from(ends.map(({ point }) => [point[0] * ruler.kx, point[1] * ruler.ky]));
  const getDistance = (first, second) => ruler.distance(ends[first].point, ends[second].point);
  return ends.flatMap((end, index) => {
    const neighbours = [...triangulation.neighbors(index)];
    const hasBypass = other =>
      neighbours.some(
        third =>
          Math.max(getDistance(index, third), getDistance(third, other)) <
          getDistance(index, other) * BYPASS_LEG_SHARE,
      );
    return neighbours
      .filter(
        other => other > index && getDistance(index, other) < MAX_ROAD_LENGTH_METERS && !hasBypass(other),
      )
      .map(other => [end, ends[other]]);
  });
}

function createWindingCourse(start, end, random) {
  const lengthMeters = ruler.distance(start, end);
  const bearing = ruler.bearing(start, end);
  const bends = [0.25, 0.5, 0.75].map(share => {
    const offsetMeters = lengthMeters * random.nextNumber(-MAX_BEND_SHARE, MAX_BEND_SHARE);
    return ruler.destination(
      ruler.destination(start, lengthMeters * share, bearing),
      offsetMeters,
      bearing + 90,
    );
  });
  return createCurve([start, ...bends, end].map(roundPoint), VERTEX_STEP_METERS);
}

/** Roads between neighbouring towns. Vienna is reached through the ends of its radial roads. */
export function createCountryRoads() {
  const random = createRandom('country roads');
  return listNeighbourPairs(listRoadEnds())
    .filter(pair => pair.every(end => end.name !== 'Wien'))
    .map(([from, to], index) => {
      const isMainRoad = Math.max(from.population, to.population) >= MIN_MAIN_ROAD_POPULATION;
      return {
        highway: isMainRoad ? 'primary' : 'secondary',
        roadRef: isMainRoad ? `B${(index % 180) + 1}` : `L${(index % 800) + 100}`,
        coordinates: createWindingCourse(from.point, to.point, random),
      };
    })
    .filter(road => !road.coordinates.some(isInLake));
}
