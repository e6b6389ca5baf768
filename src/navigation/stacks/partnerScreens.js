import PartnerAlertsScreen from '../../screens/Partners/PartnerAlertsScreen';
import PartnerDetailScreen from '../../screens/Partners/PartnerDetailScreen';

export const PARTNER_SCREENS = [
  { name: 'PartnerDetail', getComponent: () => PartnerDetailScreen, path: 'partner/:branchId' },
  { name: 'PartnerAlerts', getComponent: () => PartnerAlertsScreen, path: 'partner-alerts' },
];
