const renderNothing = () => null;

export const CAMERA_LAYER = {
  id: 'cameras',
  icon: 'cctv',
  initialFilters: {},
  Filters: renderNothing,
  Markers: renderNothing,
  Sheet: renderNothing,
};
