import { getPointKey } from './junctions.js';
import { NETWORK_TOWNS } from './landUse.js';
import { createProximitySearch, listVertices, ruler, toPoint } from './lines.js';
import { encodeOsmPbf } from './osmPbf.js';
import { VIENNA_DISTRICTS, VIENNA_PARKS } from './vienna.js';

const HOUSE_SPACING_METERS = 60;
const MAIN_ROAD_HOUSE_SPACING_METERS = 34;
const HOUSE_SETBACK_METERS = 14;
const MIN_CITY_POPULATION = 90_000;
const MIN_TOWN_POPULATION = 8000;

function getRoadTags({ highway, name, roadRef, town }) {
  const speedLimits = { motorway: '110', residential: '30' };
  return {
    highway,
    maxspeed: speedLimits[highway] ?? (town ? '40' : '70'),
    // One way stands for both carriageways.
    ...(highway === 'motorway' && { oneway: 'no' }),
    ...(name && { name }),
    ...(roadRef && { ref: roadRef }),
  };
}

function getPlaceType({ population, isCity }) {
  if (population >= MIN_CITY_POPULATION) {
    return 'city';
  }
  return isCity || population >= MIN_TOWN_POPULATION ? 'town' : 'village';
}

function listNamedNodes(roads) {
  const findStreetVertices = createProximitySearch(
    listVertices(roads.filter(road => road.town?.name === 'Wien')),
  );
  return [
    ...NETWORK_TOWNS.map(town => ({
      point: town.point,
      tags: { place: getPlaceType(town), name: town.name, population: String(town.population) },
    })),
    ...VIENNA_DISTRICTS.map(district => ({
      point: toPoint(district),
      tags: { place: 'suburb', name: district.name },
    })),
    ...VIENNA_PARKS.map(({ name, ring }) => ({
      point: findStreetVertices(ring[0], 1000)[0]?.point ?? ring[0],
      tags: { leisure: 'park', name, 'addr:city': 'Wien' },
    })),
  ];
}

/** Odd numbers on the left and even ones on the right, continuing over the parts of a street. */
function listHouseNodes(roads) {
  const lastNumbers = new Map();
  return roads
    .filter(road => road.town?.isCity)
    .flatMap(({ highway, name, town, coordinates }) => {
      const streetKey = `${name}, ${town.name}`;
      const spacingMeters = highway === 'primary' ? MAIN_ROAD_HOUSE_SPACING_METERS : HOUSE_SPACING_METERS;
      const houseCount = Math.floor(ruler.lineDistance(coordinates) / spacingMeters);
      const firstNumber = (lastNumbers.get(streetKey) ?? 0) + 1;
      lastNumbers.set(streetKey, firstNumber + houseCount - 1);

      return Array.from({ length: houseCount }, (unused, index) => {
        const houseNumber = firstNumber + index;
        const [point, nextPoint] = [0.5, 0.6].map(share =>
          ruler.along(coordinates, (index + share) * spacingMeters),
        );
        const sideBearing = ruler.bearing(point, nextPoint) + (houseNumber % 2 === 0 ? 90 : -90);
        return {
          point: ruler.destination(point, HOUSE_SETBACK_METERS, sideBearing),
          tags: { 'addr:street': name, 'addr:housenumber': String(houseNumber), 'addr:city': town.name },
        };
      });
    });
}

export function createOsmFile(roads) {
  const nodes = [];
  const nodeIdsByPointKey = new Map();
  const addNode = ({ point: [lng, lat], tags }) => nodes.push({ id: nodes.length + 1, lat, lng, tags });
  function getNodeId(point) {
    if (!nodeIdsByPointKey.has(getPointKey(point))) {
      addNode({ point });
      nodeIdsByPointKey.set(getPointKey(point), nodes.length);
    }
    return nodeIdsByPointKey.get(getPointKey(point));
  }

  const ways = roads.map((road, index) => ({
    id: index + 1,
    nodeIds: road.coordinates.map(getNodeId),
    tags: getRoadTags(road),
  }));
  [...listNamedNodes(roads), ...listHouseNodes(roads)].forEach(addNode);
  return encodeOsmPbf({ nodes, ways });
}
