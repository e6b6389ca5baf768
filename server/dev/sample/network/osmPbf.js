import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';

// Field numbers follow fileformat.proto and osmformat.proto of the OSM PBF format.
const BLOCK_ELEMENT_COUNT = 8000;
const UNITS_PER_DEGREE = 1e7;
const MEMBER_TYPES = ['node', 'way', 'relation'];

const encodeDeltas = values => values.map((value, index) => value - (values[index - 1] ?? 0));

function encodeMessage(writeFields) {
  const message = new Pbf();
  writeFields(message);
  return message.finish();
}

function encodeFileBlock(type, content) {
  const blob = encodeMessage(message => {
    message.writeVarintField(2, content.length);
    message.writeBytesField(3, deflateSync(content, { level: 1 }));
  });
  const header = encodeMessage(message => {
    message.writeStringField(1, type);
    message.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function writeNodes(group, nodes, getStringId) {
  const listTagIds = ({ tags = {} }) => [...Object.entries(tags).flat().map(getStringId), 0];
  group.writeMessage(2, () => {
    group.writePackedSVarint(1, encodeDeltas(nodes.map(node => node.id)));
    group.writePackedSVarint(8, encodeDeltas(nodes.map(node => Math.round(node.lat * UNITS_PER_DEGREE))));
    group.writePackedSVarint(9, encodeDeltas(nodes.map(node => Math.round(node.lng * UNITS_PER_DEGREE))));
    group.writePackedVarint(10, nodes.flatMap(listTagIds));
  });
}

function writeIdAndTags(group, { id, tags = {} }, getStringId) {
  group.writeVarintField(1, id);
  group.writePackedVarint(2, Object.keys(tags).map(getStringId));
  group.writePackedVarint(3, Object.values(tags).map(getStringId));
}

function writeWays(group, ways, getStringId) {
  for (const way of ways) {
    group.writeMessage(3, () => {
      writeIdAndTags(group, way, getStringId);
      group.writePackedSVarint(8, encodeDeltas(way.nodeIds));
    });
  }
}

function writeRelations(group, relations, getStringId) {
  for (const relation of relations) {
    const roleIds = relation.members.map(({ role = '' }) => getStringId(role));
    const typeIds = relation.members.map(({ type }) => MEMBER_TYPES.indexOf(type));
    group.writeMessage(4, () => {
      writeIdAndTags(group, relation, getStringId);
      group.writePackedVarint(8, roleIds);
      group.writePackedSVarint(9, encodeDeltas(relation.members.map(({ ref }) => ref)));
      group.writePackedVarint(10, typeIds);
    });
  }
}

function encodeDataBlock(elements, writeElements) {
  const stringIds = new Map([['', 0]]);
  function getStringId(text) {
    if (!stringIds.has(text)) {
      stringIds.set(text, stringIds.size);
    }
    return stringIds.get(text);
  }

  const group = encodeMessage(message => writeElements(message, elements, getStringId));
  const block = encodeMessage(message => {
    message.writeMessage(1, () => stringIds.forEach((id, text) => message.writeStringField(1, String(text))));
    message.writeBytesField(2, group);
  });
  return encodeFileBlock('OSMData', block);
}

function* generateDataBlocks(elements, writeElements) {
  let batch = [];
  for (const element of elements) {
    batch.push(element);
    if (batch.length === BLOCK_ELEMENT_COUNT) {
      yield encodeDataBlock(batch, writeElements);
      batch = [];
    }
  }
  if (batch.length > 0) {
    yield encodeDataBlock(batch, writeElements);
  }
}

/**
 * Yields the blocks of an .osm.pbf file from iterables, each in ascending ID order: nodes `{ id, lat, lng, tags }`,
 * ways `{ id, nodeIds, tags }` and relations `{ id, members: [{ type, ref, role }], tags }`.
 */
export function* generateOsmPbfBlocks({ nodes = [], ways = [], relations = [] }) {
  const header = encodeMessage(message => {
    ['OsmSchema-V0.6', 'DenseNodes'].forEach(feature => message.writeStringField(4, feature));
  });
  yield encodeFileBlock('OSMHeader', header);
  yield* generateDataBlocks(nodes, writeNodes);
  yield* generateDataBlocks(ways, writeWays);
  yield* generateDataBlocks(relations, writeRelations);
}

export const encodeOsmPbf = elements => Buffer.concat([...generateOsmPbfBlocks(elements)]);
