import { useMemo } from 'react';
import { getDistanceMeters, isInsideBounds } from '../utils/geometry';
import useMapLayer from './useMapLayer';

const MAX_LISTED_COUNT = 50;

/** The `items` inside the viewport: their number, and the ones nearest to the layer's origin, nearest first. */
export default function useItemsInView(items) {
  const { viewport, origin } = useMapLayer();
  return useMemo(() => {
    const visibleItems = items
      .filter(item => isInsideBounds(item, viewport.bounds))
      .map(item => ({ item, distanceMeters: getDistanceMeters(origin, item) }))
      .sort((first, second) => first.distanceMeters - second.distanceMeters)
      .map(({ item }) => item);
    return { nearestItems: visibleItems.slice(0, MAX_LISTED_COUNT), itemCount: visibleItems.length };
  }, [items, viewport.bounds, origin]);
}
