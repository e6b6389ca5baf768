import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { insertMembership } from '../../src/repositories/membership.repository.js';
import { saveRemoteConfig } from '../../src/repositories/remoteConfig.repository.js';
import { insertUser } from '../../src/repositories/user.repository.js';
import { insertVehicle } from '../../src/repositories/vehicle.repository.js';
import { hashPassword } from '../../src/services/password.service.js';

export const TEST_PASSWORD = 'wegwart-test-login';

const OCTAVIA = { plate: 'W 48213 K', make: 'Škoda', model: 'Octavia', fuelType: 'diesel', year: 2019 };
const GOLF = { plate: 'G 731 TM', make: 'VW', model: 'Golf', fuelType: 'super95', year: 2021 };
const YARIS = { plate: 'L 2094 B', make: 'Toyota', model: 'Yaris', fuelType: 'super95', year: 2014 };

export const ACCOUNT_TEMPLATES = {
  member: {
    displayName: 'Anna Muster',
    membership: { validDays: 300, hasTravelCover: false },
    vehicle: OCTAVIA,
  },
  travelMember: {
    displayName: 'Max Muster',
    membership: { validDays: 300, hasTravelCover: true },
    vehicle: GOLF,
  },
  expiredMember: {
    displayName: 'Eva Muster',
    membership: { validDays: -40, hasTravelCover: false },
    vehicle: YARIS,
  },
  reporter: { displayName: 'Paul Muster', isReporter: true },
  nonMember: { displayName: 'Lena Muster' },
  staff: { displayName: 'Leitstelle Wien', role: 'staff' },
};

// A Viennese subscriber number never starts with 0, so these numbers reach nobody.
export const SAMPLE_REMOTE_CONFIG = {
  supportEmail: 'service@wegwart.example',
  breakdownPhone: '+4310000120',
  abroadPhone: '+4310000121',
  memberServicePhone: '+4310000122',
  privacyUrl: 'https://wegwart.example/datenschutz',
};

export const getTestEmail = role => `${role.toLowerCase()}@wegwart.example`;

export function listTestLogins() {
  return Object.keys(ACCOUNT_TEMPLATES).map(role => ({
    role,
    email: getTestEmail(role),
    password: TEST_PASSWORD,
  }));
}

/** Inserts an account of the test role `role`, with its membership and vehicle. Returns `{ userId, vehicleId }`. */
export function insertTestAccount({ database, clock }, { role, email, memberNumber, passwordHash }) {
  const {
    displayName,
    membership,
    vehicle,
    role: userRole = 'user',
    isReporter = false,
  } = ACCOUNT_TEMPLATES[role];
  const userId = randomUUID();
  const createdAt = clock.now().toISOString();
  const phone = membership ? '+436600000000' : null;
  insertUser(database, {
    id: userId,
    email,
    passwordHash,
    displayName,
    phone,
    role: userRole,
    isReporter,
    createdAt,
  });
  if (!membership) {
    return { userId };
  }

  insertMembership(database, {
    memberNumber,
    userId,
    email,
    displayName,
    status: membership.validDays > 0 ? 'active' : 'expired',
    validUntil: dayjs(clock.now()).add(membership.validDays, 'day').format('YYYY-MM-DD'),
    hasTravelCover: membership.hasTravelCover,
  });
  const vehicleId = randomUUID();
  insertVehicle(database, { ...vehicle, id: vehicleId, userId, inspectionMonth: null, createdAt });
  return { userId, vehicleId };
}

export async function loadAccountSamples(context) {
  const passwordHash = await hashPassword(TEST_PASSWORD);
  listTestLogins().forEach(({ role, email }, index) => {
    insertTestAccount(context, { role, email, memberNumber: String(10482913 + index), passwordHash });
  });
  saveRemoteConfig(context.database, SAMPLE_REMOTE_CONFIG);
}
