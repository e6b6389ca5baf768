import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { MINUTE_MS } from '../config/constants';
import { fuelApi } from '../services/fuelApi';
import { selectSettings } from '../store/slices/settingsSlice';
import { findPrice, getPricedFuelType, isPriceExpired, isPriceStale } from '../utils/fuelPrice';
import useCachedQuery from './useCachedQuery';
import useMapLayer from './useMapLayer';
import useNow from './useNow';

const REFRESH_INTERVAL_MS = 2 * MINUTE_MS;

/** The fuel chosen on the map, which starts as the preferred one. */
export function useLayerFuelType() {
  const { filters } = useMapLayer();
  const { preferredFuel } = useSelector(selectSettings);
  return filters.fuelType ?? getPricedFuelType(preferredFuel);
}

/**
 * The data of the fuel layer. Each station has a `price` (or null) and `isStale`. While the ranking is on,
 * `rankedStations` have a `rank` and are not among `otherStations`.
 */
export default function useFuelLayer() {
  const { bbox, origin, filters } = useMapLayer();
  const fuel = useLayerFuelType();
  const nowMs = useNow(REFRESH_INTERVAL_MS);
  const pollingOptions = {
    pollingInterval: useIsFocused() ? REFRESH_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  };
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
  const stations = stationsQuery.data?.items;
  const ranking = filters.isRankingOn ? rankingQuery.data?.items : undefined;

  const rankedStations = useMemo(
    () =>
      (ranking ?? [])
        .filter(station => !isPriceExpired(station.price, nowMs))
        .map((station, index) => ({
          ...station,
          rank: index + 1,
          isStale: isPriceStale(station.price, nowMs),
        })),
    [ranking, nowMs],
  );
  const otherStations = useMemo(() => {
    const rankedIds = new Set(rankedStations.map(station => station.id));
    return (stations ?? [])
      .filter(station => !rankedIds.has(station.id))
      .map(station => {
        const price = findPrice(station, fuel, nowMs);
        return { ...station, price, isStale: price !== null && isPriceStale(price, nowMs) };
      });
  }, [stations, rankedStations, fuel, nowMs]);

  return { stationsQuery, rankingQuery, rankedStations, otherStations };
}
