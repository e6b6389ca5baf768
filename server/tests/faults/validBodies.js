import { ABROAD_BODY, BREAKDOWN_BODY } from '../assistance/assistanceContext.js';
import { getLastCode, NEW_PASSWORD } from '../support/members.js';

const POSITION = { lat: 48.2, lng: 16.4 };
const TARGET = { targetType: 'garage', targetId: 'g1' };
const PRODUCT = { type: 'legal', name: 'Rechtsschutz', validFrom: '2027-01-01', validUntil: '2027-12-31' };

async function getRefreshToken({ server, owner: { email, password } }) {
  const { body } = await server.api.post('/auth/login').send({ email, password });
  return { refreshToken: body.refreshToken };
}

async function requestCode(server, path, email) {
  await server.api.post(path).set(server.createAddressHeader()).send({ email });
  return { email, code: getLastCode(server.mailer), password: NEW_PASSWORD };
}

/** By operationId: a request body that succeeds, or a function of `{ server, owner }` that returns one. */
export const VALID_BODIES = {
  signIn: ({ owner: { email, password } }) => ({ email, password }),
  refreshSession: getRefreshToken,
  signOut: getRefreshToken,
  requestSignUp: ({ owner }) => ({ email: `new-${owner.email}`, language: 'de' }),
  confirmSignUp: async ({ server, owner }) => ({
    ...(await requestCode(server, '/auth/signup', `new-${owner.email}`)),
    displayName: 'Anna',
  }),
  requestPasswordReset: ({ owner }) => ({ email: owner.email }),
  confirmPasswordReset: ({ server, owner }) => requestCode(server, '/auth/password-reset', owner.email),
  updateProfile: { displayName: 'Anna', phone: '+436601234567' },
  changePassword: ({ owner }) => ({ currentPassword: owner.password, newPassword: NEW_PASSWORD }),
  deleteAccount: ({ owner }) => ({ currentPassword: owner.password }),
  requestHelpAbroad: { ...ABROAD_BODY, ...POSITION },
  sendAbroadMessage: { text: 'Hallo' },
  updateStaffAbroadCase: { state: 'handled' },
  sendStaffAbroadMessage: { text: 'Hallo' },
  requestBreakdownHelp: ({ owner }) => ({ ...BREAKDOWN_BODY, vehicleId: owner.vehicleId, note: 'Parkplatz' }),
  correctBreakdownCase: {
    ...POSITION,
    accuracyMeters: 10,
    phone: '+436601234567',
    locationDescription: 'A4',
  },
  openStaffBreakdownCase: ({ owner }) => ({
    ...BREAKDOWN_BODY,
    memberNumber: owner.memberNumber,
    vehicle: { plate: 'W 1 A', make: 'VW' },
  }),
  updateStaffBreakdownCase: { state: 'dispatched', etaAt: '2027-01-12T09:30:00Z', patrolPosition: POSITION },
  cancelStaffBreakdownCase: { reason: 'Doppelt', expectedVersion: 1 },
  addFavourite: TARGET,
  syncFavourites: { added: [TARGET], removed: [] },
  listFavouriteSummaries: { targets: [TARGET] },
  addVehicle: { plate: 'W 1 A', make: 'VW', model: 'Golf', fuelType: 'diesel', year: 2020 },
  updateVehicle: { plate: 'W 2 B', year: 2021, inspectionMonth: '2027-05' },
  addFamilyMember: { firstName: 'Mia', birthDate: '2015-03-01' },
  updateFamilyMember: { firstName: 'Lea', birthDate: '2016-03-01' },
  updateNewsletter: { subscribed: true },
  createPartnerAlert: { branchId: 'p1', enabled: true },
  updatePartnerAlert: { enabled: false, lastFiredAt: '2027-01-12T08:00:00Z' },
  createPriceReport: { stationId: 'feed-1', fuelType: 'lpg', priceEur: 1.099 },
  saveRoute: { from: { ...POSITION, label: 'A' }, to: { lat: 48, lng: 16, label: 'B' }, modes: ['car'] },
  renameSavedRoute: { name: 'Arbeit' },
  updateMembership: ({ owner }) => ({ email: owner.email, status: 'active', validUntil: '2028-01-31' }),
  setReporterBlock: { isReporterBlocked: true },
  addProduct: PRODUCT,
  replaceProduct: PRODUCT,
  setFamilyCover: { coveredUntil: '2030-01-01' },
  updateRemoteConfig: { abroadPhone: '+4310000121', privacyUrl: 'https://wegwart.example/privacy' },
  createTrafficReport: { type: 'jam', lat: '48.2', lng: '16.4', text: 'Stau' },
  updateTrafficReportStatus: { status: 'closed' },
  publishTrafficReport: { type: 'jam', roadRef: 'A23', description: 'Stau', durationMinutes: 30 },
};

/** By parameter name. A parameter that is absent here is left out of the valid request. */
export const VALID_QUERY_VALUES = {
  ...POSITION,
  bbox: '9,46,18,50',
  fuel: 'lpg',
  query: 'Erdberg',
  from: '48,16',
  to: '48.15,16',
  dateTime: '2027-01-12T09:00:00Z',
  departAt: '2027-01-12T09:00:00Z',
};
