import { findElements, findText, getLocalizedText, getText } from './elements.js';

const COMPASS_DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
];
const DIRECTION_ELEMENTS = [
  'tpegDirection',
  'directionBoundOnLinearSection',
  'directionBoundAtPoint',
  'directionOnLinearSection',
  'directionAtPoint',
  'alertCDirectionCoded',
];

// Feeds write 0,0 for an unknown position.
const isPosition = ([lng, lat]) => Math.abs(lng) <= 180 && Math.abs(lat) <= 90 && (lng !== 0 || lat !== 0);

/** Every latitude and longitude pair at or below `element`, as `[lng, lat]`. */
function findPoints(element) {
  if (typeof element !== 'object') {
    return [];
  }
  if ('latitude' in element) {
    return [[Number(element.longitude || NaN), Number(element.latitude || NaN)]];
  }
  return Object.values(element).flatMap(findPoints);
}

/** A GML position list holds latitude first. */
function readLineString(lineString) {
  const dimensionCount = Number(lineString['@_srsDimension']) === 3 ? 3 : 2;
  const values = (getText(lineString.posList) ?? '').split(/\s+/).map(Number);
  return Array.from({ length: Math.floor(values.length / dimensionCount) }, (value, index) => [
    values[index * dimensionCount + 1],
    values[index * dimensionCount],
  ]);
}

function readEndpoints(location, startName, endName) {
  return [startName, endName].flatMap(name => findPoints(findElements(location, name)).slice(0, 1));
}

/** A line from the event's start to its end, or one point, or no coordinates at all. */
function readCoordinates(location) {
  const candidates = [
    findElements(location, 'gmlLineString').flatMap(readLineString),
    readEndpoints(location, 'from', 'to'),
    readEndpoints(location, 'start', 'end'),
    findPoints(location).filter(isPosition).slice(0, 1),
  ];
  return candidates.find(coordinates => coordinates.length > 0 && coordinates.every(isPosition)) ?? [];
}

function readRoadRef(location) {
  const linkName = findElements(location, 'name').find(
    name => name.tpegOtherPointDescriptorType === 'linkName',
  );
  const [roadName] = findElements(location, 'roadName');
  return (
    getLocalizedText(linkName) ??
    findText(location, 'roadNumber') ??
    getLocalizedText(roadName) ??
    getText(roadName)
  );
}

function readDirection(location) {
  const codes = DIRECTION_ELEMENTS.map(name => findText(location, name));
  if (codes.includes('bothWays') || codes.includes('both')) {
    return 'both';
  }
  const bearingDegrees = Number(findText(location, 'bearing'));
  return (
    COMPASS_DIRECTIONS.find(direction => codes.includes(`${direction}Bound`)) ??
    COMPASS_DIRECTIONS[Math.round(bearingDegrees / 45) % COMPASS_DIRECTIONS.length]
  );
}

/** Reads groupOfLocations (version 2) or locationReference (version 3). A diversion's own route is ignored. */
export function readLocation(record) {
  const location = record.groupOfLocations ?? record.locationReference;
  return {
    coordinates: readCoordinates(location),
    roadRef: readRoadRef(location),
    direction: readDirection(location),
    directionName: getLocalizedText(findElements(location, 'alertCDirectionNamed')),
  };
}
