import { startPartnerAlertDelivery } from '../../src/services/partnerAlertDelivery';

/** What index.js starts on a phone, outside React. */
export function startBackgroundTasks(platform) {
  startPartnerAlertDelivery(platform);
}
