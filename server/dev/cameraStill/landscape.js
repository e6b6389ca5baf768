import { drawDisc, drawPolygon, HORIZON_Y, STILL_HEIGHT, STILL_WIDTH } from './perspective.js';

const ROAD_DISTANCES = Array.from({ length: 40 }, (value, index) => 16 * 1.095 ** index);
const SIDES = [-1, 1];

/** A band along the road between two `[sideways, up]` edges. */
function drawBand(projectPoint, [firstEdge, secondEdge], fill, opacity) {
  const corners = [
    ...ROAD_DISTANCES.map(ahead => [...firstEdge, ahead]),
    ...ROAD_DISTANCES.toReversed().map(ahead => [...secondEdge, ahead]),
  ];
  return drawPolygon(projectPoint, corners, fill, opacity);
}

function drawRidge(random, maxHeight, fill) {
  let height = random.nextNumber(0, maxHeight);
  const points = Array.from({ length: STILL_WIDTH / 12 + 1 }, (value, index) => {
    height += random.nextNumber(-1, 1) * maxHeight * 0.11 + (maxHeight * 0.6 - height) * 0.04;
    return `${index * 12},${HORIZON_Y - Math.abs(height)}`;
  });
  return `<polygon points="0,${HORIZON_Y + 9} ${points.join(' ')} ${STILL_WIDTH},${HORIZON_Y + 9}" fill="${fill}"/>`;
}

function drawCarriageway(projectPoint, side, palette) {
  const drawStripe = (from, to, fill, opacity) =>
    drawBand(
      projectPoint,
      [
        [side * from, 0],
        [side * to, 0],
      ],
      fill,
      opacity,
    );
  const dashes = Array.from({ length: 24 }, (value, index) => {
    const ahead = 17 + index * 15;
    const [left, right] = [side * 5.15, side * 5.33];
    const corners = [
      [left, 0, ahead],
      [right, 0, ahead],
      [right, 0, ahead + 6],
      [left, 0, ahead + 6],
    ];
    return drawPolygon(projectPoint, corners, palette.marking);
  });
  return [
    drawStripe(0.9, 11.8, palette.asphalt),
    ...[2.3, 3.9, 6, 7.6].map(track => drawStripe(track, track + 0.6, 'black', 0.07)),
    drawStripe(1.4, 1.6, palette.marking),
    drawStripe(8.9, 9.15, palette.marking),
    ...dashes,
  ];
}

function drawGuardRail(projectPoint, sideways, palette) {
  const posts = Array.from({ length: 45 }, (value, index) => {
    const ahead = 18 + index * 4;
    const corners = [
      [sideways, 0],
      [sideways + 0.1, 0],
      [sideways + 0.1, 0.7],
      [sideways, 0.7],
    ];
    return drawPolygon(
      projectPoint,
      corners.map(corner => [...corner, ahead]),
      palette.asphalt,
    );
  });
  return [
    ...posts,
    drawBand(
      projectPoint,
      [
        [sideways, 0.45],
        [sideways + 0.15, 0.8],
      ],
      palette.rail,
    ),
  ];
}

function drawTree(projectPoint, random, ahead, palette) {
  const sideways = random.pickItem(SIDES) * random.nextNumber(18, 26 + ahead * 0.45);
  const height = random.nextNumber(7, 13);
  const fill = random.pickItem(palette.trees);
  const tiers = [0, 1, 2, 3, 4].map(tier => {
    const base = height * (0.05 + tier * 0.17);
    const radius = height * (0.27 - tier * 0.045);
    const corners = [
      [sideways - radius, base, ahead],
      [sideways + radius, base, ahead],
      [sideways, base + height * 0.34, ahead],
    ];
    return drawPolygon(projectPoint, corners, fill);
  });
  const shadow = { radiusMeters: height * 0.4, fill: 'url(#shadow)', flatness: 0.2 };
  return [drawDisc(projectPoint, [sideways, 0, ahead], shadow), ...tiers];
}

/** SVG elements for the sky, the mountains, the forest and the empty motorway. */
export function drawLandscape(projectPoint, random, palette) {
  const treeDistances = Array.from({ length: 260 }, (value, index) => 760 * 0.989 ** index);
  return [
    `<rect width="${STILL_WIDTH}" height="${HORIZON_Y}" fill="url(#sky)"/>`,
    drawRidge(random, random.nextNumber(50, 130), palette.farRidge),
    drawRidge(random, 45, palette.nearRidge),
    `<rect y="${HORIZON_Y + 6}" width="${STILL_WIDTH}" height="${STILL_HEIGHT}" fill="url(#ground)"/>`,
    ...SIDES.flatMap(side => drawCarriageway(projectPoint, side, palette)),
    ...[-12.2, -0.6, 0.5, 12.2].flatMap(sideways => drawGuardRail(projectPoint, sideways, palette)),
    ...treeDistances.flatMap(ahead => drawTree(projectPoint, random, ahead, palette)),
  ];
}

/** SVG elements for the street lamps on the central reservation. */
export function drawLamps(projectPoint, { palette, isNight }) {
  return [300, 240, 185, 135, 90, 50].flatMap(ahead => {
    const drawBar = (left, right, bottom, top) =>
      drawPolygon(
        projectPoint,
        [
          [left, bottom, ahead],
          [right, bottom, ahead],
          [right, top, ahead],
          [left, top, ahead],
        ],
        palette.rail,
      );
    const lights = [
      drawDisc(projectPoint, [0, 0, ahead], {
        radiusMeters: 17,
        fill: 'url(#lampPool)',
        flatness: 22 / ahead,
      }),
      ...SIDES.map(side =>
        drawDisc(projectPoint, [side * 1.7, 11, ahead], { radiusMeters: 2, fill: 'url(#lamp)' }),
      ),
    ];
    return [drawBar(-0.08, 0.08, 0, 11), drawBar(-1.9, 1.9, 11, 11.12), ...(isNight ? lights : [])];
  });
}
