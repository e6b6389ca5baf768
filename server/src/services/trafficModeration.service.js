import { randomUUID } from 'node:crypto';
import { runInTransaction } from '../config/database.js';
import { ConflictError, NotFoundError } from '../errors.js';
import { insertStaffAction, listStaffActions } from '../repositories/staffAction.repository.js';
import { deleteTrafficEvent, upsertTrafficEvent } from '../repositories/trafficEvent.repository.js';
import {
  deleteTrafficReportPhoto,
  findTrafficReportWithAuthor,
  listTrafficReportPage,
  updateTrafficReportState,
} from '../repositories/trafficReport.repository.js';
import { MINUTE_MS } from '../utils/duration.js';

const TARGET_TYPE = 'trafficReport';
const STAFF_EVENT_SOURCE = 'wegwart:staff';
const STATUS_ORDER = ['sent', 'received', 'closed', 'deleted'];
const OPEN_STATUSES = ['sent', 'received'];

function addStaffActions(database, report) {
  const staffActions = listStaffActions(database, { targetType: TARGET_TYPE, targetId: report.id });
  return { ...report, staffActions };
}

/** Runs `applyChange(report)` and records `action`, in one transaction. Returns the changed report. */
function moderateReport({ database, clock }, { reportId, staff, action }, applyChange) {
  return runInTransaction(database, () => {
    const report = findTrafficReportWithAuthor(database, reportId);
    if (!report) {
      throw new NotFoundError(`Traffic report ${reportId} does not exist`);
    }
    applyChange(report);
    const createdAt = clock.now().toISOString();
    insertStaffAction(database, { staff, targetType: TARGET_TYPE, targetId: reportId, action, createdAt });
    return addStaffActions(database, findTrafficReportWithAuthor(database, reportId));
  });
}

export function listStaffTrafficReports({ database }, query) {
  const { items, totalCount } = listTrafficReportPage(database, query);
  return { items: items.map(report => addStaffActions(database, report)), totalCount };
}

/** `status` is received, closed or deleted. The last two end the event that was published from the report. */
export function changeTrafficReportStatus(context, { reportId, staff, status }) {
  const { database } = context;
  return moderateReport(context, { reportId, staff, action: status }, report => {
    if (STATUS_ORDER.indexOf(status) <= STATUS_ORDER.indexOf(report.status)) {
      throw new ConflictError(
        'report_status_conflict',
        `Traffic report ${reportId} cannot move from "${report.status}" to "${status}"`,
      );
    }
    updateTrafficReportState(database, { id: reportId, status, eventId: report.eventId });
    if (!OPEN_STATUSES.includes(status)) {
      deleteTrafficEvent(database, report.eventId);
    }
    if (status === 'deleted') {
      deleteTrafficReportPhoto(database, reportId);
    }
  });
}

export function publishTrafficReport(context, { reportId, staff, event }) {
  const { database, clock } = context;
  return moderateReport(context, { reportId, staff, action: 'published' }, report => {
    if (report.eventId || !OPEN_STATUSES.includes(report.status)) {
      throw new ConflictError(
        'report_status_conflict',
        `Traffic report ${reportId} cannot be published: status "${report.status}", eventId ${report.eventId}`,
      );
    }
    const eventId = randomUUID();
    const now = clock.now();
    upsertTrafficEvent(database, {
      id: eventId,
      source: STAFF_EVENT_SOURCE,
      type: event.type,
      coordinates: [[report.lng, report.lat]],
      roadRef: event.roadRef?.trim(),
      description: event.description.trim(),
      start: now.toISOString(),
      end: new Date(now.getTime() + event.durationMinutes * MINUTE_MS).toISOString(),
    });
    updateTrafficReportState(database, { id: reportId, status: 'received', eventId });
  });
}
