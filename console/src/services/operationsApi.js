import { baseApi } from '../../../src/api/baseApi';

/** @typedef {import('../../../src/api/schema').components['schemas']['StaffConfig']} StaffConfig */
/** @typedef {import('../../../src/api/schema').components['schemas']['DataStatus']} DataStatus */

export const operationsApi = baseApi.enhanceEndpoints({ addTagTypes: ['StaffConfig'] }).injectEndpoints({
  endpoints: builder => ({
    getStaffConfig: builder.query({ query: () => '/staff/config', providesTags: ['StaffConfig'] }),
    updateRemoteConfig: builder.mutation({
      query: data => ({ url: '/staff/config', method: 'PATCH', data }),
      invalidatesTags: ['StaffConfig'],
    }),
    changeStaffPassword: builder.mutation({ query: data => ({ url: '/me/password', method: 'POST', data }) }),
    getDataStatus: builder.query({ query: () => '/staff/data-status' }),
  }),
});
