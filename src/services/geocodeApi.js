import { baseApi } from '../api/baseApi';

export const geocodeApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    searchAddresses: builder.query({ query: params => ({ url: '/geocode', params }) }),
    reverseGeocode: builder.query({ query: params => ({ url: '/geocode/reverse', params }) }),
  }),
});
