import bbox from '@turf/bbox';
import { OperatorError } from '../../errors.js';
import { NodeStore } from './nodeStore.js';
import { checkPbfSignature, readPbfBlocks } from './pbfBlocks.js';

const TYPE_ORDER = { node: 0, way: 1, relation: 2 };

function checkOrder(previous, element) {
  const difference = TYPE_ORDER[element.type] - TYPE_ORDER[previous.type] || element.id - previous.id;
  if (difference <= 0 || element.id <= 0) {
    throw new OperatorError(
      `${element.type} ${element.id} is out of order. The file must be sorted by type and positive ID: ` +
        'run "osmium sort", and "osmium renumber" for negative IDs.',
    );
  }
}

const isSelected = (element, matchesTags) => Boolean(element.tags) && matchesTags(element.tags);

/** Validates the whole file and finds the members of the selected relations. */
async function scanRelations(filePath, { matchesTags, nodeStore, onProgress }) {
  const memberWays = new Map();
  let firstWayBlockIndex = Infinity;
  let previous = { type: 'node', id: 0 };

  function scanElement(element, blockIndex) {
    checkOrder(previous, element);
    previous = element;
    if (element.type === 'way') {
      firstWayBlockIndex = Math.min(firstWayBlockIndex, blockIndex);
    } else if (element.type === 'relation' && isSelected(element, matchesTags)) {
      element.members.filter(({ type }) => type === 'way').forEach(({ ref }) => memberWays.set(ref, []));
      element.members.filter(({ type }) => type === 'node').forEach(({ ref }) => nodeStore.addId(ref));
    }
  }

  await readPbfBlocks(filePath, {
    phase: 'Checking the file',
    withTags: { node: false, way: false, relation: true },
    onBlock: (elements, blockIndex) => elements.forEach(element => scanElement(element, blockIndex)),
    onProgress,
  });
  if (previous.id === 0) {
    throw new OperatorError(`${filePath} contains no OSM elements`);
  }
  return { memberWays, firstWayBlockIndex };
}

function scanWays(filePath, { matchesTags, nodeStore, memberWays, firstWayBlockIndex, onProgress }) {
  function scanWay(way) {
    if (memberWays.has(way.id)) {
      memberWays.set(way.id, way.refs);
    }
    if (memberWays.has(way.id) || isSelected(way, matchesTags)) {
      way.refs.forEach(nodeId => nodeStore.addId(nodeId));
    }
  }

  return readPbfBlocks(filePath, {
    phase: 'Reading ways',
    withTags: { node: false, way: true, relation: false },
    firstBlockIndex: firstWayBlockIndex,
    onBlock: elements => elements.filter(({ type }) => type === 'way').forEach(scanWay),
    onProgress,
  });
}

function listPoints(element, { nodeStore, memberWays }) {
  if (element.type === 'node') {
    return [[element.lon, element.lat]];
  }
  const listMemberNodeIds = ({ type, ref }) =>
    ({ node: [ref], way: memberWays.get(ref), relation: [] })[type];
  const nodeIds = element.refs ?? element.members.flatMap(listMemberNodeIds);
  return nodeIds.map(nodeId => nodeStore.getPoint(nodeId)).filter(Boolean);
}

/**
 * Streams the objects whose tags satisfy `matchesTags` to `onObject({ osmId, lat, lng, tags }, points)`.
 * A way or relation is positioned at the centre of its bounds; `points` are its nodes as `[lng, lat]`.
 * Three passes keep only the coordinates that these objects need in memory.
 */
export async function readOsmObjects(filePath, { matchesTags, onObject, onProgress }) {
  checkPbfSignature(filePath);
  const nodeStore = new NodeStore();
  const scanOptions = { matchesTags, nodeStore, onProgress };
  const { memberWays, firstWayBlockIndex } = await scanRelations(filePath, scanOptions);
  await scanWays(filePath, { ...scanOptions, memberWays, firstWayBlockIndex });
  nodeStore.seal();

  function readElement(element) {
    if (element.type === 'node') {
      nodeStore.setPoint(element.id, element.lon, element.lat);
    }
    if (!isSelected(element, matchesTags)) {
      return;
    }
    const points = listPoints(element, { nodeStore, memberWays });
    if (points.length > 0) {
      const [west, south, east, north] = bbox({ type: 'MultiPoint', coordinates: points });
      const [lng, lat] = [west + east, south + north].map(sum => Math.round((sum / 2) * 1e7) / 1e7);
      onObject({ osmId: `${element.type}/${element.id}`, lat, lng, tags: element.tags }, points);
    }
  }

  await readPbfBlocks(filePath, {
    phase: 'Reading addresses and objects',
    withTags: { node: true, way: true, relation: true },
    onBlock: elements => elements.forEach(readElement),
    onProgress,
  });
}
