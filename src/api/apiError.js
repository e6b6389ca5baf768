import axios from 'axios';

const UNREACHABLE_CODES = ['offline', 'timeout', 'server_unavailable'];

/**
 * @typedef {object} ApiError
 * @property {string} code The server's error code, or `offline`, `timeout` or `server_unavailable`.
 * @property {number} [status] Set only for an answer of our own server.
 * @property {Record<string, { code: string }>} [fields]
 */

/** A proxy or captive portal may answer with any status, but not with our error body. */
export function isServerError(response) {
  return typeof response?.data?.code === 'string';
}

/** @returns {ApiError} */
export function convertToApiError(error) {
  if (!axios.isAxiosError(error)) {
    throw error;
  }
  const { response } = error;
  if (isServerError(response)) {
    return { status: response.status, code: response.data.code, fields: response.data.fields };
  }
  if (error.code === axios.AxiosError.ETIMEDOUT) {
    return { code: 'timeout' };
  }
  return { code: response?.status >= 500 ? 'server_unavailable' : 'offline' };
}

/** True when the request may succeed unchanged later: no answer, a rate limit or a server fault. */
export function isUnreachable(apiError) {
  return UNREACHABLE_CODES.includes(apiError?.code) || apiError?.status === 429 || apiError?.status >= 500;
}
