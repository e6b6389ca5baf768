import { baseApi } from '../api/baseApi';

/** @typedef {import('../api/schema').components['schemas']['Charger']} Charger */

export const chargerApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    listChargers: builder.query({ query: params => ({ url: '/chargers', params }) }),
    getCharger: builder.query({ query: chargerId => `/chargers/${encodeURIComponent(chargerId)}` }),
  }),
});
