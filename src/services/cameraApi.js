import axios from 'axios';
import { convertToApiError } from '../api/apiError';
import { baseApi } from '../api/baseApi';
import { convertToDataUri } from '../api/imageResponse';
import { REQUEST_TIMEOUT_MS } from '../config/constants';

/** @typedef {import('../api/schema').components['schemas']['TrafficCamera']} TrafficCamera */

/** Bypasses the app's HTTP client, because a camera host must not receive the access token. */
async function fetchStill(imageUrl, { extra: { platform }, signal }) {
  try {
    const response = await axios.get(imageUrl, {
      baseURL: platform.apiBaseUrl,
      adapter: platform.httpAdapter,
      // A unique URL passes every cache between the phone and the camera.
      params: { time: Date.now() },
      responseType: 'arraybuffer',
      timeout: REQUEST_TIMEOUT_MS,
      signal,
    });
    const takenAtMs = Date.parse(response.headers['last-modified']) || null;
    return { data: { uri: convertToDataUri(response), takenAtMs, loadedAtMs: Date.now() } };
  } catch (error) {
    return { error: convertToApiError(error) };
  }
}

export const cameraApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    listCameras: builder.query({ query: () => '/cameras' }),
    getCameraStill: builder.query({ queryFn: fetchStill, keepUnusedDataFor: 0 }),
  }),
});
