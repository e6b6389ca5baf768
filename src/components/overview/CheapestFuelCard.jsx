import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../config/theme';
import useFormatters from '../../hooks/useFormatters';
import useNow from '../../hooks/useNow';
import usePriceAge from '../../hooks/usePriceAge';
import { resolveIsOpen } from '../../utils/openingState';
import { joinDetails } from '../../utils/text';
import PriceChart from '../fuel/PriceChart';
import PriceText from '../fuel/PriceText';
import HeaderTag from './HeaderTag';
import KeyCardFrame from './KeyCardFrame';

const CENTS_PER_EURO = 100;
// On a narrower screen the chart would wrap below the price and push the help button down.
const MIN_CHART_SCREEN_WIDTH = 360;

/** The saving against the average. In a stored response, the price may have aged or the station closed since. */
function StationTag({ station }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { isStale, ageText } = usePriceAge(station.price);
  const isOpen = resolveIsOpen(station, useNow());
  if (isStale || !isOpen) {
    return <HeaderTag tone="warning" label={isStale ? ageText : t('overview.mayBeClosed')} />;
  }
  if (station.differenceToAverageEur >= 0) {
    return null;
  }
  const cents = formatNumber(-station.differenceToAverageEur * CENTS_PER_EURO, 1);
  return <HeaderTag tone="success" icon="arrow-down" label={t('overview.belowAverage', { cents })} />;
}

/** `station` is a RecommendedFuelStation. */
export default function CheapestFuelCard({ station, distanceText }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: stationId, name, price, priceHistory } = station;
  const { width, fontScale } = useWindowDimensions();
  const hasChart = priceHistory.length > 0 && width / fontScale >= MIN_CHART_SCREEN_WIDTH;
  const aside = (
    <View style={styles.aside}>
      <View>
        <StationTag station={station} />
      </View>
      {hasChart && (
        <PriceChart
          history={priceHistory}
          height={38}
          color="onHeaderVariant"
          dotColor="onHeader"
          style={styles.chart}
        />
      )}
    </View>
  );
  return (
    <KeyCardFrame
      title={t(`overview.cheapest.${price.fuelType}`)}
      footnote={joinDetails(name, distanceText)}
      aside={aside}
      onPress={() => navigation.navigate('FuelStation', { stationId, fuelType: price.fuelType })}
    >
      <PriceText price={price} variant="figure" color="onHeader" hasUnit />
    </KeyCardFrame>
  );
}

const styles = StyleSheet.create({
  aside: { alignItems: 'flex-end', gap: SPACING.sm },
  chart: { width: 108 },
});
