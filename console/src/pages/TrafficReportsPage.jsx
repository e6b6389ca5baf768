import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TRAFFIC_REPORT_ICONS } from '../../../src/utils/trafficReport';
import AlertBanner from '../components/common/AlertBanner';
import ConfirmationDialog from '../components/form/ConfirmationDialog';
import FilterSelect from '../components/form/FilterSelect';
import PageLayout from '../components/layout/PageLayout';
import PagedQueue from '../components/reports/PagedQueue';
import TrafficEventDialog from '../components/reports/TrafficEventDialog';
import TrafficReportItem from '../components/reports/TrafficReportItem';
import useAction from '../hooks/useAction';
import useQueueFilters from '../hooks/useQueueFilters';
import { moderationApi } from '../services/moderationApi';
import { QUEUE_POLLING } from '../utils/polling';

const STATUSES = ['open', 'sent', 'received', 'closed', 'deleted'];
const TYPES = Object.keys(TRAFFIC_REPORT_ICONS);

export default function TrafficReportsPage() {
  const { t } = useTranslation();
  const queue = useQueueFilters({ status: 'open', type: '' });
  const query = moderationApi.useListTrafficQueueQuery(queue.params, {
    ...QUEUE_POLLING,
    refetchOnMountOrArgChange: true,
  });
  const [updateReport] = moderationApi.useUpdateTrafficReportMutation();
  const [deleteReport] = moderationApi.useDeleteTrafficReportMutation();
  const [dialog, setDialog] = useState(null);
  const { runAction, isRunning, errorText } = useAction();
  const closeDialog = () => setDialog(null);
  const markReceived = reportId =>
    runAction(updateReport({ reportId, status: 'received' }), t('console.actions.received'));

  return (
    <PageLayout title={t('console.traffic.title')} subtitle={t('console.traffic.subtitle')}>
      <div className="flex flex-wrap items-center gap-5">
        <FilterSelect queue={queue} name="status" values={STATUSES} keyPrefix="console.traffic.statuses" />
        <FilterSelect queue={queue} name="type" values={TYPES} keyPrefix="traffic.reportTypes" />
      </div>
      <AlertBanner>{errorText}</AlertBanner>
      <PagedQueue query={query} queue={queue}>
        {reports => (
          <ul className="divide-y divide-outline-variant">
            {reports.map(report => (
              <TrafficReportItem
                key={report.id}
                report={report}
                isDisabled={isRunning}
                onReceive={() => markReceived(report.id)}
                onOpenDialog={name => setDialog({ name, report })}
              />
            ))}
          </ul>
        )}
      </PagedQueue>
      {dialog?.name === 'publish' && <TrafficEventDialog report={dialog.report} onClose={closeDialog} />}
      {dialog?.name === 'close' && (
        <ConfirmationDialog
          title={t('console.traffic.closeTitle')}
          text={t('console.traffic.closeText', { reference: dialog.report.reference })}
          submitLabel={t('console.traffic.close')}
          onSubmit={() => updateReport({ reportId: dialog.report.id, status: 'closed' })}
          onClose={closeDialog}
        />
      )}
      {dialog?.name === 'delete' && (
        <ConfirmationDialog
          title={t('console.queue.deleteTitle')}
          text={t('console.traffic.deleteText', { reference: dialog.report.reference })}
          submitLabel={t('common.delete')}
          isDestructive
          onSubmit={() => deleteReport(dialog.report.id)}
          onClose={closeDialog}
        />
      )}
    </PageLayout>
  );
}
