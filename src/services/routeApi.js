import { baseApi } from '../api/baseApi';

/** @typedef {import('../api/schema').components['schemas']['RouteOption']} RouteOption */

export const routeApi = baseApi.enhanceEndpoints({ addTagTypes: ['RoutePlan'] }).injectEndpoints({
  endpoints: builder => ({
    planRoutes: builder.query({ query: params => ({ url: '/routes', params }), providesTags: ['RoutePlan'] }),
    listDepartures: builder.query({ query: params => ({ url: '/departures', params }) }),
  }),
});
