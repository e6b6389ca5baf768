import { baseApi } from '../api/baseApi';
import { createListUpdater, upsertItem } from './collectionEndpoints';

/** @typedef {import('../api/schema').components['schemas']['PartnerBranch']} PartnerBranch */
/** @typedef {import('../api/schema').components['schemas']['PartnerAlert']} PartnerAlert */

// All branches fit one small response, so search covers the whole country and panning needs no request.
const WORLD_BBOX = '-180,-90,180,90';

const storeSavedAlert = createListUpdater('listPartnerAlerts', (alerts, savedAlert) =>
  upsertItem({ items: alerts }, savedAlert),
);

export const partnerApi = baseApi.enhanceEndpoints({ addTagTypes: ['PartnerAlerts'] }).injectEndpoints({
  endpoints: builder => ({
    listPartnerBranches: builder.query({
      query: () => ({ url: '/partners', params: { bbox: WORLD_BBOX } }),
      /** @returns {PartnerBranch[]} */
      transformResponse: response => response.items,
    }),
    getPartnerBranch: builder.query({ query: branchId => `/partners/${encodeURIComponent(branchId)}` }),
    listPartnerAlerts: builder.query({
      query: () => '/me/partner-alerts',
      /** @returns {PartnerAlert[]} */
      transformResponse: response => response.items,
      providesTags: ['PartnerAlerts'],
    }),
    savePartnerAlert: builder.mutation({
      query: ({ branchId, enabled }) => ({
        url: '/me/partner-alerts',
        method: 'POST',
        data: { branchId, enabled },
      }),
      onQueryStarted: storeSavedAlert,
      invalidatesTags: ['PartnerAlerts'],
    }),
    reportPartnerAlertFired: builder.mutation({
      query: ({ alertId, lastFiredAt }) => ({
        url: `/me/partner-alerts/${alertId}`,
        method: 'PATCH',
        data: { lastFiredAt },
      }),
      onQueryStarted: storeSavedAlert,
    }),
    deletePartnerAlert: builder.mutation({
      query: alertId => ({ url: `/me/partner-alerts/${alertId}`, method: 'DELETE' }),
      onQueryStarted: createListUpdater('listPartnerAlerts', (alerts, response, alertId) =>
        alerts.filter(({ id }) => id !== alertId),
      ),
      invalidatesTags: ['PartnerAlerts'],
    }),
  }),
});
