import { createContext, useContext } from 'react';

export const FitBoundsContext = createContext(null);

/** The map's `fitBounds(bounds)` for a marker or row, which `useMapLayer` would render again on every pan. */
export default function useFitBounds() {
  return useContext(FitBoundsContext);
}
