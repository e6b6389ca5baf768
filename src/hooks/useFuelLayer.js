import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { MINUTE_MS } from '../config/constants';
import { fuelApi } from '../services/fuelApi';
import { selectSettings } from '../store/slices/settingsSlice';
import { getPricedFuelType } from '../utils/fuelPrice';
import { addPrice, listWithinRankingRadius, rankStations } from '../utils/fuelRanking';
import useCachedQuery from './useCachedQuery';
import useFocusedPolling from './useFocusedPolling';
import useMapLayer from './useMapLayer';
import useNow from './useNow';

const REFRESH_INTERVAL_MS = 2 * MINUTE_MS;

/** The fuel chosen on the map, which starts as the preferred one. */
export function useLayerFuelType() {
  const { filters } = useMapLayer();
  const { preferredFuel } = useSelector(selectSettings);
  return filters.fuelType ?? getPricedFuelType(preferredFuel);
}

/** The data of the fuel layer. Each station has a `price` (or null) and `isStale`; `rankedStations` also a `rank`. */
export default function useFuelLayer() {
  const { bbox, origin } = useMapLayer();
  const fuel = useLayerFuelType();
  const nowMs = useNow(REFRESH_INTERVAL_MS);
  const pollingOptions = useFocusedPolling(REFRESH_INTERVAL_MS);
  const stationsQuery = useCachedQuery(
    fuelApi.endpoints.listFuelStations,
    { bbox, fuel },
    { cacheKey: `layer:fuel:${fuel}`, ...pollingOptions },
  );
  // Also loaded while the ranking is off, so that the switch responds at once and offline.
  const rankingQuery = useCachedQuery(
    fuelApi.endpoints.listCheapestFuelStations,
    { ...origin, fuel },
    { cacheKey: `layer:fuel:${fuel}:cheapest`, ...pollingOptions },
  );

  const stations = useMemo(
    () => stationsQuery.data?.items.map(station => addPrice(station, fuel, nowMs)) ?? [],
    [stationsQuery.data, fuel, nowMs],
  );
  const rankedStations = useMemo(() => {
    const ranking = rankingQuery.data?.items ?? [];
    return rankStations(rankingQuery.isCurrent ? ranking : listWithinRankingRadius(ranking, origin), nowMs);
  }, [rankingQuery.data, rankingQuery.isCurrent, origin, nowMs]);

  return { stationsQuery, rankingQuery, stations, rankedStations };
}
