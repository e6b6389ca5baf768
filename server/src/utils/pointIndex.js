import KDBush from 'kdbush';

/** Returns a function from `{ west, south, east, north }` to the `{ lat, lng }` points inside, in their given order. */
export function createPointIndex(points) {
  const tree = new KDBush(points.length);
  points.forEach(({ lat, lng }) => tree.add(lng, lat));
  tree.finish();

  return ({ west, south, east, north }) =>
    tree
      .range(west, south, east, north)
      .sort((first, second) => first - second)
      .map(index => points[index]);
}
