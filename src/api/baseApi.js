import { createApi } from '@reduxjs/toolkit/query/react';
import { convertToApiError } from './apiError';

const FRESH_RESPONSE_SECONDS = 30;

/** `request` is an axios request config, or the URL of a GET. */
async function sendRequest(request, { extra, signal }) {
  const config = typeof request === 'string' ? { url: request } : request;
  try {
    const response = await extra.httpClient.request({ ...config, signal });
    return { data: response.data };
  } catch (error) {
    return { error: convertToApiError(error) };
  }
}

export const baseApi = createApi({
  baseQuery: sendRequest,
  catchSchemaFailure: () => ({ code: 'server_unavailable' }),
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: FRESH_RESPONSE_SECONDS,
  tagTypes: ['Profile'],
  endpoints: () => ({}),
});
