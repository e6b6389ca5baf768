import { MINUTE_MS } from '../config/constants';
import { routeApi } from '../services/routeApi';
import { isBoardNear } from '../utils/departures';
import useCachedQuery from './useCachedQuery';
import useFocusedPolling from './useFocusedPolling';

/** The cached query for the stops near `position`, renewed every minute while the screen is in front. */
export default function useNearbyDepartures(position) {
  const params = position ? { lat: position.lat.toFixed(4), lng: position.lng.toFixed(4) } : undefined;
  const query = useCachedQuery(routeApi.endpoints.listDepartures, params, {
    cacheKey: 'departures',
    skip: !position,
    ...useFocusedPolling(MINUTE_MS),
  });
  const isStoredElsewhere = !query.isCurrent && query.data && !isBoardNear(query.data.items, position);
  return isStoredElsewhere ? { ...query, data: undefined } : query;
}
