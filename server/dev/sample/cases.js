import { listVehicles } from '../../src/repositories/vehicle.repository.js';
import { requestHelpAbroad, sendMemberMessage } from '../../src/services/abroad.service.js';
import { changeAbroadState, sendAgentMessage } from '../../src/services/abroadInbox.service.js';
import { requestBreakdownHelp } from '../../src/services/breakdown.service.js';
import { updateDispatch } from '../../src/services/dispatch.service.js';
import { createPastContext, getTestUser } from './history.js';

const MINUTES_PER_DAY = 1440;
const PHONE = '+436600000000';
const MINUTE_OFFSET_BY_STATE = { accepted: 1, dispatched: 4, arrived: 27, closed: 48 };
const BREAKDOWNS = [
  { role: 'member', ageDays: 2.4, category: 'battery', lat: 48.1858, lng: 16.3128, note: 'Im Innenhof.' },
  { role: 'travelMember', ageDays: 9.7, category: 'tyre', lat: 47.0707, lng: 15.4395 },
];

function addClosedBreakdown(context, { role, ageDays, ...details }) {
  const getContextAt = minuteOffset => createPastContext(context, ageDays * MINUTES_PER_DAY - minuteOffset);
  const staff = getTestUser(context, 'staff');
  const user = getTestUser(context, role);
  const [vehicle] = listVehicles(context.database, user.id);
  const body = { ...details, vehicleId: vehicle.id, accuracyMeters: 12, phone: PHONE };
  const { breakdownCase } = requestBreakdownHelp(getContextAt(0), { user, body });
  for (const [state, minuteOffset] of Object.entries(MINUTE_OFFSET_BY_STATE)) {
    updateDispatch(getContextAt(minuteOffset), { staff, caseId: breakdownCase.id, body: { state } });
  }
}

function addClosedAbroadCase(context) {
  const getContextAt = minuteOffset => createPastContext(context, 5.6 * MINUTES_PER_DAY - minuteOffset);
  const staff = getTestUser(context, 'staff');
  const userId = getTestUser(context, 'travelMember').id;
  const body = { country: 'IT', situation: 'breakdown', hasInjuries: false, isDrivable: false, phone: PHONE };
  const caseId = requestHelpAbroad(getContextAt(0), { userId, body }).abroadCase.id;
  sendMemberMessage(getContextAt(1), {
    userId,
    caseId,
    text: 'Motorschaden bei Udine, wir stehen am Rastplatz.',
  });
  sendAgentMessage(getContextAt(4), {
    staff,
    caseId,
    text: 'Der Abschleppwagen ist in etwa 40 Minuten bei Ihnen.',
  });
  changeAbroadState(getContextAt(50), { staff, caseId, state: 'handled' });
  changeAbroadState(getContextAt(180), { staff, caseId, state: 'closed' });
}

/** Only ended cases: an open one would sound the console's signal and block its member's next request. */
export function loadCaseSamples(context) {
  BREAKDOWNS.forEach(breakdown => addClosedBreakdown(context, breakdown));
  addClosedAbroadCase(context);
}
