export const OCTAVIA = {
  id: 'vehicle-1',
  plate: 'W 48213 K',
  make: 'Škoda',
  model: 'Octavia',
  fuelType: 'diesel',
  year: 2019,
  inspectionMonth: null,
};

const NON_MEMBER = {
  id: 'user-1',
  email: 'anna@wegwart.example',
  displayName: 'Anna Muster',
  phone: '+436600000000',
  role: 'user',
  isReporter: false,
  isReporterBlocked: false,
  createdAt: '2026-01-01T00:00:00.000Z',
  memberNumber: null,
  membership: { status: 'none', validUntil: null, hasTravelCover: false },
};

const createMember = membership => ({
  ...NON_MEMBER,
  memberNumber: '10482913',
  membership: { status: 'active', validUntil: '2099-12-31', hasTravelCover: false, ...membership },
});

export const PROFILES = {
  member: createMember(),
  travelMember: createMember({ hasTravelCover: true }),
  expiredMember: createMember({ status: 'expired', validUntil: '2025-12-31' }),
  reporter: { ...NON_MEMBER, isReporter: true },
  nonMember: NON_MEMBER,
};
