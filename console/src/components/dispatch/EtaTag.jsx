import { useTranslation } from 'react-i18next';
import useFormatters from '../../../../src/hooks/useFormatters';
import StatusTag from '../common/StatusTag';
import useClock from '../../hooks/useClock';
import { isPatrolOverdue } from '../../utils/caseUrgency';

export default function EtaTag({ breakdownCase }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const nowMs = useClock();
  const { state, etaAt } = breakdownCase;
  if (state !== 'dispatched') {
    return null;
  }
  if (etaAt === null) {
    return <StatusTag tone="warning">{t('breakdown.status.arrivalPending')}</StatusTag>;
  }
  const time = formatDateTime(etaAt);
  return isPatrolOverdue(breakdownCase, nowMs) ? (
    <StatusTag tone="error">{t('console.dispatch.overdue', { time })}</StatusTag>
  ) : (
    <StatusTag>{t('console.dispatch.eta', { time })}</StatusTag>
  );
}
