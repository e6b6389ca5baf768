import { useTranslation } from 'react-i18next';
import useAccountQuery from '../../hooks/useAccountQuery';
import useNow from '../../hooks/useNow';
import { priceReportApi } from '../../services/priceReportApi';
import { isReportPending } from '../../utils/fuelPrice';
import ScreenLinkRow from './ScreenLinkRow';

export default function PriceReportsRow() {
  const { t } = useTranslation();
  const reports = useAccountQuery(priceReportApi.endpoints.listOwnPriceReports).data?.items ?? [];
  const nowMs = useNow();
  const pendingCount = reports.filter(report => isReportPending(report, nowMs)).length;
  return (
    <ScreenLinkRow
      screenName="PriceReports"
      icon="gas-station"
      title={t('account.links.priceReports')}
      subtitle={pendingCount > 0 && t('account.links.pendingReports', { count: pendingCount })}
    />
  );
}
