import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useNow from '../../hooks/useNow';
import { selectSettings } from '../../store/slices/settingsSlice';
import { getPricedFuelType } from '../../utils/fuelPrice';
import { addPrice } from '../../utils/fuelRanking';
import ThemedText from '../common/ThemedText';
import PriceText from '../fuel/PriceText';

/** The price of the preferred fuel at `station`, if it has one. */
export default function FavouritePrice({ station }) {
  const { t } = useTranslation();
  const { preferredFuel } = useSelector(selectSettings);
  const { price, isStale } = addPrice(station, getPricedFuelType(preferredFuel), useNow());
  if (!price) {
    return null;
  }
  return (
    <View style={styles.column}>
      <PriceText price={price} color={isStale ? 'onSurfaceVariant' : 'onSurface'} />
      <ThemedText variant="tag" color="onSurfaceVariant">
        {isStale ? t('fuel.stale') : t(`common.fuelTypes.${price.fuelType}`)}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end' },
});
