import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { runInTransaction } from '../config/database.js';
import { ForbiddenError, InvalidFieldError } from '../errors.js';
import {
  findPriceReport,
  hasPriceReportSince,
  insertPriceReport,
} from '../repositories/priceReport.repository.js';
import { findUser, updateReporterRights } from '../repositories/user.repository.js';
import { convertEurToMillis, hasAtMostThreeDecimals } from '../utils/fuel.js';
import { listCandidatesNear } from './fuelRanking.service.js';
import { getFuelSnapshot } from './fuelSnapshot.service.js';

const REPORT_INTERVAL_MINUTES = 30;
// Wider than the ranking, because few stations sell the reportable fuels.
const MEDIAN_RADIUS_METERS = 25_000;

function findLocalMedianMillis(context, { id, lat, lng }, fuelType) {
  const sortedPricesEur = listCandidatesNear(context, {
    lat,
    lng,
    fuelType,
    radiusMeters: MEDIAN_RADIUS_METERS,
  })
    .filter(candidate => candidate.station.id !== id)
    .map(candidate => candidate.price.priceEur);
  if (sortedPricesEur.length === 0) {
    return null;
  }
  const middleIndex = (sortedPricesEur.length - 1) / 2;
  return convertEurToMillis(
    (sortedPricesEur[Math.floor(middleIndex)] + sortedPricesEur[Math.ceil(middleIndex)]) / 2,
  );
}

export function setReporterRegistration({ database }, { userId, isReporter }) {
  const { isReporterBlocked } = findUser(database, userId);
  if (isReporter && isReporterBlocked) {
    throw new ForbiddenError(
      'reporter_rights_withdrawn',
      `The reporter rights of user ${userId} are withdrawn`,
    );
  }
  updateReporterRights(database, { userId, isReporter, isReporterBlocked });
}

/** The OpenAPI file has already checked `fuelType` and the range of `priceEur`. */
export function createPriceReport(context, { userId, stationId, fuelType, priceEur }) {
  const { database, clock, config } = context;
  if (!findUser(database, userId).isReporter) {
    throw new ForbiddenError('reporter_required', `User ${userId} is not registered as a reporter`);
  }
  if (!hasAtMostThreeDecimals(priceEur)) {
    throw new InvalidFieldError('priceEur', 'too_many_decimals', `priceEur ${priceEur} has over 3 decimals`);
  }
  const station = getFuelSnapshot(context).stationsById.get(stationId);
  if (!station) {
    throw new InvalidFieldError('stationId', 'not_found', `Fuel station ${stationId} does not exist`);
  }

  const instant = dayjs(clock.now());
  const report = {
    id: randomUUID(),
    userId,
    stationId,
    fuelType,
    priceMillis: convertEurToMillis(priceEur),
    localMedianMillis: findLocalMedianMillis(context, station, fuelType),
    createdAt: instant.toISOString(),
    publishAt: instant.add(config.priceReviewDelaySeconds, 'second').toISOString(),
  };
  runInTransaction(database, () => {
    const since = instant.subtract(REPORT_INTERVAL_MINUTES, 'minute').toISOString();
    if (hasPriceReportSince(database, { userId, stationId, fuelType, since })) {
      throw new InvalidFieldError(
        'fuelType',
        'report_too_frequent',
        `fuelType ${fuelType} was already reported for this station in the last ${REPORT_INTERVAL_MINUTES} minutes`,
      );
    }
    insertPriceReport(database, report);
  });
  return findPriceReport(database, { reportId: report.id, now: report.createdAt });
}
