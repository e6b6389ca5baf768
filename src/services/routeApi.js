import { baseApi } from '../api/baseApi';

/** @typedef {import('../api/schema').components['schemas']['RouteOption']} RouteOption */

export const routeApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    planRoutes: builder.query({ query: params => ({ url: '/routes', params }) }),
    listDepartures: builder.query({ query: params => ({ url: '/departures', params }) }),
  }),
});
