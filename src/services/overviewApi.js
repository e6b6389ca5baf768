import { baseApi } from '../api/baseApi';

/** @typedef {import('../api/schema').components['schemas']['Overview']} Overview */
/** @typedef {import('../api/schema').components['schemas']['CarRouteInfo']} CarRouteInfo */

export const overviewApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getOverview: builder.query({ query: params => ({ url: '/overview', params }) }),
    getCarRouteInfo: builder.query({ query: params => ({ url: '/car-route-info', params }) }),
  }),
});
