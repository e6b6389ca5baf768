import { baseApi } from '../api/baseApi';
import { createListUpdater, createSaveRequest, removeItem, upsertItem } from './collectionEndpoints';

/** @typedef {import('../api/schema').components['schemas']['Vehicle']} Vehicle */

export const vehicleApi = baseApi.enhanceEndpoints({ addTagTypes: ['Vehicle'] }).injectEndpoints({
  endpoints: builder => ({
    listVehicles: builder.query({ query: () => '/me/vehicles', providesTags: ['Vehicle'] }),
    saveVehicle: builder.mutation({
      query: vehicle => createSaveRequest('/me/vehicles', vehicle),
      onQueryStarted: createListUpdater('listVehicles', upsertItem),
      invalidatesTags: ['Vehicle'],
    }),
    deleteVehicle: builder.mutation({
      query: vehicleId => ({ url: `/me/vehicles/${vehicleId}`, method: 'DELETE' }),
      onQueryStarted: createListUpdater('listVehicles', removeItem),
      invalidatesTags: ['Vehicle'],
    }),
  }),
});
