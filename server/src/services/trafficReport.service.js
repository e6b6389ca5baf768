import { randomUUID } from 'node:crypto';
import { runInTransaction } from '../config/database.js';
import { HttpError, InvalidFieldError, NotFoundError } from '../errors.js';
import {
  countTrafficReportsSince,
  deleteTrafficReportPhoto,
  findTrafficReport,
  findTrafficReportByIdempotencyKey,
  findTrafficReportPhoto,
  hasTrafficReportReference,
  insertTrafficReport,
  insertTrafficReportPhoto,
  updateTrafficReportContent,
} from '../repositories/trafficReport.repository.js';
import { HOUR_MS } from '../utils/duration.js';
import { createReferenceCode } from '../utils/referenceCode.js';
import { reencodePhoto } from './photo.service.js';

const MAX_REPORT_COUNT_PER_HOUR = 20;
const MAX_TEXT_LENGTH = 500;

function parseDegrees(fieldName, text, maximum) {
  const degrees = Number(text);
  if (Math.abs(degrees) > maximum) {
    throw new InvalidFieldError(
      fieldName,
      'maximum',
      `${fieldName} is ${text}, expected at most ±${maximum}`,
    );
  }
  return degrees;
}

/** A multipart encoder may expand a line break to CRLF, which must not count as two characters. */
function parseText(encodedText = '') {
  const text = encodedText.replaceAll('\r\n', '\n').trim();
  const { length } = [...text];
  if (length > MAX_TEXT_LENGTH) {
    throw new InvalidFieldError(
      'text',
      'maxLength',
      `text has ${length} code points, expected at most ${MAX_TEXT_LENGTH}`,
    );
  }
  return text;
}

function insertNewReport({ database, clock }, { userId, idempotencyKey, content }) {
  const now = clock.now();
  const since = new Date(now - HOUR_MS).toISOString();
  if (countTrafficReportsSince(database, { userId, since }) >= MAX_REPORT_COUNT_PER_HOUR) {
    throw new HttpError(
      429,
      'rate_limited',
      `Limit of ${MAX_REPORT_COUNT_PER_HOUR} reports per hour exceeded`,
    );
  }
  const id = randomUUID();
  const reference = createReferenceCode('V', code => hasTrafficReportReference(database, code));
  const createdAt = now.toISOString();
  insertTrafficReport(database, { ...content, id, userId, reference, idempotencyKey, createdAt });
  return id;
}

/**
 * `fields` are the multipart text fields and `upload` is the photo's buffer, if any.
 * A retry may carry an edited form, so it replaces the content until staff have taken the report.
 */
export async function createTrafficReport(context, { userId, idempotencyKey = null, fields, upload }) {
  const { database } = context;
  const content = {
    type: fields.type,
    lat: parseDegrees('lat', fields.lat, 90),
    lng: parseDegrees('lng', fields.lng, 180),
    text: parseText(fields.text),
  };
  if (fields.photo) {
    throw new InvalidFieldError('photo', 'invalid_photo', 'photo must be a file part, received a text field');
  }
  const jpeg = upload && (await reencodePhoto(upload));

  return runInTransaction(database, () => {
    const previousReport = findTrafficReportByIdempotencyKey(database, { userId, idempotencyKey });
    if (previousReport && previousReport.status !== 'sent') {
      return previousReport;
    }
    const id = previousReport?.id ?? insertNewReport(context, { userId, idempotencyKey, content });
    if (previousReport) {
      updateTrafficReportContent(database, { ...content, id });
      deleteTrafficReportPhoto(database, id);
    }
    if (jpeg) {
      insertTrafficReportPhoto(database, { reportId: id, jpeg });
    }
    return findTrafficReport(database, id);
  });
}

export function getTrafficReportPhoto({ database }, { reportId, user }) {
  const isPermitted = user.role === 'staff' || findTrafficReport(database, reportId)?.userId === user.id;
  const jpeg = isPermitted && findTrafficReportPhoto(database, reportId);
  if (!jpeg) {
    throw new NotFoundError(`No photo for traffic report ${reportId}`);
  }
  return jpeg;
}
