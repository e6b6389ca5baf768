import { useMemo } from 'react';
import { chargerApi } from '../services/chargerApi';
import { matchesChargerFilters } from '../utils/chargers';
import useCachedQuery from './useCachedQuery';
import useMapLayer from './useMapLayer';

export default function useChargerLayer() {
  const { bbox, filters } = useMapLayer();
  const query = useCachedQuery(chargerApi.endpoints.listChargers, { bbox }, { cacheKey: 'layer:charging' });
  const chargers = useMemo(
    () => query.data?.items.filter(charger => matchesChargerFilters(charger, filters)) ?? [],
    [query.data, filters],
  );
  return { query, chargers };
}
