import CheapRuler from 'cheap-ruler';

/** Measures `[lng, lat]` points in metres at Austria's mean latitude. */
export const ruler = new CheapRuler(47.8, 'meters');

export const roundPoint = point => point.map(degrees => Math.round(degrees * 1e6) / 1e6);

/** Parses "lat,lng lat,lng" into `[lng, lat]` points. */
export function parsePoints(text) {
  return text
    .trim()
    .split(/\s+/)
    .map(pair => pair.split(',').map(Number).reverse());
}

function getTangent(points, index) {
  const previous = points[Math.max(index - 1, 0)];
  const next = points[Math.min(index + 1, points.length - 1)];
  const length = ruler.distance(previous, next);
  return [(next[0] - previous[0]) / length, (next[1] - previous[1]) / length];
}

/** A cubic Hermite curve through every one of `points`, with a vertex about every `stepMeters`. */
export function createCurve(points, stepMeters) {
  const curve = [points[0]];
  for (let index = 1; index < points.length; index += 1) {
    const [start, end] = [points[index - 1], points[index]];
    const [startTangent, endTangent] = [getTangent(points, index - 1), getTangent(points, index)];
    const length = ruler.distance(start, end);
    const stepCount = Math.ceil(length / stepMeters);
    for (let step = 1; step <= stepCount; step += 1) {
      const t = step / stepCount;
      const getAxisValue = axis =>
        start[axis] +
        (end[axis] - start[axis]) * t * t * (3 - 2 * t) +
        length * t * (1 - t) * (startTangent[axis] * (1 - t) - endTangent[axis] * t);
      curve.push(roundPoint([getAxisValue(0), getAxisValue(1)]));
    }
  }
  return curve;
}
