import { offsetPosition } from './locations.js';
import { SAMPLE_CITIES } from './network/cities.js';
import { createRandom } from './random.js';

const PREVIEW_POSITION = { lat: 48.19872, lng: 16.40011 };
const VIENNA_TARIFF = '1,70 € je 30 min';
const VIENNA_SECTORS = ['Nordost', 'Nord', 'Nordwest', 'West', 'Südwest', 'Süd', 'Südost', 'Ost'];
const CORNER_COUNT = 24;
const BORDER_JITTER_DEGREES = 0.002;
const STREET_NAMES = ['Marktgasse', 'Lindenallee', 'Brunnengasse', 'Schulgasse', 'Parkring', 'Mozartstraße'];

function createRule(hours, maxMinutes, tariffText = '1,20 € je 30 min') {
  const paidHours = `${hours}; PH off`;
  return { paidHours, timeLimitHours: paidHours, maxMinutes, tariffText };
}

const DEFAULT_RULE = createRule('Mo-Fr 08:00-18:00; Sa 08:00-12:00', 180);
const DISTRICT_RULE = createRule('Mo-Fr 09:00-22:00', 120, VIENNA_TARIFF);
const SHOPPING_STREET_RULE = createRule('Mo-Fr 08:00-18:00; Sa 08:00-12:00', 90, VIENNA_TARIFF);
const CENTRE_RULES = {
  Graz: createRule('Mo-Fr 09:00-20:00; Sa 09:00-13:00', 180),
  Linz: createRule('Mo-Fr 08:00-18:30; Sa 08:00-12:00', 90),
  Salzburg: {
    ...createRule('Mo-Fr 09:00-19:00', 180),
    timeLimitHours: 'Mo-Fr 09:00-19:00; Sa 09:00-16:00; PH off',
  },
  Innsbruck: createRule('Mo-Fr 09:00-21:00; Sa 09:00-13:00', 90),
  Bregenz: { paidHours: 'Mo-Su 08:00-12:00,13:30-23:00', tariffText: '1,80 € je Stunde' },
  Eisenstadt: createRule('Mo-Fr 08:00-16:00; Sa 08:00-12:00', 180),
  'St. Pölten': createRule('Mo-Fr 08:00-12:00,13:00-18:00; Sa 08:00-12:00', 180),
  Baden: createRule('Mo-Fr 08:00-12:00,13:30-18:00; Sa 09:00-12:00', 90),
  'Neusiedl am See': createRule('Mo-Fr 09:00-12:00,14:00-17:00; Sa 09:00-12:00', 180),
  Perchtoldsdorf: { timeLimitHours: 'Mo-Sa 08:00-22:00; PH off', maxMinutes: 180 },
  Wien: DISTRICT_RULE,
};
const OUTER_RULES = {
  Graz: { paidHours: 'Mo-Fr 09:00-20:00; PH off', tariffText: '1,00 € je 30 min' },
  Linz: createRule('Mo-Fr 08:00-18:30; Sa 08:00-12:00', 180),
  Innsbruck: createRule('Mo-Fr 09:00-19:00', 180),
};

function createCoordinates(origin, eastMeters, northMeters) {
  const { lat, lng } = offsetPosition(origin, eastMeters, northMeters);
  return [lng, lat];
}

function createOutline(random, city, radiusMeters) {
  return Array.from({ length: CORNER_COUNT }, (unused, index) => {
    const angle = (index / CORNER_COUNT) * 2 * Math.PI;
    const distanceMeters = radiusMeters * random.nextNumber(0.88, 1.08);
    return createCoordinates(city, distanceMeters * Math.cos(angle), distanceMeters * Math.sin(angle));
  });
}

function createPolygon(...outlines) {
  return { type: 'Polygon', coordinates: outlines.map(outline => [...outline, outline[0]]) };
}

/** The bends of a border between two districts, from the inner outline outwards. */
function createBorder(random, [innerLng, innerLat], [outerLng, outerLat]) {
  const pickJitter = () => random.nextNumber(-BORDER_JITTER_DEGREES, BORDER_JITTER_DEGREES);
  return [0.12, 0.25, 0.38, 0.52, 0.68, 0.84].map(share => [
    innerLng + (outerLng - innerLng) * share + pickJitter(),
    innerLat + (outerLat - innerLat) * share + pickJitter(),
  ]);
}

function listViennaDistricts(random, innerOutline, outerOutline) {
  const cornersPerSector = CORNER_COUNT / VIENNA_SECTORS.length;
  const borders = VIENNA_SECTORS.map((unused, index) =>
    createBorder(random, innerOutline[index * cornersPerSector], outerOutline[index * cornersPerSector]),
  );
  return VIENNA_SECTORS.map((sectorName, index) => {
    const sliceArc = outline =>
      [...outline, outline[0]].slice(index * cornersPerSector, (index + 1) * cornersPerSector + 1);
    const geometry = createPolygon([
      ...borders[index],
      ...sliceArc(outerOutline),
      ...borders[(index + 1) % borders.length].toReversed(),
      ...sliceArc(innerOutline).reverse(),
    ]);
    return { name: `Wien ${sectorName}`, ...DISTRICT_RULE, geometry };
  });
}

function createShoppingStreet(origin, name) {
  const corners = [
    [0, -14],
    [420, -14],
    [420, 14],
    [0, 14],
  ];
  const outline = corners.map(([east, north]) => createCoordinates(origin, east, north));
  return { name, ...SHOPPING_STREET_RULE, geometry: createPolygon(outline) };
}

function createResidentsBay(origin, name) {
  const coordinates = [createCoordinates(origin, 0, 0), createCoordinates(origin, 42, 0)];
  return { name, residentsOnly: true, spaces: 7, geometry: { type: 'LineString', coordinates } };
}

function listViennaStreets(random, vienna) {
  const pickOrigin = () =>
    offsetPosition(vienna, random.nextNumber(-3000, 3000), random.nextNumber(-2400, 2400));
  const pickAddress = () => `${random.pickItem(STREET_NAMES)} ${random.nextInteger(1, 90)}`;
  return [
    createShoppingStreet(offsetPosition(PREVIEW_POSITION, -300, 190), 'Marktgasse 1 bis 47'),
    createResidentsBay(offsetPosition(PREVIEW_POSITION, 20, -60), 'Lindenallee 12'),
    ...Array.from({ length: 40 }, () => createShoppingStreet(pickOrigin(), pickAddress())),
    ...Array.from({ length: 260 }, () => createResidentsBay(pickOrigin(), pickAddress())),
  ];
}

function listCityZones(random, city) {
  const innerOutline = createOutline(random, city, Math.min(city.radiusMeters * 0.45, 1200));
  const outerOutline = createOutline(random, city, city.radiusMeters * 0.75);
  const centre = {
    name: 'Zentrum',
    ...(CENTRE_RULES[city.name] ?? DEFAULT_RULE),
    geometry: createPolygon(innerOutline),
  };
  if (city.name === 'Wien') {
    return [
      centre,
      ...listViennaDistricts(random, innerOutline, outerOutline),
      ...listViennaStreets(random, city),
    ];
  }
  if (city.name in OUTER_RULES) {
    return [
      centre,
      { name: 'Außenzone', ...OUTER_RULES[city.name], geometry: createPolygon(outerOutline, innerOutline) },
    ];
  }
  return [centre];
}

/** GeoJSON features with invented shapes and tariffs for the 20 cities. */
export function listSampleZones() {
  const random = createRandom('zones');
  return SAMPLE_CITIES.flatMap(city =>
    listCityZones(random, city).map(({ geometry, ...properties }, index) => ({
      type: 'Feature',
      properties: { id: `zone-${city.postcode}-${index + 1}`, city: city.name, ...properties },
      geometry,
    })),
  );
}
