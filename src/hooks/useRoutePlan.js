import { MINUTE_MS } from '../config/constants';
import { routeApi } from '../services/routeApi';
import { getPlanCacheKey, getPlanParams } from '../utils/routePlan';
import useCachedQuery from './useCachedQuery';
import useFocusedPolling from './useFocusedPolling';

/** The cached query for the options of `{ from, to, modes, departAt }`. Without `departAt` they stay current. */
export default function useRoutePlan(request) {
  return useCachedQuery(routeApi.endpoints.planRoutes, getPlanParams(request), {
    cacheKey: getPlanCacheKey(request),
    ...useFocusedPolling(request.departAt ? 0 : MINUTE_MS),
  });
}
