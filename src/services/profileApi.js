import { baseApi } from '../api/baseApi';

/** @typedef {import('../api/schema').components['schemas']['Profile']} Profile */

export const profileApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getProfile: builder.query({ query: () => '/me', providesTags: ['Profile'] }),
  }),
});
