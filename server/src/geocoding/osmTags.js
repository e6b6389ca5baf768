const ROAD_CLASSES = new Map([
  ['motorway', 'motorway'],
  ['motorway_link', 'motorway'],
  ['trunk', 'primary'],
  ['trunk_link', 'primary'],
  ['primary', 'primary'],
  ['primary_link', 'primary'],
  ['secondary', 'secondary'],
  ['secondary_link', 'secondary'],
  ['tertiary', 'tertiary'],
  ['unclassified', 'minor'],
  ['residential', 'minor'],
  ['living_street', 'minor'],
  ['pedestrian', 'minor'],
]);
const PATH_HIGHWAYS = ['service', 'track', 'footway', 'cycleway', 'path', 'steps'];

// `radiusMeters` is how far a settlement names its surroundings; `weight` ranks it in a search.
const SETTLEMENT_TYPES = new Map([
  ['city', { radiusMeters: 6000, weight: 400, isDistrict: false }],
  ['town', { radiusMeters: 5000, weight: 40, isDistrict: false }],
  ['village', { radiusMeters: 4000, weight: 4, isDistrict: false }],
  ['hamlet', { radiusMeters: 500, weight: 1.5, isDistrict: false }],
  ['borough', { radiusMeters: 3000, weight: 4, isDistrict: true }],
  ['suburb', { radiusMeters: 3000, weight: 4, isDistrict: true }],
]);
const RADIUS_METERS_PER_ROOT_OF_POPULATION = 10;

const LANDMARK_VALUES = Object.entries({
  aeroway: ['aerodrome'],
  amenity: ['hospital', 'theatre', 'university', 'townhall'],
  historic: ['castle'],
  leisure: ['park', 'stadium'],
  shop: ['mall'],
  tourism: ['attraction', 'museum', 'zoo'],
});

/** Returns motorway, primary, secondary, tertiary, minor or path (named ones only), or null for anything else. */
export function getRoadClass(tags) {
  if (tags.motorroad === 'yes' && tags.highway?.startsWith('trunk')) {
    return 'motorway';
  }
  if (tags.name && PATH_HIGHWAYS.includes(tags.highway)) {
    return 'path';
  }
  return ROAD_CLASSES.get(tags.highway) ?? null;
}

/** A motorway is named with its number, such as "A1 West Autobahn"; another road by its name, else its number. */
export function getRoadName(tags) {
  const roadRef = tags.ref?.split(';')[0].replaceAll(' ', '');
  if (getRoadClass(tags) === 'motorway') {
    return [roadRef, tags.name].filter(Boolean).join(' ') || null;
  }
  return tags.name ?? roadRef ?? null;
}

export function getSettlement(tags) {
  const settlementType = SETTLEMENT_TYPES.get(tags.place);
  if (!settlementType || !tags.name) {
    return null;
  }
  const population = Math.max(Number.parseInt(tags.population, 10) || 0, 0);
  const populationRadiusMeters = Math.sqrt(population) * RADIUS_METERS_PER_ROOT_OF_POPULATION;
  const radiusMeters = Math.max(settlementType.radiusMeters, populationRadiusMeters);
  return { ...settlementType, name: tags.name, radiusMeters };
}

/** Villages without street names number their houses by `addr:place`. */
export function getAddress(tags) {
  const streetName = tags['addr:street'] ?? tags['addr:place'];
  const houseNumber = tags['addr:housenumber'];
  if (!streetName || !houseNumber) {
    return null;
  }
  return { streetName, houseNumber, town: tags['addr:city'], postcode: tags['addr:postcode'] };
}

export function isLandmark(tags) {
  return Boolean(tags.name) && LANDMARK_VALUES.some(([key, values]) => values.includes(tags[key]));
}

export function isIndexed(tags) {
  return Boolean(getAddress(tags) || getRoadClass(tags) || getSettlement(tags)) || isLandmark(tags);
}
