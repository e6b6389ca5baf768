import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import useGarageTexts from '../../hooks/useGarageTexts';
import { joinDetails } from '../../utils/text';
import ThemedText from '../common/ThemedText';

// A longer first price is a sentence, not a figure.
const MAX_FIGURE_LENGTH = 16;

export default function GaragePrices({ garage }) {
  const { t } = useTranslation();
  const [firstPrice, ...otherPrices] = useGarageTexts(garage).prices;
  if (!firstPrice) {
    return (
      <ThemedText variant="section" color="onSurfaceVariant">
        {t('parking.garage.pricesUnknown')}
      </ThemedText>
    );
  }
  return (
    <View style={styles.prices}>
      <ThemedText variant={firstPrice.length <= MAX_FIGURE_LENGTH ? 'figure' : 'rowTitle'}>
        {firstPrice}
      </ThemedText>
      {otherPrices.length > 0 && (
        <ThemedText color="onSurfaceVariant">{joinDetails(...otherPrices)}</ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prices: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.md },
});
