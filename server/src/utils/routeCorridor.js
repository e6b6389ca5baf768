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
    sections.push({ line, ruler, startMeters, bounds });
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
