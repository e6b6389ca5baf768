import polyline from '@mapbox/polyline';
import { MINUTE_MS } from '../config/constants';

const MAX_FLOW_AGE_MS = 30 * MINUTE_MS;
const MAX_LINE_COUNT = 150;

/** From the mildest level to the most severe. Width and dashes tell the levels apart without colour. */
export const FLOW_APPEARANCES = {
  free: { color: 'flowFree', width: 3 },
  slow: { color: 'flowSlow', width: 5 },
  jammed: { color: 'flowJammed', width: 7 },
  closed: { color: 'flowClosed', width: 5, isDashed: true },
};

const getSeverity = ({ level }) => Object.keys(FLOW_APPEARANCES).indexOf(level);

export function isFlowCurrent(measuredAt, nowMs) {
  return nowMs - Date.parse(measuredAt) <= MAX_FLOW_AGE_MS;
}

/** Decodes a polyline of the traffic API to `[lng, lat]` points. */
export function decodeTrafficLine(encodedLine) {
  return polyline.toGeoJSON(encodedLine).coordinates;
}

/** Joins adjoining segments of one level into `{ id, level, coordinates }`. Over the limit, the mildest lines are left out. */
export function createFlowLines(segments) {
  const lines = [];
  for (const segment of segments) {
    const coordinates = decodeTrafficLine(segment.polyline);
    const previousLine = lines[lines.length - 1];
    const previousEnd = previousLine?.coordinates[previousLine.coordinates.length - 1];
    if (previousLine?.level === segment.level && String(previousEnd) === String(coordinates[0])) {
      previousLine.coordinates.push(...coordinates.slice(1));
    } else {
      lines.push({ id: segment.id, level: segment.level, coordinates });
    }
  }
  return lines.sort((first, second) => getSeverity(first) - getSeverity(second)).slice(-MAX_LINE_COUNT);
}
