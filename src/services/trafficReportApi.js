import { convertToApiError } from '../api/apiError';
import { baseApi } from '../api/baseApi';
import { convertToDataUri } from '../api/imageResponse';
import { REQUEST_TIMEOUT_MS } from '../config/constants';

/** @typedef {import('../api/schema').components['schemas']['TrafficReport']} TrafficReport */

const PHOTO_UPLOAD_TIMEOUT_MS = 60_000;

function createReportRequest({ type, position, text, photo, idempotencyKey }) {
  const data = new FormData();
  data.append('type', type);
  data.append('lat', position.lat.toFixed(6));
  data.append('lng', position.lng.toFixed(6));
  data.append('text', text);
  if (photo) {
    data.append('photo', photo.formDataValue);
  }
  return {
    url: '/traffic-reports',
    method: 'POST',
    data,
    headers: { 'Content-Type': 'multipart/form-data', 'Idempotency-Key': idempotencyKey },
    timeout: photo ? PHOTO_UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
  };
}

async function fetchPhoto(photoUri, { extra: { httpClient }, signal }) {
  const requestPhoto = () => httpClient.request({ url: photoUri, responseType: 'arraybuffer', signal });
  // The client recognizes an expired token by the JSON error body, which a binary request does not parse.
  async function retryWithNewToken(error) {
    if (error.response?.status !== 401 || !(await httpClient.refreshAccessToken())) {
      throw error;
    }
    return requestPhoto();
  }
  try {
    return { data: convertToDataUri(await requestPhoto().catch(retryWithNewToken)) };
  } catch (error) {
    return { error: convertToApiError(error) };
  }
}

export const trafficReportApi = baseApi.enhanceEndpoints({ addTagTypes: ['TrafficReport'] }).injectEndpoints({
  endpoints: builder => ({
    listTrafficReports: builder.query({ query: () => '/traffic-reports', providesTags: ['TrafficReport'] }),
    createTrafficReport: builder.mutation({ query: createReportRequest, invalidatesTags: ['TrafficReport'] }),
    getTrafficReportPhoto: builder.query({ queryFn: fetchPhoto }),
  }),
});
