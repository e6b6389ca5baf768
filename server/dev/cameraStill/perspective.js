export const STILL_WIDTH = 960;
export const STILL_HEIGHT = 540;
export const HORIZON_Y = 170;

const FOCAL_LENGTH_PIXELS = 900;
const CAMERA_HEIGHT_METERS = 8;

/**
 * Returns the projection of a camera on a gantry. It maps `[sideways, up, ahead]` in metres, relative to the road's
 * centre line, to `{ x, y, scale }` in pixels. `curvature` bends the road.
 */
export function createProjection({ cameraOffsetMeters, curvature }) {
  return ([sideways, up, ahead]) => {
    const scale = FOCAL_LENGTH_PIXELS / ahead;
    return {
      x: STILL_WIDTH / 2 + (sideways - cameraOffsetMeters + curvature * ahead ** 2) * scale,
      y: HORIZON_Y + (CAMERA_HEIGHT_METERS - up) * scale,
      scale,
    };
  };
}

export function drawPolygon(projectPoint, corners, fill, opacity = 1) {
  const points = corners.map(projectPoint).map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`);
  return `<polygon points="${points.join(' ')}" fill="${fill}" opacity="${opacity}"/>`;
}

/** A circle of `radiusMeters` that faces the camera, or with `flatness` below 1 lies on the ground. */
export function drawDisc(projectPoint, center, { radiusMeters, fill, flatness = 1 }) {
  const { x, y, scale } = projectPoint(center);
  const radius = radiusMeters * scale;
  return `<ellipse cx="${x}" cy="${y}" rx="${radius}" ry="${radius * flatness}" fill="${fill}"/>`;
}
