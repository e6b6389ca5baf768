import { drawDisc, drawPolygon } from './perspective.js';

const LANE_CENTERS = [-7.1, -3.4, 3.4, 7.1];
const PAINT_COLORS = ['#E4E6E8', '#B4B9BF', '#2A2D33', '#565C66', '#8C1F24', '#24457A', '#F2F2EE'];
const GAP_METERS_BY_LEVEL = { free: [25, 120], slow: [10, 35], jammed: [2.5, 6] };
const VISIBLE_METERS = 450;

/** The top, the side that faces the camera and the near end of a box whose top is inset by `taper`. */
function drawBox(projectPoint, { sideways, ahead, width, length, bottom, top, taper = 0 }, fills) {
  const getCorner = (side, isTop, isFar) => [
    sideways + side * (width / 2 - (isTop ? taper * 0.3 : 0)),
    isTop ? top : bottom,
    ahead + (isFar ? length : 0) + (isTop ? taper * (isFar ? -1 : 1) : 0),
  ];
  const visibleSide = -Math.sign(sideways);
  const side = [
    [false, false],
    [false, true],
    [true, true],
    [true, false],
  ].map(corner => getCorner(visibleSide, ...corner));
  const end = [
    [-1, false],
    [1, false],
    [1, true],
    [-1, true],
  ].map(corner => getCorner(...corner, false));
  const roof = [
    [-1, false],
    [1, false],
    [1, true],
    [-1, true],
  ].map(([edge, isFar]) => getCorner(edge, true, isFar));
  return [
    drawPolygon(projectPoint, side, fills.walls),
    drawPolygon(projectPoint, side, 'black', fills.shade + 0.25),
    drawPolygon(projectPoint, end, fills.walls),
    drawPolygon(projectPoint, end, 'black', fills.shade + 0.14),
    drawPolygon(projectPoint, roof, fills.roof),
    drawPolygon(projectPoint, roof, 'black', fills.shade),
  ];
}

function drawLights(projectPoint, { sideways, ahead, width }, isNight) {
  const isOncoming = sideways < 0;
  return [-1, 1].flatMap(side => {
    const center = [sideways + side * (width / 2 - 0.25), 0.72, ahead];
    const glow = isOncoming
      ? { radiusMeters: 1.1 + ahead / 200, fill: 'url(#headlight)' }
      : { radiusMeters: 0.6 + ahead / 300, fill: 'url(#taillight)' };
    const lens = { radiusMeters: 0.2, flatness: 0.55, fill: isOncoming ? '#FFFDF2' : '#D3231F' };
    return [drawDisc(projectPoint, center, lens), isNight ? drawDisc(projectPoint, center, glow) : ''];
  });
}

function drawVehicle(projectPoint, vehicle, isNight) {
  const { sideways, ahead, width, length, color, isLorry } = vehicle;
  const shade = isNight ? 0.55 : 0;
  const paint = { walls: color, roof: color, shade };
  const dark = { walls: '#16191E', roof: '#16191E', shade };
  const cabin = { sideways, ahead: ahead + (sideways < 0 ? 1.1 : 0.3), width: width - 0.1, length: 3 };
  const body = isLorry
    ? drawBox(projectPoint, { ...vehicle, bottom: 0.9, top: 3.8 }, paint)
    : [
        ...drawBox(projectPoint, { ...vehicle, bottom: 0.28, top: 0.92, taper: 0.1 }, paint),
        ...drawBox(
          projectPoint,
          { ...cabin, bottom: 0.92, top: 1.45, taper: 0.55 },
          { ...paint, walls: '#26323E' },
        ),
      ];
  const windscreen = { ...vehicle, width: width - 0.25, length: 0, bottom: 1.9, top: 2.8 };
  const beamAhead = Math.max(sideways < 0 ? ahead - 5 : ahead + length + 6, 12);
  const beam = { radiusMeters: 2.8, fill: 'url(#beam)', flatness: 26 / beamAhead };
  const shadow = { radiusMeters: width * 0.95, fill: 'url(#shadow)', flatness: 13 / ahead };
  return [
    isNight ? drawDisc(projectPoint, [sideways, 0, beamAhead], beam) : '',
    drawDisc(projectPoint, [sideways, 0, ahead + 1.5], shadow),
    ...drawBox(
      projectPoint,
      {
        ...vehicle,
        ahead: ahead + 0.3,
        width: width - 0.1,
        length: length - 0.6,
        bottom: 0,
        top: isLorry ? 0.9 : 0.3,
      },
      dark,
    ),
    ...body,
    ...(isLorry && sideways < 0 ? drawBox(projectPoint, windscreen, dark) : []),
    ...drawLights(projectPoint, vehicle, isNight),
  ];
}

function createLaneVehicles(random, sideways, level) {
  const vehicles = [];
  const [minGap, maxGap] = GAP_METERS_BY_LEVEL[level];
  let ahead = 20 + random.nextNumber(0, maxGap / 3);
  while (ahead < VISIBLE_METERS) {
    const isLorry = Math.abs(sideways) > 5 && ahead > 45 && random.nextFraction() < 0.22;
    const size = isLorry ? { width: 2.5, length: 14 } : { width: 1.8, length: 4.4 };
    const color = isLorry ? PAINT_COLORS[0] : random.pickItem(PAINT_COLORS);
    vehicles.push({ ...size, sideways: sideways + random.nextNumber(-0.3, 0.3), ahead, color, isLorry });
    ahead += size.length + random.nextNumber(minGap, maxGap);
  }
  return vehicles;
}

/** SVG elements for the traffic. `level` applies to the carriageway that leads away from the camera. */
export function drawVehicles(projectPoint, random, { level, isNight }) {
  return LANE_CENTERS.filter(sideways => sideways < 0 || level !== 'closed')
    .flatMap(sideways => createLaneVehicles(random, sideways, sideways < 0 ? 'free' : level))
    .sort((first, second) => second.ahead - first.ahead)
    .flatMap(vehicle => drawVehicle(projectPoint, vehicle, isNight));
}
