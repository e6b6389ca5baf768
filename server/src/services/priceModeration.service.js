import { runInTransaction } from '../config/database.js';
import { ConflictError, NotFoundError } from '../errors.js';
import {
  countStaffPriceReports,
  findStaffPriceReport,
  listStaffPriceReports,
  markPriceReportDeleted,
  markPriceReportPublished,
} from '../repositories/priceReport.repository.js';
import { insertStaffAction, listStaffActions } from '../repositories/staffAction.repository.js';

const TARGET_TYPE = 'priceReport';

function addStaffActions(database, report) {
  return {
    ...report,
    staffActions: listStaffActions(database, { targetType: TARGET_TYPE, targetId: report.id }),
  };
}

function getReport(database, { reportId, now }) {
  const report = findStaffPriceReport(database, { reportId, now });
  if (!report) {
    throw new NotFoundError(`Price report ${reportId} does not exist`);
  }
  return report;
}

function recordAction(database, { staff, reportId, action, now }) {
  insertStaffAction(database, { staff, targetType: TARGET_TYPE, targetId: reportId, action, createdAt: now });
}

export function getPriceReportQueue({ database, clock }, { page, pageSize, ...criteria }) {
  const filter = { ...criteria, now: clock.now().toISOString() };
  const reports = listStaffPriceReports(database, filter, { limit: pageSize, offset: (page - 1) * pageSize });
  return {
    items: reports.map(report => addStaffActions(database, report)),
    totalCount: countStaffPriceReports(database, filter),
    page,
    pageSize,
  };
}

/** Publishing a published report changes nothing. */
export function publishPriceReport({ database, clock }, { staff, reportId }) {
  const now = clock.now().toISOString();
  return runInTransaction(database, () => {
    const { status } = getReport(database, { reportId, now });
    if (status === 'deleted') {
      throw new ConflictError(
        'report_deleted',
        `Price report ${reportId} is deleted and cannot be published`,
      );
    }
    if (status === 'pending') {
      markPriceReportPublished(database, { reportId, now });
      recordAction(database, { staff, reportId, action: 'publish', now });
    }
    return addStaffActions(database, getReport(database, { reportId, now }));
  });
}

/** Deleting a deleted report changes nothing. */
export function deletePriceReport({ database, clock }, { staff, reportId }) {
  const now = clock.now().toISOString();
  runInTransaction(database, () => {
    if (getReport(database, { reportId, now }).status !== 'deleted') {
      markPriceReportDeleted(database, { reportId, now });
      recordAction(database, { staff, reportId, action: 'delete', now });
    }
  });
}
