import PartnerFilters from './PartnerFilters';
import PartnerMarkers from './PartnerMarkers';
import PartnerSheet from './PartnerSheet';

export const PARTNER_LAYER = {
  id: 'partners',
  icon: 'tag-heart',
  initialFilters: { categoryKey: null, searchText: '' },
  Filters: PartnerFilters,
  Markers: PartnerMarkers,
  Sheet: PartnerSheet,
};
