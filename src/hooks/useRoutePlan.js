import { useIsFocused } from '@react-navigation/native';
import { MINUTE_MS } from '../config/constants';
import { routeApi } from '../services/routeApi';
import { getPlanCacheKey, getPlanParams } from '../utils/routePlan';
import useCachedQuery from './useCachedQuery';

/** The cached query for the options of `{ from, to, modes, departAt }`. Without `departAt` they stay current. */
export default function useRoutePlan(request) {
  const isFocused = useIsFocused();
  return useCachedQuery(routeApi.endpoints.planRoutes, getPlanParams(request), {
    cacheKey: getPlanCacheKey(request),
    pollingInterval: isFocused && !request.departAt ? MINUTE_MS : 0,
    skipPollingIfUnfocused: true,
  });
}
