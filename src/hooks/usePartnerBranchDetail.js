import { skipToken } from '@reduxjs/toolkit/query';
import { partnerApi } from '../services/partnerApi';
import useCachedQuery from './useCachedQuery';
import usePartnerAlerts from './usePartnerAlerts';

/**
 * The cached query for one branch. Until it has loaded, `data` is the branch from the stored alerts or the stored
 * layer, without `hours`, so that a notification opens its discount without a signal.
 */
export default function usePartnerBranchDetail(branchId) {
  const query = useCachedQuery(partnerApi.endpoints.getPartnerBranch, branchId);
  const alertQuery = usePartnerAlerts();
  const layerQuery = useCachedQuery(partnerApi.endpoints.listPartnerBranches, skipToken);
  if (query.data !== undefined || (query.error && !query.isOffline)) {
    return query;
  }
  const alert = alertQuery.data?.find(({ branch }) => branch.id === branchId);
  return alert
    ? { ...query, data: alert.branch, loadedAtMs: alertQuery.loadedAtMs }
    : {
        ...query,
        data: layerQuery.data?.find(({ id }) => id === branchId),
        loadedAtMs: layerQuery.loadedAtMs,
      };
}
