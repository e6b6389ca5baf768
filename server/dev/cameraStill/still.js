import sharp from 'sharp';
import { createRandom } from '../sample/random.js';
import { drawLamps, drawLandscape } from './landscape.js';
import { createProjection, STILL_HEIGHT, STILL_WIDTH } from './perspective.js';
import { drawVehicles } from './vehicles.js';

const DAY_PALETTE = {
  sky: ['#8FB2D6', '#DCE5EC'],
  ground: ['#8C9C7C', '#5E7440'],
  farRidge: '#9FB0C4',
  nearRidge: '#6F8780',
  trees: ['#2F4632', '#38523A', '#445E40', '#293D2E'],
  asphalt: '#63666B',
  marking: '#E2E3DF',
  rail: '#B4B9BD',
};
const NIGHT_PALETTE = {
  sky: ['#060912', '#232636'],
  ground: ['#0A0D0E', '#14190F'],
  farRidge: '#10141F',
  nearRidge: '#0A0D13',
  trees: ['#050807', '#080C0A', '#0B100C'],
  asphalt: '#212226',
  marking: '#84826F',
  rail: '#4B4A45',
};
// The first and the last hour of daylight in Vienna, by month.
const DAYLIGHT_HOURS = [
  [7, 16],
  [7, 17],
  [6, 18],
  [6, 19],
  [5, 20],
  [5, 20],
  [5, 20],
  [6, 19],
  [6, 18],
  [7, 17],
  [7, 16],
  [8, 15],
];

const createStop = (offset, color, opacity = 1) =>
  `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`;
const createVerticalGradient = (id, [top, bottom]) =>
  `<linearGradient id="${id}" x2="0" y2="1">${createStop(0, top)}${createStop(1, bottom)}</linearGradient>`;
const createSoftSpot = (id, color, opacity) =>
  `<radialGradient id="${id}">${createStop(0, color, opacity)}${createStop(1, color, 0)}</radialGradient>`;
const createGlow = (id, coreColor, color) =>
  `<radialGradient id="${id}">${createStop(0.1, coreColor)}${createStop(0.3, color, 0.4)}${createStop(1, color, 0)}</radialGradient>`;

function isNightAt(time) {
  const [firstHour, lastHour] = DAYLIGHT_HOURS[time.getMonth()];
  return time.getHours() < firstHour || time.getHours() > lastHour;
}

function drawScene({ cameraId, caption, level, time }) {
  const isNight = isNightAt(time);
  const palette = isNight ? NIGHT_PALETTE : DAY_PALETTE;
  const siteRandom = createRandom(cameraId);
  const projectPoint = createProjection({
    cameraOffsetMeters: siteRandom.pickItem([-1, 1]) * siteRandom.nextNumber(1.6, 2.2),
    curvature: siteRandom.nextNumber(-0.0004, 0.0004),
  });
  const elements = [
    ...drawLandscape(projectPoint, siteRandom, palette),
    ...drawVehicles(projectPoint, createRandom(`${cameraId} ${time.getTime()}`), { level, isNight }),
    ...drawLamps(projectPoint, { palette, isNight }),
  ];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${STILL_WIDTH}" height="${STILL_HEIGHT}">
    <defs>
      ${createVerticalGradient('sky', palette.sky)}${createVerticalGradient('ground', palette.ground)}
      ${createSoftSpot('shadow', 'black', 0.7)}${createSoftSpot('beam', '#FFF6DC', 0.3)}
      ${createSoftSpot('lampPool', '#FFB95E', 0.26)}${createGlow('lamp', '#FFF3D0', '#FFB04A')}
      ${createGlow('headlight', 'white', '#E6EEFF')}${createGlow('taillight', '#FF8A70', '#FF2214')}
      <radialGradient id="vignette" r="0.75">${createStop(0.55, 'black', 0)}${createStop(1, 'black', 0.4)}</radialGradient>
    </defs>
    ${elements.join('')}
    <rect width="100%" height="100%" fill="url(#vignette)"/>
    <rect width="100%" height="36" opacity="0.55"/>
    <g font-family="monospace" font-size="20" fill="white">
      <text x="24" y="25">${caption}</text>
      <text x="${STILL_WIDTH - 24}" y="25" text-anchor="end">${time.toLocaleString('de-AT')}</text>
    </g>
  </svg>`;
}

/** A JPEG of a motorway with traffic of the flow `level`, by day or by night according to `time`. */
export function renderStill(scene) {
  const sensorNoise = {
    width: STILL_WIDTH,
    height: STILL_HEIGHT,
    channels: 3,
    noise: { type: 'gaussian', mean: 128, sigma: isNightAt(scene.time) ? 16 : 7 },
  };
  return sharp(Buffer.from(drawScene(scene)))
    .blur(0.7)
    .composite([{ input: { create: sensorNoise }, blend: 'overlay' }])
    .jpeg({ quality: 68 })
    .toBuffer();
}
