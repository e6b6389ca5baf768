import { createDatexXml, createLineLocation } from '../support/datex.js';
import { createFeedEntry } from '../support/fuelFixtures.js';
import { createFeedTables, createZip } from '../support/gtfsFeed.js';
import { createHouse, createOsmContent, createPlace } from '../support/osmFile.js';
import { createZoneFeature, DISTRICT, RESIDENTS_BAY, SHOPPING_STREET } from '../support/zones.js';

const BBOX = 'bbox=9,46,18,50';

const formatFeatures = features => JSON.stringify({ type: 'FeatureCollection', features });

export const FEED_TABLES = createFeedTables({
  trips: [
    { line: 'S1', calls: ['A 10:05', 'B', 'C 10:25'] },
    { line: 'S2', calls: ['B 10:30', 'C 10:40 10:42', 'D 10:50'] },
  ],
});

const OSM_NODES = [
  createPlace('city', 'Wien', [48.21, 16.37]),
  createHouse('Erdbergstraße', '1', 'Wien', [48.2, 16.4]),
  { lat: 48.22, lng: 16.41, tags: { amenity: 'fuel', name: 'Tanke' } },
  { lat: 48.23, lng: 16.42, tags: { amenity: 'charging_station', 'socket:type2': '2' } },
];

// It passes the stops of FEED_TABLES.
const ROAD = {
  points: [48, 48.05, 48.1, 48.15].map(lat => [lat, 16]),
  tags: { highway: 'primary', ref: 'B1' },
};

/** Unlike the `osm` file below, this builds a street graph, which takes seconds. */
export const OSM_CONTENT_WITH_ROAD = createOsmContent({ nodes: OSM_NODES, ways: [ROAD] });

const FLOW_SEGMENT = createZoneFeature(
  { id: 'flow', roadRef: 'A23', level: 'slow', measuredAt: '2027-01-12T08:55:00Z' },
  RESIDENTS_BAY.geometry,
);

/** One small valid file per import kind, with the requests that read what it imports. */
export const IMPORT_FILES = {
  osm: { content: createOsmContent({ nodes: OSM_NODES }), readUrls: ['/geocode?query=Erdberg'] },
  'fuel-prices': {
    content: JSON.stringify([1, 2].map(id => createFeedEntry({ id, northMeters: id * 500, diesel: 1.599 }))),
    readUrls: [`/fuel?${BBOX}&fuel=diesel`, '/fuel/feed-1'],
  },
  garages: {
    content: 'id,name,lat,lng,spaces,openingHours\ng1,Garage Mitte,48.2,16.4,120,24/7\ng2,P+R,48.1,16.3,,\n',
    readUrls: [`/garages?${BBOX}`],
  },
  chargers: {
    content: 'id,lat,lng,connectors,maxKw,pointCount\nc1,48.2,16.4,CCS;Type 2,150,4\nc2,48.1,16.3,,,\n',
    readUrls: [`/chargers?${BBOX}`],
  },
  cameras: {
    content: 'id,name,lat,lng,imageUrl,updatedAt\nk1,Knoten,48.2,16.4,/stills/1.jpg,2027-01-12T08:55:00Z\n',
    readUrls: ['/cameras'],
  },
  partners: {
    content: 'id,partnerName,category,discountText,lat,lng\np1,Reifen Huber,car,10 %,48.2,16.4\n',
    readUrls: [`/partners?${BBOX}`],
  },
  members: {
    content: [
      'memberNumber,email,displayName,status,validUntil,hasTravelCover,productType,productName',
      '500,anna@example.at,Anna Gruber,active,2027-12-31,true,membership,Mitgliedschaft',
      '501,max@example.at,Max Huber,expired,2026-12-31,false,travel,Reiseschutz',
    ].join('\n'),
    readUrls: ['/staff/members?query=Gruber'],
  },
  zones: {
    content: formatFeatures([DISTRICT, SHOPPING_STREET, RESIDENTS_BAY]),
    readUrls: [`/zones?${BBOX}`, '/parking?lat=48.2101&lng=16.307'],
  },
  'traffic-flow': { content: formatFeatures([FLOW_SEGMENT]), readUrls: ['/traffic-flow'] },
  traffic: {
    content: createDatexXml([
      { id: 'e1', end: '2027-01-12T18:00:00Z' },
      { id: 'e2', location: createLineLocation('48.2 16.4 48.21 16.41') },
    ]),
    readUrls: ['/traffic'],
  },
  gtfs: { content: await createZip(FEED_TABLES), readUrls: ['/geocode?query=Aach'] },
};

export function importFile(server, kind, content = IMPORT_FILES[kind].content, options = {}) {
  return server.importContent(kind, { fileName: `${kind}.data`, content, ...options });
}

export async function importAllFiles(server) {
  for (const kind of Object.keys(IMPORT_FILES)) {
    await importFile(server, kind, kind === 'osm' ? OSM_CONTENT_WITH_ROAD : undefined);
  }
}
