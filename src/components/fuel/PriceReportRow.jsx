import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import useFormatters from '../../hooks/useFormatters';
import { isSoldByWeight } from '../../utils/fuelPrice';
import { joinDetails } from '../../utils/text';
import ListRow from '../common/ListRow';
import StatusTag from '../common/StatusTag';
import PriceText from './PriceText';

const STATUS_APPEARANCES = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  published: { tone: 'success', icon: 'check' },
  deleted: { tone: 'error', icon: 'close' },
};

export default function PriceReportRow({ report, onPress }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <ListRow
      title={report.stationName}
      subtitle={joinDetails(t(`common.fuelTypes.${report.fuelType}`), formatDateTime(report.createdAt))}
      trailing={
        <View style={styles.trailing}>
          <PriceText
            price={report}
            color={report.status === 'deleted' ? 'onSurfaceVariant' : 'onSurface'}
            hasUnit={isSoldByWeight(report.fuelType)}
          />
          <View>
            <StatusTag
              label={t(`fuel.reports.statuses.${report.status}`)}
              {...STATUS_APPEARANCES[report.status]}
            />
          </View>
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: SPACING.xs },
});
