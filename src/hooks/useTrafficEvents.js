import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { MINUTE_MS } from '../config/constants';
import { trafficApi } from '../services/trafficApi';
import { filterTrafficEvents, formatRouteParameter } from '../utils/trafficEvent';
import useCachedQuery from './useCachedQuery';
import useNow from './useNow';

export const NATIONWIDE_TRAFFIC_CACHE_KEY = 'traffic:nationwide';

const POLL_INTERVAL_MS = 2 * MINUTE_MS;

/** Query options that poll while the screen is in front. */
export function useTrafficPolling() {
  return { pollingInterval: useIsFocused() ? POLL_INTERVAL_MS : 0, skipPollingIfUnfocused: true };
}

/** The events of `type` that have not ended: nationwide, or along `route` `{ from, to }` in driving order. */
export default function useTrafficEvents({ type, route }) {
  const nowMs = useNow(MINUTE_MS);
  const query = useCachedQuery(
    trafficApi.endpoints.listTrafficEvents,
    route ? { route: formatRouteParameter(route) } : {},
    { ...useTrafficPolling(), ...(!route && { cacheKey: NATIONWIDE_TRAFFIC_CACHE_KEY }) },
  );
  const items = query.data?.items;
  const events = useMemo(() => filterTrafficEvents(items ?? [], { type, nowMs }), [items, type, nowMs]);
  return { query, events };
}
