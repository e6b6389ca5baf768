import polyline from '@mapbox/polyline';
import { simplify } from '@turf/simplify';
import CheapRuler from 'cheap-ruler';
import { POLYLINE_PRECISION } from '../../routing/polylinePrecision.js';

// About 3 m.
const SIMPLIFY_TOLERANCE_DEGREES = 0.00003;

/**
 * Assigns each stop a segment of `line`, in order, with the least total distance.
 * The nearest segment alone would be wrong where a line passes a stop twice.
 */
function matchSegments(line, stopPoints) {
  const ruler = new CheapRuler(line[0][1], 'meters');
  const segmentCount = line.length - 1;
  const costsByStop = [];
  for (const point of stopPoints) {
    const previousCosts = costsByStop.at(-1) ?? new Float64Array(segmentCount);
    const costs = new Float64Array(segmentCount);
    let leastPreviousCost = Infinity;
    for (let index = 0; index < segmentCount; index += 1) {
      leastPreviousCost = Math.min(leastPreviousCost, previousCosts[index]);
      costs[index] = leastPreviousCost + ruler.pointToSegmentDistance(point, line[index], line[index + 1]);
    }
    costsByStop.push(costs);
  }

  const segmentIndexes = [];
  for (const costs of costsByStop.reverse()) {
    const allowedCosts = costs.subarray(0, (segmentIndexes[0] ?? segmentCount) + 1);
    segmentIndexes.unshift(allowedCosts.indexOf(allowedCosts.reduce((least, cost) => Math.min(least, cost))));
  }
  return segmentIndexes;
}

/** Cuts `shapePoints` (`[lng, lat]`) into one encoded polyline per pair of consecutive stops; null without a shape. */
export function cutShapeSections(shapePoints, stops) {
  if (new Set(shapePoints.map(String)).size < 2) {
    return null;
  }
  const line = simplify(
    { type: 'LineString', coordinates: shapePoints },
    { tolerance: SIMPLIFY_TOLERANCE_DEGREES },
  ).coordinates;
  const stopPoints = stops.map(({ lat, lng }) => [lng, lat]);
  const segmentIndexes = matchSegments(line, stopPoints);
  return stopPoints.slice(1).map((endPoint, index) => {
    const innerPoints = line.slice(segmentIndexes[index] + 1, segmentIndexes[index + 1] + 1);
    const coordinates = [stopPoints[index], ...innerPoints, endPoint];
    return polyline.fromGeoJSON({ type: 'LineString', coordinates }, POLYLINE_PRECISION);
  });
}
