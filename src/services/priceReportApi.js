import { baseApi } from '../api/baseApi';

/** @typedef {import('../api/schema').components['schemas']['PriceReport']} PriceReport */

export const priceReportApi = baseApi.enhanceEndpoints({ addTagTypes: ['PriceReport'] }).injectEndpoints({
  endpoints: builder => ({
    listOwnPriceReports: builder.query({ query: () => '/price-reports', providesTags: ['PriceReport'] }),
    createPriceReport: builder.mutation({
      query: data => ({ url: '/price-reports', method: 'POST', data }),
      // A 403 means that the stored profile is wrong about the reporter rights.
      invalidatesTags: (result, error) => [error?.status === 403 ? 'Profile' : 'PriceReport'],
    }),
    registerReporter: builder.mutation({
      query: () => ({ url: '/me/reporter', method: 'PUT' }),
      invalidatesTags: ['Profile'],
    }),
    unregisterReporter: builder.mutation({
      query: () => ({ url: '/me/reporter', method: 'DELETE' }),
      invalidatesTags: ['Profile'],
    }),
  }),
});
