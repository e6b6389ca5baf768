import { LRUCache } from 'lru-cache';
import { JsonPayload, sendJsonPayload } from '../utils/jsonPayload.js';

const MAX_CACHE_BYTES = 32 * 1024 * 1024;
const MAX_ENTRY_COUNT = 10_000;

/**
 * Returns a route handler that keeps each URL's response until `getVersion()` changes. The app aligns its `bbox` to
 * a grid, so users in one area request the same URLs. `renderJson(query)` must not depend on the user.
 */
export function createLayerHandler({ getVersion, renderJson }) {
  const payloads = new LRUCache({
    max: MAX_ENTRY_COUNT,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (payload, url) => payload.body.length + url.length,
  });
  let cachedVersion;

  return (request, response) => {
    const version = getVersion();
    if (version !== cachedVersion) {
      payloads.clear();
      cachedVersion = version;
    }
    let payload = payloads.get(request.url);
    if (!payload) {
      payload = new JsonPayload(renderJson(request.query));
      payloads.set(request.url, payload);
    }
    sendJsonPayload(request, response, payload);
  };
}
