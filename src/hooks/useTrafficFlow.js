import { useMemo } from 'react';
import { MINUTE_MS } from '../config/constants';
import { trafficApi } from '../services/trafficApi';
import { isFlowCurrent } from '../utils/trafficFlow';
import useCachedQuery from './useCachedQuery';
import useFocusedPolling from './useFocusedPolling';
import useMapLayer from './useMapLayer';
import useNow from './useNow';
import { TRAFFIC_POLL_INTERVAL_MS } from './useTrafficEvents';

/** The current flow segments around the viewport. `measuredAt` is undefined while loading and null without any data. */
export default function useTrafficFlow() {
  const { bbox } = useMapLayer();
  const nowMs = useNow(MINUTE_MS);
  const { data } = useCachedQuery(
    trafficApi.endpoints.listTrafficFlow,
    { bbox },
    { ...useFocusedPolling(TRAFFIC_POLL_INTERVAL_MS), cacheKey: 'layer:trafficFlow' },
  );
  const segments = useMemo(
    () => data?.items.filter(segment => isFlowCurrent(segment.measuredAt, nowMs)) ?? [],
    [data, nowMs],
  );
  const measuredAt = data?.measuredAt;
  return { segments, measuredAt, isCurrent: Boolean(measuredAt) && isFlowCurrent(measuredAt, nowMs) };
}
