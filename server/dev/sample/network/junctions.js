import { roundPoint, ruler } from './lines.js';

const CELL_SIZE_DEGREES = 0.004;
const MAX_STUB_LENGTH_METERS = 60;
const MAIN_HIGHWAYS = ['motorway', 'primary', 'secondary'];

/** An integer that is equal for points within about 10 cm. */
export const getPointKey = ([lng, lat]) => Math.round(lng * 1e6) * 1e8 + Math.round(lat * 1e6);

/** Minor streets pass under a motorway; every other crossing is a junction. */
function canMeet(first, second) {
  const highways = [first.highway, second.highway];
  return (
    first !== second &&
    (!highways.includes('motorway') || highways.every(type => MAIN_HIGHWAYS.includes(type)))
  );
}

function findIntersection({ start, end }, other) {
  const [deltaX, deltaY] = [end[0] - start[0], end[1] - start[1]];
  const [otherDeltaX, otherDeltaY] = [other.end[0] - other.start[0], other.end[1] - other.start[1]];
  const [gapX, gapY] = [other.start[0] - start[0], other.start[1] - start[1]];
  const determinant = deltaX * otherDeltaY - deltaY * otherDeltaX;
  const share = (gapX * otherDeltaY - gapY * otherDeltaX) / determinant;
  const otherShare = (gapX * deltaY - gapY * deltaX) / determinant;
  const isCrossing = share >= 0 && share <= 1 && otherShare >= 0 && otherShare <= 1;
  return isCrossing ? roundPoint([start[0] + share * deltaX, start[1] + share * deltaY]) : null;
}

function groupByCell(segments) {
  const cells = new Map();
  for (const segment of segments) {
    const [[west, east], [south, north]] = [0, 1].map(axis =>
      [Math.min, Math.max].map(pick =>
        Math.floor(pick(segment.start[axis], segment.end[axis]) / CELL_SIZE_DEGREES),
      ),
    );
    for (let x = west; x <= east; x += 1) {
      for (let y = south; y <= north; y += 1) {
        const cellKey = x * 100_000 + y;
        cells.set(cellKey, [...(cells.get(cellKey) ?? []), segment]);
      }
    }
  }
  return cells.values();
}

function insertCrossings(roads) {
  const segmentLists = roads.map(road =>
    road.coordinates
      .slice(1)
      .map((end, index) => ({ road, start: road.coordinates[index], end, crossings: [] })),
  );
  for (const segments of groupByCell(segmentLists.flat())) {
    segments.forEach((segment, index) => {
      for (const other of segments.slice(index + 1)) {
        const crossing = findIntersection(segment, other);
        if (crossing && canMeet(segment.road, other.road)) {
          segment.crossings.push(crossing);
          other.crossings.push(crossing);
        }
      }
    });
  }

  return roads.map((road, roadIndex) => {
    const points = segmentLists[roadIndex].flatMap(({ start, end, crossings }) => [
      ...crossings.sort((first, second) => ruler.distance(start, first) - ruler.distance(start, second)),
      end,
    ]);
    const coordinates = [road.coordinates[0], ...points]
      .map(roundPoint)
      .filter((point, index, all) => index === 0 || getPointKey(point) !== getPointKey(all[index - 1]));
    return { ...road, coordinates };
  });
}

function groupRoadsByPoint(roads) {
  const roadsByPointKey = new Map();
  for (const road of roads) {
    for (const pointKey of road.coordinates.map(getPointKey)) {
      roadsByPointKey.set(pointKey, [...(roadsByPointKey.get(pointKey) ?? []), road]);
    }
  }
  return roadsByPointKey;
}

function trimStubs(coordinates, isJunction) {
  const isStub = points => ruler.lineDistance(points) < MAX_STUB_LENGTH_METERS;
  const firstIndex = coordinates.findIndex(isJunction);
  const lastIndex = coordinates.findLastIndex(isJunction);
  return coordinates.slice(
    isStub(coordinates.slice(0, firstIndex + 1)) ? firstIndex : 0,
    isStub(coordinates.slice(lastIndex)) ? lastIndex + 1 : coordinates.length,
  );
}

/** Joins `roads` where they cross, trims short stubs and drops the roads that the first one does not lead to. */
export function connectRoads(roads) {
  const joinedRoads = insertCrossings(roads);
  const roadsByPointKey = groupRoadsByPoint(joinedRoads);
  const listRoadsAt = point => roadsByPointKey.get(getPointKey(point));

  const reachedRoads = new Set([joinedRoads[0]]);
  for (const road of reachedRoads) {
    road.coordinates.flatMap(listRoadsAt).forEach(other => reachedRoads.add(other));
  }
  return joinedRoads
    .filter(road => reachedRoads.has(road))
    .map(road => ({
      ...road,
      coordinates: trimStubs(road.coordinates, point => listRoadsAt(point).length > 1),
    }))
    .filter(road => road.coordinates.length > 1);
}
