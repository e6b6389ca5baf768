import { useRecyclingState } from '@shopify/flash-list';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../config/theme';
import useFormatters from '../../hooks/useFormatters';
import { trafficReportApi } from '../../services/trafficReportApi';
import { joinDetails } from '../../utils/text';
import { TRAFFIC_REPORT_ICONS } from '../../utils/trafficReport';
import ActionButton from '../common/ActionButton';
import ListRow from '../common/ListRow';
import NoticeBanner from '../common/NoticeBanner';
import StatusTag from '../common/StatusTag';
import SurfaceCard from '../common/SurfaceCard';
import ThemedText from '../common/ThemedText';

const STATUS_TONES = { sent: 'warning', received: 'primary', closed: 'success', deleted: 'error' };

/** Loads on request, to spare a weak signal. */
function ReportPhoto({ photoUri }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isRequested, setIsRequested] = useRecyclingState(false, [photoUri]);
  const { currentData, isError, isFetching, refetch } = trafficReportApi.useGetTrafficReportPhotoQuery(
    photoUri,
    {
      skip: !isRequested,
      refetchOnFocus: false,
    },
  );
  if (currentData) {
    return (
      <Image
        source={{ uri: currentData }}
        accessible
        accessibilityLabel={t('traffic.reports.photo')}
        resizeMode="contain"
        style={[styles.photo, { backgroundColor: colors.outlineVariant }]}
      />
    );
  }
  if (isError) {
    return (
      <NoticeBanner
        text={t('traffic.reports.photoFailed')}
        actionLabel={t('common.retry')}
        onAction={refetch}
      />
    );
  }
  return (
    <ActionButton
      variant="tonal"
      icon="image-outline"
      label={t('traffic.reports.showPhoto')}
      isBusy={isFetching}
      onPress={() => setIsRequested(true)}
    />
  );
}

function TrafficReportCard({ report }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isPublished = report.status === 'received' && report.eventId !== null;
  return (
    <SurfaceCard style={styles.card}>
      <ListRow
        icon={TRAFFIC_REPORT_ICONS[report.type]}
        title={t(`traffic.reportTypes.${report.type}`)}
        subtitle={joinDetails(report.reference, formatDateTime(report.createdAt))}
        trailing={
          <StatusTag tone={STATUS_TONES[report.status]} label={t(`traffic.statuses.${report.status}`)} />
        }
      />
      {report.text !== '' && <ThemedText>{report.text}</ThemedText>}
      <ThemedText variant="secondary" color="onSurfaceVariant">
        {t(`traffic.statusTexts.${isPublished ? 'published' : report.status}`)}
      </ThemedText>
      {report.photoUri && <ReportPhoto photoUri={report.photoUri} />}
    </SurfaceCard>
  );
}

export default memo(TrafficReportCard);

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, gap: SPACING.sm },
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: RADIUS.tile },
});
