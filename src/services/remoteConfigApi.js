import { baseApi } from '../api/baseApi';

/** @typedef {import('../api/schema').components['schemas']['RemoteConfig']} RemoteConfig */

export const remoteConfigApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getRemoteConfig: builder.query({ query: () => '/config' }),
  }),
});
