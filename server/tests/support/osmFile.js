import { encodeOsmPbf } from '../../dev/sample/network/osmPbf.js';

export const createHouse = (street, houseNumber, town, [lat, lng], extraTags) => ({
  lat,
  lng,
  tags: { 'addr:street': street, 'addr:housenumber': houseNumber, 'addr:city': town, ...extraTags },
});

export const createPlace = (place, name, [lat, lng]) => ({ lat, lng, tags: { place, name } });

/**
 * Encodes `nodes` (`{ lat, lng, tags }`) and `ways` (`{ points: [[lat, lng]], tags }`), numbering both from 1.
 * Ways that list the same point share its node.
 */
export function createOsmContent({ nodes = [], ways = [], relations }) {
  const pointKeys = [...new Set(ways.flatMap(way => way.points.map(String)))];
  const wayNodes = pointKeys.map(key => key.split(',').map(Number)).map(([lat, lng]) => ({ lat, lng }));
  return encodeOsmPbf({
    nodes: [...nodes, ...wayNodes].map((node, index) => ({ id: index + 1, ...node })),
    ways: ways.map(({ points, tags }, index) => ({
      id: index + 1,
      nodeIds: points.map(point => nodes.length + pointKeys.indexOf(String(point)) + 1),
      tags,
    })),
    relations,
  });
}

export function importOsmElements(server, elements, options) {
  return server.importContent('osm', {
    fileName: 'map.osm.pbf',
    content: createOsmContent(elements),
    ...options,
  });
}

export async function searchLabels(api, query, position) {
  const response = await api
    .get('/geocode')
    .query({ query, ...position })
    .expect(200);
  return response.body.items.map(item => item.label);
}
