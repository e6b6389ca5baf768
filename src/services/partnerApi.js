import { baseApi } from '../api/baseApi';

/** @typedef {import('../api/schema').components['schemas']['PartnerBranch']} PartnerBranch */
/** @typedef {import('../api/schema').components['schemas']['PartnerAlert']} PartnerAlert */

// All branches fit one small response, so search covers the whole country and panning needs no request.
const WORLD_BBOX = '-180,-90,180,90';

/** Writes a mutation's result into the cached list, so that a switch follows without waiting for a second request. */
function createListUpdater(updateAlerts) {
  return async (argument, { dispatch, queryFulfilled }) => {
    // The caller of the mutation shows its error.
    const result = await queryFulfilled.catch(() => null);
    if (result) {
      dispatch(
        partnerApi.util.updateQueryData('listPartnerAlerts', undefined, alerts =>
          updateAlerts(alerts, argument, result.data),
        ),
      );
    }
  };
}

function upsertAlert(alerts, argument, savedAlert) {
  return alerts.some(({ id }) => id === savedAlert.id)
    ? alerts.map(alert => (alert.id === savedAlert.id ? savedAlert : alert))
    : [...alerts, savedAlert];
}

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
      onQueryStarted: createListUpdater(upsertAlert),
      invalidatesTags: ['PartnerAlerts'],
    }),
    reportPartnerAlertFired: builder.mutation({
      query: ({ alertId, lastFiredAt }) => ({
        url: `/me/partner-alerts/${alertId}`,
        method: 'PATCH',
        data: { lastFiredAt },
      }),
      onQueryStarted: createListUpdater(upsertAlert),
    }),
    deletePartnerAlert: builder.mutation({
      query: alertId => ({ url: `/me/partner-alerts/${alertId}`, method: 'DELETE' }),
      onQueryStarted: createListUpdater((alerts, alertId) => alerts.filter(({ id }) => id !== alertId)),
      invalidatesTags: ['PartnerAlerts'],
    }),
  }),
});
