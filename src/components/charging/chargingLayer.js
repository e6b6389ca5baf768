import ChargerFilters from './ChargerFilters';
import ChargerMarkers from './ChargerMarkers';
import ChargerSheet from './ChargerSheet';

export const CHARGING_LAYER = {
  id: 'charging',
  icon: 'ev-station',
  initialFilters: { connector: null, minKw: null },
  Filters: ChargerFilters,
  Markers: ChargerMarkers,
  Sheet: ChargerSheet,
};
