const renderNothing = () => null;

export const PARTNER_LAYER = {
  id: 'partners',
  icon: 'tag-heart',
  initialFilters: {},
  Filters: renderNothing,
  Markers: renderNothing,
  Sheet: renderNothing,
};
