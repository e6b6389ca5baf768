import { Check, CheckCheck, Megaphone } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../common/ActionButton';
import CoordinatesText from '../common/CoordinatesText';
import StaffActionList from '../common/StaffActionList';
import StatusTag from '../common/StatusTag';
import DeleteReportButton from './DeleteReportButton';
import ReporterText from './ReporterText';
import ReportPhoto from './ReportPhoto';

const STATUS_TONES = { sent: 'warning', received: 'primary', closed: 'success', deleted: 'neutral' };

export default function TrafficReportItem({ report, isDisabled, onReceive, onOpenDialog }) {
  const { t } = useTranslation();
  const { type, reference, status, eventId, text, photoUri, staffActions } = report;
  const isOpen = status === 'sent' || status === 'received';

  return (
    <li className="flex items-start gap-4 p-4">
      <ReportPhoto photoUri={photoUri} />
      <div className="min-w-0 flex-1 space-y-1.5">
        <div className="flex flex-wrap items-center gap-2">
          <h3 className="font-bold">{t(`traffic.reportTypes.${type}`)}</h3>
          <StatusTag tone={STATUS_TONES[status]}>{t(`console.traffic.statuses.${status}`)}</StatusTag>
          {isOpen && eventId && <StatusTag tone="success">{t('console.actions.published')}</StatusTag>}
          <span className="secondary-text">
            {reference} · <CoordinatesText position={report} />
          </span>
        </div>
        <p className="whitespace-pre-line">{text || t('console.traffic.noText')}</p>
        <div className="flex flex-wrap gap-2 pt-1">
          {status === 'sent' && (
            <ActionButton icon={Check} isDisabled={isDisabled} onClick={onReceive}>
              {t('console.traffic.receive')}
            </ActionButton>
          )}
          {isOpen && !eventId && (
            <ActionButton icon={Megaphone} onClick={() => onOpenDialog('publish')}>
              {t('console.queue.publish')}
            </ActionButton>
          )}
          {isOpen && (
            <ActionButton icon={CheckCheck} onClick={() => onOpenDialog('close')}>
              {t('console.traffic.close')}
            </ActionButton>
          )}
          <DeleteReportButton report={report} onClick={() => onOpenDialog('delete')} />
        </div>
      </div>
      <div className="w-56 shrink-0 space-y-2">
        <ReporterText name={report.authorName} report={report} />
        {staffActions.length > 0 && <StaffActionList staffActions={staffActions} />}
      </div>
    </li>
  );
}
