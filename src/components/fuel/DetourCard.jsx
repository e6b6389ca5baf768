import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { SPACING } from '../../config/theme';
import useFormatters from '../../hooks/useFormatters';
import usePriceAge from '../../hooks/usePriceAge';
import { getFuelMeasure, getPriceUnitKey } from '../../utils/fuelPrice';
import ActionButton from '../common/ActionButton';
import ListRow from '../common/ListRow';
import NoticeBanner from '../common/NoticeBanner';
import SurfaceCard from '../common/SurfaceCard';
import ThemedText from '../common/ThemedText';

function getVerdict({ comparison, drive }) {
  if (!comparison) {
    return { textKey: 'fuel.detour.nearest', icon: 'map-marker-check', tone: 'primary' };
  }
  if (drive.isOpenOnArrival === false) {
    return { textKey: 'fuel.detour.closed', icon: 'clock-alert-outline', tone: 'warning' };
  }
  if (comparison.netSavingEur > 0) {
    return { textKey: 'fuel.detour.saves', icon: 'piggy-bank', tone: 'success' };
  }
  const textKey = comparison.netSavingEur === 0 ? 'fuel.detour.even' : 'fuel.detour.costs';
  return { textKey, icon: 'cash-remove', tone: 'warning' };
}

function AmountLine({ label, amountText }) {
  return (
    <View accessible style={styles.line}>
      <ThemedText>{label}</ThemedText>
      <ThemedText isBold>{amountText}</ThemedText>
    </View>
  );
}

/** `detour` is a FuelDetour that has a `drive`, and either a `comparison` or `isNearestOpen`. `price` is the compared one. */
export default function DetourCard({ detour, price, fillQuantity }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance, formatDuration, formatNumber } = useFormatters();
  const { isStale } = usePriceAge(price);
  const { drive, comparison } = detour;
  const { textKey, icon, tone } = getVerdict(detour);
  const nearestPrice = comparison?.nearestStation.price;
  const formatAmount = amountEur => t('fuel.amount', { amount: formatNumber(Math.abs(amountEur), 2) });
  const formatCost = costEur => `${costEur < 0 ? '−' : '+'}${formatAmount(costEur)}`;

  return (
    <SurfaceCard style={styles.card}>
      <ThemedText role="heading" variant="rowTitle">
        {t('fuel.detour.title')}
      </ThemedText>
      <ListRow
        icon={icon}
        tone={tone}
        title={t(textKey, { amount: comparison && formatAmount(comparison.netSavingEur) })}
        subtitle={t('fuel.detour.drive', {
          distance: formatDistance(drive.distanceMeters),
          duration: formatDuration(drive.durationSeconds),
        })}
      />
      {comparison && (
        <View style={styles.calculation}>
          {isStale ? <NoticeBanner text={t('fuel.detour.stalePrice')} /> : <Divider bold />}
          <AmountLine
            label={t('fuel.detour.priceDifference', {
              quantity: `${formatNumber(fillQuantity)}\u00A0${getFuelMeasure(nearestPrice.fuelType).unit}`,
            })}
            amountText={formatCost(-comparison.priceSavingEur)}
          />
          {comparison.extraDistanceMeters > 0 && (
            <AmountLine
              label={t('fuel.detour.extraDistance', {
                distance: formatDistance(comparison.extraDistanceMeters),
              })}
              amountText={formatCost(comparison.detourCostEur)}
            />
          )}
          <ThemedText variant="secondary" color="onSurfaceVariant">
            {t('fuel.detour.comparedWith', {
              name: comparison.nearestStation.name,
              price: formatNumber(nearestPrice.priceEur, 3),
              unit: t(getPriceUnitKey(nearestPrice.fuelType)),
            })}
          </ThemedText>
          <ActionButton
            variant="text"
            label={t('fuel.detour.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.xs },
  calculation: { gap: SPACING.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
});
