import { useMemo } from 'react';
import { MINUTE_MS } from '../config/constants';
import { trafficApi } from '../services/trafficApi';
import { filterTrafficEvents, formatRouteParameter } from '../utils/trafficEvent';
import useCachedQuery from './useCachedQuery';
import useFocusedPolling from './useFocusedPolling';
import useNow from './useNow';

export const NATIONWIDE_TRAFFIC_CACHE_KEY = 'traffic:nationwide';
export const TRAFFIC_POLL_INTERVAL_MS = 2 * MINUTE_MS;

/** The events of `type` that have not ended: nationwide, or along `route` `{ from, to }` in driving order. */
export default function useTrafficEvents({ type, route }) {
  const nowMs = useNow(MINUTE_MS);
  const query = useCachedQuery(
    trafficApi.endpoints.listTrafficEvents,
    route ? { route: formatRouteParameter(route) } : {},
    {
      ...useFocusedPolling(TRAFFIC_POLL_INTERVAL_MS),
      ...(!route && { cacheKey: NATIONWIDE_TRAFFIC_CACHE_KEY }),
    },
  );
  const items = query.data?.items;
  const events = useMemo(() => filterTrafficEvents(items ?? [], { type, nowMs }), [items, type, nowMs]);
  return { query, events };
}
