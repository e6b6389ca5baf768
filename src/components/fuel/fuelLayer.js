const renderNothing = () => null;

export const FUEL_LAYER = {
  id: 'fuel',
  icon: 'gas-station',
  initialFilters: {},
  Filters: renderNothing,
  Markers: renderNothing,
  Sheet: renderNothing,
};
