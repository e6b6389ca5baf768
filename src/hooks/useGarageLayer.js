import { useMemo } from 'react';
import { garageApi } from '../services/garageApi';
import useCachedQuery from './useCachedQuery';
import useMapLayer from './useMapLayer';

function matchesGarageFilters(garage, { hasMemberBenefit, isParkAndRide }) {
  return (!hasMemberBenefit || garage.memberBenefit !== null) && (!isParkAndRide || garage.isParkAndRide);
}

export default function useGarageLayer() {
  const { bbox, filters } = useMapLayer();
  const query = useCachedQuery(garageApi.endpoints.listGarages, { bbox }, { cacheKey: 'layer:garages' });
  const garages = useMemo(
    () => query.data?.items.filter(garage => matchesGarageFilters(garage, filters)) ?? [],
    [query.data, filters],
  );
  return { query, garages };
}
