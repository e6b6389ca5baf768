import { stringify } from 'csv-stringify/sync';
import dayjs from 'dayjs';
import { saveFamilyMember } from '../../src/repositories/familyMember.repository.js';
import { findMembershipOfUser, findMembershipRecord } from '../../src/repositories/membership.repository.js';
import { findCredentials } from '../../src/repositories/user.repository.js';
import { listVehicles, updateVehicle } from '../../src/repositories/vehicle.repository.js';
import { listTestLogins } from './accounts.js';
import { createRandom } from './random.js';
import { importSampleFile } from './sampleImport.js';

const UNCLAIMED_MEMBER_COUNT = 2000;
const FIRST_NAMES = 'Anna Lukas Marie Tobias Sophie Jakob Lena David Katharina Florian Elif Milan'.split(' ');
const LAST_NAMES = 'Gruber Huber Bauer Wagner Müller Pichler Steiner Moser Mayer Hofer Novak Yilmaz'.split(
  ' ',
);

const MEMBERSHIP_PRODUCT = {
  productType: 'membership',
  productName: 'Mitgliedschaft Auto',
  productDescription:
    'Pannenhilfe in ganz Österreich rund um die Uhr, Abschleppen zur nächsten Werkstatt und Vorteile bei allen Partnern.',
};
const TRAVEL_PRODUCT = {
  productType: 'travel',
  productName: 'Reiseschutz Europa',
  productDescription: 'Hilfe bei Panne, Unfall, Krankheit und Diebstahl im Ausland, auch für Ihre Familie.',
};
const LEGAL_PRODUCT = {
  productType: 'legal',
  productName: 'Verkehrsrechtsschutz',
  productDescription: 'Rechtsberatung und Vertretung nach einem Verkehrsunfall.',
};

const formatDate = date => date.format('YYYY-MM-DD');

function createRows({ memberNumber, email, displayName, status, validUntil, hasTravelCover }) {
  return [MEMBERSHIP_PRODUCT, hasTravelCover ? TRAVEL_PRODUCT : LEGAL_PRODUCT].map(product => ({
    memberNumber,
    email,
    displayName,
    status,
    validUntil,
    hasTravelCover: String(hasTravelCover),
    ...product,
    productValidFrom: formatDate(dayjs(validUntil).subtract(1, 'year').add(1, 'day')),
    productValidUntil: validUntil,
  }));
}

/** Records that no account has claimed. Signing up as mitglied1@wegwart.example claims the first. */
function createUnclaimedMembers(now) {
  const random = createRandom('members');
  return Array.from({ length: UNCLAIMED_MEMBER_COUNT }, (unused, index) => {
    const validDays = index % 10 === 9 ? random.nextInteger(-200, -1) : random.nextInteger(45, 365);
    return {
      memberNumber: String(11_000_001 + index),
      email: `mitglied${index + 1}@wegwart.example`,
      displayName: `${random.pickItem(FIRST_NAMES)} ${random.pickItem(LAST_NAMES)}`,
      status: validDays > 0 ? 'active' : 'expired',
      validUntil: formatDate(dayjs(now).add(validDays, 'day')),
      hasTravelCover: random.nextFraction() < 0.4,
    };
  });
}

function listTestMembers(database) {
  return listTestLogins()
    .map(({ email }) => findMembershipOfUser(database, findCredentials(database, email).userId))
    .filter(Boolean)
    .map(({ memberNumber }) => findMembershipRecord(database, memberNumber));
}

function addHousehold({ database, clock }, { userId, validUntil }) {
  const today = dayjs(clock.now());
  for (const [firstName, ageMonths] of Object.entries({ Mia: 136, Jonas: 89 })) {
    const birthDate = formatDate(today.subtract(ageMonths, 'month'));
    saveFamilyMember(database, {
      id: `sample-${firstName}`,
      userId,
      firstName,
      birthDate,
      coveredUntil: validUntil,
    });
  }
  const [vehicle] = listVehicles(database, userId);
  updateVehicle(database, { ...vehicle, inspectionMonth: today.add(2, 'month').format('YYYY-MM') });
}

export async function loadMemberSamples(context) {
  const testMembers = listTestMembers(context.database);
  const rows = [...testMembers, ...createUnclaimedMembers(context.clock.now())].flatMap(createRows);
  await importSampleFile(context, 'members', {
    fileName: 'members.csv',
    content: stringify(rows, { header: true }),
  });
  addHousehold(context, testMembers[0]);
}
