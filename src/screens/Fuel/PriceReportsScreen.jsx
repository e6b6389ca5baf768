import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import QueryView from '../../components/common/QueryView';
import RowGroup from '../../components/common/RowGroup';
import SignInPrompt from '../../components/common/SignInPrompt';
import StateMessage from '../../components/common/StateMessage';
import FindStationButton from '../../components/fuel/FindStationButton';
import PriceReportRow from '../../components/fuel/PriceReportRow';
import UnregisterReporterButton from '../../components/fuel/UnregisterReporterButton';
import DetailLayout from '../../components/layout/DetailLayout';
import useCachedQuery from '../../hooks/useCachedQuery';
import useFocusedPolling from '../../hooks/useFocusedPolling';
import useProfile from '../../hooks/useProfile';
import { priceReportApi } from '../../services/priceReportApi';

const POLL_INTERVAL_MS = 30_000;

export default function PriceReportsScreen({ navigation }) {
  const { t } = useTranslation();
  const { data: profile, isSignedIn } = useProfile();
  const query = useCachedQuery(priceReportApi.endpoints.listOwnPriceReports, undefined, {
    skip: !isSignedIn,
    refetchOnMountOrArgChange: true,
    ...useFocusedPolling(POLL_INTERVAL_MS),
  });

  if (!isSignedIn) {
    return (
      <DetailLayout title={t('fuel.reports.title')}>
        <SignInPrompt text={t('fuel.reporter.signIn')} />
      </DetailLayout>
    );
  }

  const isReporter = profile?.isReporter;
  const footer = isReporter ? (
    <FindStationButton />
  ) : (
    <ActionButton
      label={t('fuel.reporter.title')}
      onPress={() => navigation.navigate('ReporterRegistration')}
    />
  );

  function renderReports({ items }) {
    if (items.length === 0) {
      const text = t(isReporter ? 'fuel.reporter.registeredText' : 'fuel.reporter.intro');
      return <StateMessage icon="tag-edit-outline" title={t('fuel.reports.emptyTitle')} text={text} />;
    }
    return (
      <RowGroup>
        {items.map(report => (
          <PriceReportRow
            key={report.id}
            report={report}
            onPress={() =>
              navigation.navigate('FuelStation', { stationId: report.stationId, fuelType: report.fuelType })
            }
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <DetailLayout title={t('fuel.reports.title')} footer={profile && footer} onRefresh={query.refetch}>
      <QueryView query={query} area="fuel">
        {renderReports}
      </QueryView>
      {isReporter && <UnregisterReporterButton />}
    </DetailLayout>
  );
}
