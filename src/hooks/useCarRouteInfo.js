import { useSelector } from 'react-redux';
import { MINUTE_MS } from '../config/constants';
import { overviewApi } from '../services/overviewApi';
import { selectSettings } from '../store/slices/settingsSlice';
import { getPricedFuelType } from '../utils/fuelPrice';
import { formatPosition } from '../utils/routePlan';
import useCachedQuery from './useCachedQuery';

// A plan for "now" departs later with every poll. Within this time, the previous response shows while the next loads.
const CACHE_INTERVAL_MS = 15 * MINUTE_MS;

/** The cached query for traffic, fuel and parking on a car `option`, with its `fuel`. Other modes have no `data`. */
export default function useCarRouteInfo({ mode, legs, departAt }) {
  const { preferredFuel } = useSelector(selectSettings);
  const from = formatPosition(legs[0].from);
  const to = formatPosition(legs.at(-1).to);
  const fuel = getPricedFuelType(preferredFuel);
  const intervalIndex = Math.floor(Date.parse(departAt) / CACHE_INTERVAL_MS);
  const query = useCachedQuery(
    overviewApi.endpoints.getCarRouteInfo,
    { from, to, departAt, fuel },
    { cacheKey: ['carRouteInfo', from, to, intervalIndex, fuel].join(' '), skip: mode !== 'car' },
  );
  return { ...query, fuel };
}
