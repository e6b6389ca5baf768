const renderNothing = () => null;

export const ZONE_LAYER = {
  id: 'zones',
  icon: 'parking',
  initialFilters: {},
  Filters: renderNothing,
  Markers: renderNothing,
  Sheet: renderNothing,
};
