const renderNothing = () => null;

export const TRAFFIC_LAYER = {
  id: 'traffic',
  icon: 'car-multiple',
  initialFilters: {},
  Filters: renderNothing,
  Markers: renderNothing,
  Sheet: renderNothing,
};
