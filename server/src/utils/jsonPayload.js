import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

const MIN_COMPRESSED_BYTES = 1024;
// Most results are far smaller than the default chunk of 16 KB, which each would allocate and retain.
const GZIP_OPTIONS = { chunkSize: 2048 };

/**
 * A serialised response that can be sent many times. It is compressed synchronously: for a typical size that costs
 * less than a zlib stream, and it never waits for a libuv thread behind routing or password hashing.
 */
export class JsonPayload {
  #gzipBody;

  constructor(jsonText) {
    this.body = Buffer.from(jsonText);
    this.etag = `W/"${hash('sha1', this.body, 'base64url')}"`;
  }

  get gzipBody() {
    this.#gzipBody ??= gzipSync(this.body, GZIP_OPTIONS);
    return this.#gzipBody;
  }
}

/** Answers with `payload`, compressed where the client accepts it, or with 304 if the client has it already. */
export function sendJsonPayload(request, response, payload) {
  const isCompressible = payload.body.length >= MIN_COMPRESSED_BYTES;
  response.setHeader('ETag', payload.etag);
  if (isCompressible) {
    response.appendHeader('Vary', 'Accept-Encoding');
  }
  if (request.fresh) {
    return response.status(304).end();
  }

  const isCompressed = isCompressible && request.acceptsEncodings('gzip');
  const body = isCompressed ? payload.gzipBody : payload.body;
  if (isCompressed) {
    response.setHeader('Content-Encoding', 'gzip');
  }
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Content-Length', body.length);
  return response.end(body);
}
