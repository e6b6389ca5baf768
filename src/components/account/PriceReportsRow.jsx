import { useTranslation } from 'react-i18next';
import useAccountQuery from '../../hooks/useAccountQuery';
import { priceReportApi } from '../../services/priceReportApi';
import ScreenLinkRow from './ScreenLinkRow';

export default function PriceReportsRow() {
  const { t } = useTranslation();
  const reports = useAccountQuery(priceReportApi.endpoints.listOwnPriceReports).data?.items ?? [];
  const pendingCount = reports.filter(({ status }) => status === 'pending').length;
  return (
    <ScreenLinkRow
      screenName="PriceReports"
      icon="gas-station"
      title={t('account.links.priceReports')}
      subtitle={pendingCount > 0 && t('account.links.pendingReports', { count: pendingCount })}
    />
  );
}
