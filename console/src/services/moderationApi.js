import { baseApi } from '../../../src/api/baseApi';

/** @typedef {import('../../../src/api/schema').components['schemas']['StaffPriceReport']} StaffPriceReport */
/** @typedef {import('../../../src/api/schema').components['schemas']['StaffTrafficReport']} StaffTrafficReport */

export const moderationApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['PriceQueue', 'TrafficQueue'] })
  .injectEndpoints({
    endpoints: builder => ({
      listPriceQueue: builder.query({
        query: params => ({ url: '/staff/price-reports', params }),
        providesTags: ['PriceQueue'],
      }),
      publishPriceReport: builder.mutation({
        query: reportId => ({ url: `/staff/price-reports/${reportId}/publish`, method: 'POST' }),
        invalidatesTags: ['PriceQueue'],
      }),
      deletePriceReport: builder.mutation({
        query: reportId => ({ url: `/staff/price-reports/${reportId}`, method: 'DELETE' }),
        invalidatesTags: ['PriceQueue'],
      }),
      listTrafficQueue: builder.query({
        query: params => ({ url: '/staff/traffic-reports', params }),
        providesTags: ['TrafficQueue'],
      }),
      updateTrafficReport: builder.mutation({
        query: ({ reportId, ...data }) => ({
          url: `/staff/traffic-reports/${reportId}`,
          method: 'PATCH',
          data,
        }),
        invalidatesTags: ['TrafficQueue'],
      }),
      publishTrafficReport: builder.mutation({
        query: ({ reportId, ...data }) => ({
          url: `/staff/traffic-reports/${reportId}/publish`,
          method: 'POST',
          data,
        }),
        invalidatesTags: ['TrafficQueue'],
      }),
      deleteTrafficReport: builder.mutation({
        query: reportId => ({ url: `/staff/traffic-reports/${reportId}`, method: 'DELETE' }),
        invalidatesTags: ['TrafficQueue'],
      }),
    }),
  });
