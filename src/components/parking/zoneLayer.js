import ZoneLegend from './ZoneLegend';
import ZoneShapes from './ZoneShapes';
import ZoneSheet from './ZoneSheet';

export const ZONE_LAYER = {
  id: 'zones',
  icon: 'parking',
  initialFilters: {},
  Filters: ZoneLegend,
  Markers: ZoneShapes,
  Sheet: ZoneSheet,
};
