import { useMemo } from 'react';
import { parkingApi } from '../services/parkingApi';
import { listIntersecting, selectDrawnZones } from '../utils/zones';
import useCachedQuery from './useCachedQuery';
import useMapLayer from './useMapLayer';

/** From this zoom on, single streets and residents' bays are loaded. */
export const STREET_DETAIL_ZOOM = 15;

const MIN_SHAPE_ZOOM = 10;

/** `zones` are those in view, nearest first. With `showsCities` the map is too far out for their shapes. */
export default function useZoneLayer() {
  const { bbox, viewport } = useMapLayer();
  const zoom = Math.round(viewport.zoom);
  const showsCities = zoom < MIN_SHAPE_ZOOM;
  const detail = zoom >= STREET_DETAIL_ZOOM ? 'full' : 'overview';
  const query = useCachedQuery(parkingApi.endpoints.listZones, { bbox, detail }, { cacheKey: 'layer:zones' });
  const cityQuery = useCachedQuery(parkingApi.endpoints.listZoneCities);

  const zones = useMemo(() => listIntersecting(query.data?.items ?? [], viewport), [query.data, viewport]);
  const drawnZones = useMemo(() => (showsCities ? [] : selectDrawnZones(zones)), [showsCities, zones]);
  const cities = useMemo(
    () => cityQuery.data?.items.map(city => ({ ...city, id: city.name })) ?? [],
    [cityQuery.data],
  );

  return {
    query,
    zones,
    drawnZones,
    cities,
    showsCities,
    isComplete: detail === 'full' && drawnZones.length === zones.length,
  };
}
