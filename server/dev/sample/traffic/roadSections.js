import { getDistanceMeters } from '../../../src/utils/geometry.js';
import { SAMPLE_MOTORWAYS } from '../network/motorways.js';
import { AUSTRIAN_TOWNS } from '../towns.js';

const SECTION_SEGMENT_COUNT = 20;
const URBAN_SECTION_SEGMENT_COUNT = 7;
const URBAN_ROAD_REFS = ['A7', 'A22', 'A23'];
const MIN_DESTINATION_POPULATION = 9000;

const SIGNPOSTED_DESTINATIONS = {
  A4: 'Budapest',
  A5: 'Brünn',
  A6: 'Bratislava',
  A7: 'Prag',
  A8: 'Passau',
  A9: 'Spielfeld',
  A13: 'Brenner',
  A23: 'Hirschstetten',
};
const VIENNA_JUNCTIONS = [
  { name: 'Knoten Inzersdorf', lat: 48.148, lng: 16.335 },
  { name: 'Sterngasse', lat: 48.153, lng: 16.358 },
  { name: 'Favoriten', lat: 48.163, lng: 16.385 },
  { name: 'St. Marx', lat: 48.182, lng: 16.405 },
  { name: 'Knoten Prater', lat: 48.194, lng: 16.418 },
  { name: 'Handelskai', lat: 48.206, lng: 16.431 },
  { name: 'Knoten Kaisermühlen', lat: 48.217, lng: 16.443 },
  { name: 'Stadlau', lat: 48.232, lng: 16.458 },
  { name: 'Reichsbrücke', lat: 48.232, lng: 16.412 },
  { name: 'Nordbrücke', lat: 48.255, lng: 16.388 },
  { name: 'Auhof', lat: 48.205, lng: 16.23 },
];
const LOCALITIES = [...VIENNA_JUNCTIONS, ...AUSTRIAN_TOWNS];
const DESTINATIONS = AUSTRIAN_TOWNS.filter(town => town.population >= MIN_DESTINATION_POPULATION);

function findNearestName(localities, [lng, lat]) {
  const distances = localities.map(locality => getDistanceMeters(locality, { lat, lng }));
  return localities[distances.indexOf(Math.min(...distances))].name;
}

/** The name of the junction or town nearest to a `[lng, lat]` point. */
export const getLocalityName = point => findNearestName(LOCALITIES, point);

function splitMotorway({ roadRef, coordinates }) {
  const isUrban = URBAN_ROAD_REFS.includes(roadRef);
  const segmentCount = isUrban ? URBAN_SECTION_SEGMENT_COUNT : SECTION_SEGMENT_COUNT;
  const sectionCount = Math.ceil((coordinates.length - 1) / segmentCount);
  const destination = findNearestName(DESTINATIONS, coordinates.at(-1));
  return Array.from({ length: sectionCount }, (value, index) => ({
    id: `${roadRef}-${index + 1}`,
    roadRef,
    isUrban,
    destination: SIGNPOSTED_DESTINATIONS[roadRef] ?? destination,
    coordinates: coordinates.slice(index * segmentCount, (index + 1) * segmentCount + 1),
  }));
}

/** The sample motorways in sections of about 6 km, or 2 km in cities. */
export const ROAD_SECTIONS = SAMPLE_MOTORWAYS.flatMap(splitMotorway);
