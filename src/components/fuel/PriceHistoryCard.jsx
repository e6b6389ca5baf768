import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import useFormatters from '../../hooks/useFormatters';
import { getPriceUnitKey } from '../../utils/fuelPrice';
import { getPriceRange } from '../../utils/priceChart';
import SurfaceCard from '../common/SurfaceCard';
import ThemedText from '../common/ThemedText';
import PriceChart from './PriceChart';

export default function PriceHistoryCard({ fuelType, history }) {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormatters();
  const title = (
    <ThemedText role="heading" variant="rowTitle">
      {t('fuel.chart.title', { fuel: t(`common.fuelTypes.${fuelType}`) })}
    </ThemedText>
  );

  if (history.length === 1) {
    return (
      <SurfaceCard>
        {title}
        <ThemedText variant="secondary" color="onSurfaceVariant">
          {t('fuel.chart.unchanged', { time: formatDateTime(history[0].reportedAt) })}
        </ThemedText>
      </SurfaceCard>
    );
  }

  const { minimumEur, maximumEur } = getPriceRange(history);
  const range = {
    minimum: formatNumber(minimumEur, 3),
    maximum: formatNumber(maximumEur, 3),
    unit: t(getPriceUnitKey(fuelType)),
  };
  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.line}>
        {title}
        <ThemedText variant="secondary" color="onSurfaceVariant">
          {t('fuel.chart.range', range)}
        </ThemedText>
      </View>
      <PriceChart history={history} />
      <View aria-hidden style={styles.line}>
        <ThemedText variant="tag" color="onSurfaceVariant">
          {t('fuel.chart.start')}
        </ThemedText>
        <ThemedText variant="tag" color="onSurfaceVariant">
          {t('fuel.chart.end')}
        </ThemedText>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
