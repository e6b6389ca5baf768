import TrafficFilters from './TrafficFilters';
import TrafficMarkers from './TrafficMarkers';
import TrafficSheet from './TrafficSheet';

export const TRAFFIC_LAYER = {
  id: 'traffic',
  icon: 'car-multiple',
  initialFilters: { type: null },
  Filters: TrafficFilters,
  Markers: TrafficMarkers,
  Sheet: TrafficSheet,
};
