import { baseApi } from '../../../src/api/baseApi';

/** @typedef {import('../../../src/api/schema').components['schemas']['StaffMemberDetail']} StaffMemberDetail */

const TAGS = ['Member'];

const getMemberUrl = memberId => `/staff/members/${encodeURIComponent(memberId)}`;

export const membersApi = baseApi.enhanceEndpoints({ addTagTypes: TAGS }).injectEndpoints({
  endpoints: builder => ({
    searchMembers: builder.query({
      query: query => ({ url: '/staff/members', params: { query } }),
      providesTags: TAGS,
    }),
    getMember: builder.query({ query: getMemberUrl, providesTags: TAGS }),
    updateMembership: builder.mutation({
      query: ({ memberId, ...data }) => ({ url: getMemberUrl(memberId), method: 'PATCH', data }),
      invalidatesTags: TAGS,
    }),
    setReporterBlock: builder.mutation({
      query: ({ memberId, ...data }) => ({
        url: `${getMemberUrl(memberId)}/reporter-rights`,
        method: 'PUT',
        data,
      }),
      invalidatesTags: TAGS,
    }),
    addProduct: builder.mutation({
      query: ({ memberId, ...data }) => ({ url: `${getMemberUrl(memberId)}/products`, method: 'POST', data }),
      invalidatesTags: TAGS,
    }),
    replaceProduct: builder.mutation({
      query: ({ memberId, productId, ...data }) => ({
        url: `${getMemberUrl(memberId)}/products/${productId}`,
        method: 'PUT',
        data,
      }),
      invalidatesTags: TAGS,
    }),
    removeProduct: builder.mutation({
      query: ({ memberId, productId }) => ({
        url: `${getMemberUrl(memberId)}/products/${productId}`,
        method: 'DELETE',
      }),
      invalidatesTags: TAGS,
    }),
    setFamilyCover: builder.mutation({
      query: ({ memberId, familyMemberId, ...data }) => ({
        url: `${getMemberUrl(memberId)}/family-members/${familyMemberId}`,
        method: 'PATCH',
        data,
      }),
      invalidatesTags: TAGS,
    }),
  }),
});
