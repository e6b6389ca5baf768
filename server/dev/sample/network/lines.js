import CheapRuler from 'cheap-ruler';
import KDBush from 'kdbush';

const CLIP_TOLERANCE_METERS = 8;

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

export const toPoint = ({ lat, lng }) => [lng, lat];

/** The direction of `coordinates` at the vertex `index`, in degrees from north. */
export function getBearingAt(coordinates, index) {
  const startIndex = Math.min(index, coordinates.length - 2);
  return ruler.bearing(coordinates[startIndex], coordinates[startIndex + 1]);
}

/** Indexes `items`, which have a `point`, and returns `(point, radiusMeters) => items`, nearest first. */
export function createProximitySearch(items) {
  const toMeters = ([lng, lat]) => [lng * ruler.kx, lat * ruler.ky];
  const index = new KDBush(items.length);
  items.forEach(item => index.add(...toMeters(item.point)));
  index.finish();
  return (point, radiusMeters) =>
    index
      .within(...toMeters(point), radiusMeters)
      .map(itemIndex => items[itemIndex])
      .sort((first, second) => ruler.distance(point, first.point) - ruler.distance(point, second.point));
}

/** Every vertex of `lines`, which have `coordinates`, as `{ point, index, line }`. */
export const listVertices = lines =>
  lines.flatMap(line => line.coordinates.map((point, index) => ({ point, index, line })));

function findBoundaryPoint(innerPoint, outerPoint, isInside) {
  if (ruler.distance(innerPoint, outerPoint) < CLIP_TOLERANCE_METERS) {
    return outerPoint;
  }
  const middle = [(innerPoint[0] + outerPoint[0]) / 2, (innerPoint[1] + outerPoint[1]) / 2];
  return isInside(middle)
    ? findBoundaryPoint(middle, outerPoint, isInside)
    : findBoundaryPoint(innerPoint, middle, isInside);
}

/** The parts of `points` for which `isInside` holds. Each overshoots slightly, so that it crosses a bordering road. */
export function clipLine(points, isInside) {
  const insideFlags = points.map(isInside);
  const parts = [];
  points.forEach((point, index) => {
    const wasInside = insideFlags[index - 1];
    if (insideFlags[index] && !wasInside) {
      parts.push(index === 0 ? [] : [findBoundaryPoint(point, points[index - 1], isInside)]);
    }
    if (insideFlags[index]) {
      parts.at(-1).push(point);
    } else if (wasInside) {
      parts.at(-1).push(findBoundaryPoint(points[index - 1], point, isInside));
    }
  });
  return parts.filter(part => part.length > 1);
}
