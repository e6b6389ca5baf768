import { loadAccountSamples } from './accounts.js';
import { loadCaseSamples } from './cases.js';
import { loadChargerSamples } from './charger.js';
import { loadFuelSamples } from './fuel.js';
import { loadMemberSamples } from './member.js';
import { loadNetworkSamples } from './network.js';
import { loadParkingSamples } from './parking.js';
import { loadPartnerSamples } from './partner.js';
import { loadTrafficSamples } from './traffic.js';
import { loadTrafficReportSamples } from './trafficReports.js';

export async function loadSamples(context) {
  await loadAccountSamples(context);
  await loadNetworkSamples(context);
  await loadMemberSamples(context);
  await loadFuelSamples(context);
  await loadChargerSamples(context);
  await loadParkingSamples(context);
  await loadPartnerSamples(context);
  await loadTrafficSamples(context);
  await loadTrafficReportSamples(context);
  loadCaseSamples(context);
}
