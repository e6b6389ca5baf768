import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { runInTransaction } from '../../../src/config/database.js';
import { insertPriceReport } from '../../../src/repositories/priceReport.repository.js';
import { findCredentials, insertUser } from '../../../src/repositories/user.repository.js';
import { hashPassword } from '../../../src/services/password.service.js';
import { convertEurToMillis } from '../../../src/utils/fuel.js';
import { listTestLogins } from '../accounts.js';
import { createRandom } from '../random.js';
import { BASE_PRICES_EUR } from './prices.js';

const REPORTERS = ['Jonas', 'Mira', 'Tarek', 'Ilse'].map(firstName => ({
  displayName: `${firstName} Beispiel`,
  email: `${firstName.toLowerCase()}.beispiel@wegwart.example`,
}));
const STATIONS_PER_REPORT = { super100: 5, lpg: 23 };
const MAX_REPORT_AGE_MINUTES = 60 * 60;

/** Accounts that nobody can sign in to: their password is discarded. */
async function insertReporters({ database, clock }) {
  const passwordHash = await hashPassword(randomUUID());
  for (const { displayName, email } of REPORTERS) {
    insertUser(database, {
      id: randomUUID(),
      email,
      passwordHash,
      displayName,
      phone: null,
      role: 'user',
      isReporter: true,
      createdAt: clock.now().toISOString(),
    });
  }
}

function insertSampleReport(
  { database, clock, config },
  { email, feedId, fuelType, premiumEur, ageMinutes },
) {
  const createdAt = dayjs(clock.now()).subtract(ageMinutes, 'minute');
  insertPriceReport(database, {
    id: randomUUID(),
    userId: findCredentials(database, email).userId,
    stationId: `feed-${feedId}`,
    fuelType,
    priceMillis: convertEurToMillis(BASE_PRICES_EUR[fuelType] + Number(premiumEur.toFixed(2))),
    localMedianMillis: convertEurToMillis(BASE_PRICES_EUR[fuelType]),
    createdAt: createdAt.toISOString(),
    publishAt: createdAt.add(config.priceReviewDelaySeconds, 'second').toISOString(),
  });
}

/** Adds published reports of the last days all over the country. */
export function insertRegularReports(context, stations) {
  const random = createRandom('price reports');
  const reports = Object.entries(STATIONS_PER_REPORT).flatMap(([fuelType, stationsPerReport]) =>
    stations
      .filter(({ feedId }) => feedId % stationsPerReport === 3)
      .map(({ feedId, premiumEur }) => ({
        email: random.pickItem(REPORTERS).email,
        feedId,
        fuelType,
        premiumEur,
        ageMinutes: random.nextInteger(20, MAX_REPORT_AGE_MINUTES),
      })),
  );
  runInTransaction(context.database, () => reports.forEach(report => insertSampleReport(context, report)));
}

/** The regular reports, two by the test reporter, and two outliers for the moderator. */
export async function loadReportSamples(context, stations) {
  await insertReporters(context);
  insertRegularReports(context, stations);
  const { email } = listTestLogins().find(({ role }) => role === 'reporter');
  const featuredReports = [
    { email, feedId: 1, fuelType: 'super100', premiumEur: -0.06, ageMinutes: 70 * 60 },
    { email, feedId: 4, fuelType: 'lpg', premiumEur: -0.03, ageMinutes: 5 * 60 },
    { email: REPORTERS[0].email, feedId: 40, fuelType: 'super100', premiumEur: 1.03, ageMinutes: 1 },
    { email: REPORTERS[1].email, feedId: 41, fuelType: 'lpg', premiumEur: 0.41, ageMinutes: 90 },
  ];
  featuredReports.forEach(report => insertSampleReport(context, report));
}
