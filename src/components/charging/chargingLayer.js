const renderNothing = () => null;

export const CHARGING_LAYER = {
  id: 'charging',
  icon: 'ev-station',
  initialFilters: {},
  Filters: renderNothing,
  Markers: renderNothing,
  Sheet: renderNothing,
};
