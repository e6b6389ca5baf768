import { baseApi } from '../api/baseApi';

/** @typedef {import('../api/schema').components['schemas']['SavedRoute']} SavedRoute */

const invalidateOnSuccess = (result, error) => (error ? [] : ['SavedRoutes']);

export const savedRouteApi = baseApi.enhanceEndpoints({ addTagTypes: ['SavedRoutes'] }).injectEndpoints({
  endpoints: builder => ({
    listSavedRoutes: builder.query({ query: () => '/me/routes', providesTags: ['SavedRoutes'] }),
    saveRoute: builder.mutation({
      query: data => ({ method: 'POST', url: '/me/routes', data }),
      invalidatesTags: invalidateOnSuccess,
    }),
    renameSavedRoute: builder.mutation({
      query: ({ routeId, name }) => ({ method: 'PATCH', url: `/me/routes/${routeId}`, data: { name } }),
      invalidatesTags: invalidateOnSuccess,
    }),
    deleteSavedRoute: builder.mutation({
      query: routeId => ({ method: 'DELETE', url: `/me/routes/${routeId}` }),
      invalidatesTags: invalidateOnSuccess,
    }),
  }),
});
