import FuelMarkers from './FuelMarkers';
import FuelSheet from './FuelSheet';
import FuelTypeChips from './FuelTypeChips';

export const FUEL_LAYER = {
  id: 'fuel',
  icon: 'gas-station',
  initialFilters: { fuelType: null, isRankingOn: false },
  Filters: FuelTypeChips,
  Markers: FuelMarkers,
  Sheet: FuelSheet,
};
