import { baseApi } from '../../../src/api/baseApi';

/** @typedef {import('../../../src/api/schema').components['schemas']['StaffBreakdownCase']} StaffBreakdownCase */

const TAGS = ['BreakdownCase'];

export const dispatchApi = baseApi.enhanceEndpoints({ addTagTypes: TAGS }).injectEndpoints({
  endpoints: builder => ({
    listBreakdownCases: builder.query({
      query: scope => ({ url: '/staff/breakdown', params: { scope } }),
      providesTags: TAGS,
    }),
    getBreakdownCase: builder.query({ query: caseId => `/staff/breakdown/${caseId}`, providesTags: TAGS }),
    openBreakdownCase: builder.mutation({
      query: ({ idempotencyKey, ...data }) => ({
        url: '/staff/breakdown',
        method: 'POST',
        data,
        headers: { 'Idempotency-Key': idempotencyKey },
      }),
      invalidatesTags: TAGS,
    }),
    updateBreakdownCase: builder.mutation({
      query: ({ caseId, ...data }) => ({ url: `/staff/breakdown/${caseId}`, method: 'PATCH', data }),
      invalidatesTags: TAGS,
    }),
    cancelBreakdownCase: builder.mutation({
      query: ({ caseId, ...data }) => ({ url: `/staff/breakdown/${caseId}/cancel`, method: 'POST', data }),
      invalidatesTags: TAGS,
    }),
  }),
});
