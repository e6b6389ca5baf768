import CheapRuler from 'cheap-ruler';
import { getLineBounds } from './trafficLine.js';

const SECTION_SEGMENT_COUNT = 32;

/** Splits a route line into short sections, each with bounds that contain every point within `widthMeters`. */
export function splitIntoSections(coordinates, widthMeters) {
  const sections = [];
  let startMeters = 0;
  for (let index = 0; index < coordinates.length - 1; index += SECTION_SEGMENT_COUNT) {
    const line = coordinates.slice(index, index + SECTION_SEGMENT_COUNT + 1);
    const { west, south, east, north } = getLineBounds(line);
    const ruler = new CheapRuler((south + north) / 2, 'meters');
    const box = ruler.bufferBBox([west, south, east, north], widthMeters);
    const bounds = { west: box[0], south: box[1], east: box[2], north: box[3] };
    sections.push({ line, ruler, startMeters, widthMeters, bounds });
    startMeters += ruler.lineDistance(line);
  }
  return sections;
}

/** Returns the distance of `point` from the section's line, and the route distance of the nearest point on it. */
export function projectOntoSection({ line, ruler, startMeters }, point) {
  const { point: nearestPoint, index } = ruler.pointOnLine(line, point);
  return {
    offsetMeters: ruler.distance(point, nearestPoint),
    alongMeters: startMeters + ruler.lineDistance([...line.slice(0, index + 1), nearestPoint]),
  };
}

function isInBounds([lng, lat], { west, south, east, north }) {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

/** The `{ offsetMeters, alongMeters }` of the route's point nearest to `point`, or undefined outside the corridor. */
export function projectOntoRoute(sections, point) {
  const [nearest] = sections
    .filter(section => isInBounds(point, section.bounds))
    .map(section => projectOntoSection(section, point))
    .filter(projection => projection.offsetMeters <= sections[0].widthMeters)
    .sort((first, second) => first.offsetMeters - second.offsetMeters);
  return nearest;
}
