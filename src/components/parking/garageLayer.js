const renderNothing = () => null;

export const GARAGE_LAYER = {
  id: 'garages',
  icon: 'garage-variant',
  initialFilters: {},
  Filters: renderNothing,
  Markers: renderNothing,
  Sheet: renderNothing,
};
