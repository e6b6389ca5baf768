import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { MINUTE_MS } from '../config/constants';
import { overviewApi } from '../services/overviewApi';
import { selectSettings } from '../store/slices/settingsSlice';
import { getPricedFuelType } from '../utils/fuelPrice';
import { getDistanceMeters, roundPosition } from '../utils/geometry';
import { resolveResponseOrigin, selectOverviewOrigin } from '../utils/overview';
import useCachedQuery from './useCachedQuery';
import useFormatters from './useFormatters';

const POLL_INTERVAL_MS = 2 * MINUTE_MS;

/**
 * The cached `query` for `GET /overview`, which waits for no fix while an earlier position or a home is known.
 * `location` is a result of `useCurrentPosition`. `origin` says where the data applies, and is null without a position.
 */
export default function useOverview(location) {
  const { homeLocation, preferredFuel } = useSelector(selectSettings);
  const { formatDistance } = useFormatters();
  const isFocused = useIsFocused();
  const requestOrigin = selectOverviewOrigin({ ...location, homeLocation });
  const params = requestOrigin && {
    ...roundPosition(requestOrigin.position),
    fuel: getPricedFuelType(preferredFuel),
  };
  const query = useCachedQuery(overviewApi.endpoints.getOverview, params, {
    cacheKey: 'overview',
    isEssential: true,
    skip: !requestOrigin,
    pollingInterval: isFocused ? POLL_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });
  const origin = requestOrigin && resolveResponseOrigin(requestOrigin, query.data);

  return {
    query,
    origin,
    localityName: origin?.source === 'home' ? homeLocation.label : query.data?.locality,
    // The server measures from the rounded position; detail screens measure from the exact one.
    formatDistanceTo: target => formatDistance(getDistanceMeters(origin.position, target)),
  };
}
