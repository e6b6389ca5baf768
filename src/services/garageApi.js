import { baseApi } from '../api/baseApi';

/** @typedef {import('../api/schema').components['schemas']['Garage']} Garage */

export const garageApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    listGarages: builder.query({ query: params => ({ url: '/garages', params }) }),
    getGarage: builder.query({ query: garageId => `/garages/${encodeURIComponent(garageId)}` }),
  }),
});
