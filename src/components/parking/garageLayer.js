import GarageFilters from './GarageFilters';
import GarageMarkers from './GarageMarkers';
import GarageSheet from './GarageSheet';

export const GARAGE_LAYER = {
  id: 'garages',
  icon: 'garage-variant',
  initialFilters: { hasMemberBenefit: false, isParkAndRide: false },
  Filters: GarageFilters,
  Markers: GarageMarkers,
  Sheet: GarageSheet,
};
