import { createContext, useContext } from 'react';

export const MapLayerContext = createContext(null);

/**
 * What the map screen shares with the parts of its current layer:
 * `viewport` `{ bounds, center, zoom }`, `bbox` for requests, `origin` (the user's position while it is in view, else
 * the map centre), `userPosition`, `selectedId`, `selectItem(id | null)`, `filters`, `setFilters(changes)`,
 * `moveTo({ lat, lng, zoom })` and `fitBounds(bounds)`. A layer of shapes sets `hitTestRef` to
 * `{ findItemId(position) }`, which decides what a press on the map selects.
 */
export default function useMapLayer() {
  return useContext(MapLayerContext);
}
