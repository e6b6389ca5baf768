import fs from 'node:fs';
import { pipeline } from 'node:stream';
import { inflateSync } from 'node:zlib';
import { OSMTransform, parse } from 'osm-pbf-parser-node';
import { OperatorError } from '../../errors.js';

const SIGNATURE = 'OSMHeader';
const SIGNATURE_SEARCH_BYTES = 32;
const READ_CHUNK_BYTES = 1024 * 1024;

const createDamageError = cause => new OperatorError(`The OSM file is truncated or damaged: ${cause}`);

/** The library throws inside its stream callbacks, which would end the process; this emits stream errors. */
class BlockSplitter extends OSMTransform {
  _transform(chunk, encoding, callback) {
    let failure;
    try {
      super._transform(chunk, encoding, () => {});
    } catch (error) {
      failure = createDamageError(error.message);
    }
    callback(failure);
  }

  _flush(callback) {
    let failure;
    try {
      super._flush(() => {});
    } catch {
      failure = createDamageError('it ends inside a block');
    }
    callback(failure);
  }
}

export function checkPbfSignature(filePath) {
  const fileStart = Buffer.alloc(SIGNATURE_SEARCH_BYTES);
  const descriptor = fs.openSync(filePath);
  fs.readSync(descriptor, fileStart);
  fs.closeSync(descriptor);
  if (!fileStart.includes(SIGNATURE)) {
    throw new OperatorError(
      `${filePath} is not an .osm.pbf file. Convert OSM XML with "osmium cat in.osm -o out.osm.pbf".`,
    );
  }
}

function decodeBlock(block, withTags) {
  try {
    return parse(inflateSync(block), withTags);
  } catch (error) {
    throw createDamageError(error.message);
  }
}

/**
 * Calls `onBlock(elements, blockIndex)` for each data block from `firstBlockIndex` on.
 * `withTags` is `{ node, way, relation }`: the element types whose tags are decoded.
 */
export async function readPbfBlocks(filePath, { phase, withTags, firstBlockIndex = 0, onBlock, onProgress }) {
  const total = fs.statSync(filePath).size;
  const fileStream = fs.createReadStream(filePath, { highWaterMark: READ_CHUNK_BYTES });
  let blockIndex = 0;

  // A stream error reaches the loop. The promise form of `pipeline` would replace the loop's own errors by an abort.
  const blocks = pipeline(fileStream, new BlockSplitter({ writeRaw: true }), () => {});
  for await (const block of blocks) {
    // The file header arrives as an array; data blocks arrive as compressed bytes.
    if (!Array.isArray(block) && blockIndex >= firstBlockIndex) {
      onBlock(decodeBlock(block, withTags), blockIndex);
    }
    blockIndex += 1;
    onProgress({ phase, completed: fileStream.bytesRead, total });
  }
}
