const TILE_SIZE_POINTS = 256;

const getTileDegrees = zoom => 360 / 2 ** zoom;

/** The viewport that a map of `size` points shows at `camera`. It serves until the map reports its own, or without a map. */
export function estimateViewport({ lat, lng, zoom }, { width, height }) {
  const degreesPerPoint = getTileDegrees(zoom) / TILE_SIZE_POINTS;
  const halfWidth = (width / 2) * degreesPerPoint;
  const halfHeight = (height / 2) * degreesPerPoint * Math.cos((lat * Math.PI) / 180);
  return {
    center: { lat, lng },
    zoom,
    bounds: {
      west: lng - halfWidth,
      south: lat - halfHeight,
      east: lng + halfWidth,
      north: lat + halfHeight,
    },
  };
}

/** The `bbox` parameter for a viewport, widened to a grid so that a small pan needs no new request. */
export function getQueryBbox({ bounds, zoom }) {
  const gridDegrees = getTileDegrees(Math.floor(zoom));
  const roundDown = (value, limit) => Math.max(-limit, Math.floor(value / gridDegrees) * gridDegrees);
  const roundUp = (value, limit) => Math.min(limit, Math.ceil(value / gridDegrees) * gridDegrees);
  return [
    roundDown(bounds.west, 180),
    roundDown(bounds.south, 90),
    roundUp(bounds.east, 180),
    roundUp(bounds.north, 90),
  ]
    .map(value => value.toFixed(5))
    .join(',');
}
