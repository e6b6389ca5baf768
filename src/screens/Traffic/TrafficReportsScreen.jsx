import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import QueryView from '../../components/common/QueryView';
import SignInPrompt from '../../components/common/SignInPrompt';
import StateMessage from '../../components/common/StateMessage';
import DetailLayout from '../../components/layout/DetailLayout';
import TrafficFeed from '../../components/traffic/TrafficFeed';
import TrafficReportCard from '../../components/traffic/TrafficReportCard';
import useCachedQuery from '../../hooks/useCachedQuery';
import useFocusedPolling from '../../hooks/useFocusedPolling';
import { TRAFFIC_POLL_INTERVAL_MS } from '../../hooks/useTrafficEvents';
import { trafficReportApi } from '../../services/trafficReportApi';
import { selectIsSignedIn } from '../../store/slices/sessionSlice';

export default function TrafficReportsScreen() {
  const { t } = useTranslation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const query = useCachedQuery(trafficReportApi.endpoints.listTrafficReports, undefined, {
    ...useFocusedPolling(TRAFFIC_POLL_INTERVAL_MS),
    skip: !isSignedIn,
    refetchOnMountOrArgChange: true,
  });
  if (!isSignedIn) {
    return (
      <DetailLayout title={t('traffic.reports.title')}>
        <SignInPrompt text={t('traffic.reports.signIn')} />
      </DetailLayout>
    );
  }

  const emptyState = (
    <StateMessage
      icon="message-alert-outline"
      title={t('traffic.reports.empty')}
      text={t('traffic.reports.emptyText')}
    />
  );
  return (
    <DetailLayout title={t('traffic.reports.title')} isScrollable={false}>
      <TrafficFeed
        items={query.data?.items}
        renderCard={report => <TrafficReportCard report={report} />}
        header={<QueryView query={query}>{({ items }) => items.length === 0 && emptyState}</QueryView>}
        onRefresh={query.refetch}
      />
    </DetailLayout>
  );
}
