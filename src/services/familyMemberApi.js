import { baseApi } from '../api/baseApi';
import { createListUpdater, createSaveRequest, removeItem, upsertItem } from './collectionEndpoints';

/** @typedef {import('../api/schema').components['schemas']['FamilyMember']} FamilyMember */

export const familyMemberApi = baseApi.enhanceEndpoints({ addTagTypes: ['FamilyMember'] }).injectEndpoints({
  endpoints: builder => ({
    listFamilyMembers: builder.query({ query: () => '/me/family-members', providesTags: ['FamilyMember'] }),
    saveFamilyMember: builder.mutation({
      query: familyMember => createSaveRequest('/me/family-members', familyMember),
      onQueryStarted: createListUpdater('listFamilyMembers', upsertItem),
      invalidatesTags: ['FamilyMember'],
    }),
    deleteFamilyMember: builder.mutation({
      query: familyMemberId => ({ url: `/me/family-members/${familyMemberId}`, method: 'DELETE' }),
      onQueryStarted: createListUpdater('listFamilyMembers', removeItem),
      invalidatesTags: ['FamilyMember'],
    }),
  }),
});
