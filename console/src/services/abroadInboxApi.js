import { baseApi } from '../../../src/api/baseApi';

/** @typedef {import('../../../src/api/schema').components['schemas']['StaffAbroadCase']} StaffAbroadCase */

const TAGS = ['AbroadCase'];

export const abroadInboxApi = baseApi.enhanceEndpoints({ addTagTypes: TAGS }).injectEndpoints({
  endpoints: builder => ({
    listAbroadCases: builder.query({
      query: scope => ({ url: '/staff/abroad', params: { scope } }),
      providesTags: TAGS,
    }),
    getAbroadCase: builder.query({ query: caseId => `/staff/abroad/${caseId}`, providesTags: TAGS }),
    updateAbroadCase: builder.mutation({
      query: ({ caseId, ...data }) => ({ url: `/staff/abroad/${caseId}`, method: 'PATCH', data }),
      invalidatesTags: TAGS,
    }),
    sendAgentMessage: builder.mutation({
      query: ({ caseId, text, idempotencyKey }) => ({
        url: `/staff/abroad/${caseId}/messages`,
        method: 'POST',
        data: { text },
        headers: { 'Idempotency-Key': idempotencyKey },
      }),
      invalidatesTags: TAGS,
    }),
  }),
});
