import { abroadInboxApi } from '../services/abroadInboxApi';
import { dispatchApi } from '../services/dispatchApi';
import { moderationApi } from '../services/moderationApi';
import { operationsApi } from '../services/operationsApi';
import { isNewAbroadCase, isNewBreakdownCase, needsReply } from '../utils/caseUrgency';
import { CASE_POLLING, QUEUE_POLLING } from '../utils/polling';

const NEW_TRAFFIC_REPORT_PARAMS = { status: 'sent', pageSize: 1 };

const filterItems = (query, predicate) => query.data?.items.filter(predicate) ?? [];

/** What waits for staff, whichever page is open. */
export default function useWorkload() {
  const breakdownQuery = dispatchApi.useListBreakdownCasesQuery('open', CASE_POLLING);
  const abroadQuery = abroadInboxApi.useListAbroadCasesQuery('open', CASE_POLLING);
  const trafficQuery = moderationApi.useListTrafficQueueQuery(NEW_TRAFFIC_REPORT_PARAMS, QUEUE_POLLING);
  const dataQuery = operationsApi.useGetDataStatusQuery(undefined, QUEUE_POLLING);
  return {
    newBreakdownCases: filterItems(breakdownQuery, isNewBreakdownCase),
    newAbroadCases: filterItems(abroadQuery, isNewAbroadCase),
    awaitingReplyCount: filterItems(abroadQuery, needsReply).length,
    newTrafficReportCount: trafficQuery.data?.totalCount,
    overdueDataCount: filterItems(dataQuery, item => item.isOverdue).length,
    hasLoadError: Boolean(breakdownQuery.error ?? abroadQuery.error),
  };
}
