import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import PriceText from './PriceText';

const SOURCE_ICONS = { official: 'check-decagram', user: 'account' };

/** The trailing part of a station's row: its `price` over the source, or "No price" for null. */
export default function SourcedPrice({ price, isStale, isBest }) {
  const { t } = useTranslation();
  if (!price) {
    return (
      <ThemedText variant="secondary" color="onSurfaceVariant">
        {t('fuel.noPrice')}
      </ThemedText>
    );
  }
  const freshColor = isBest ? 'success' : 'onSurface';
  return (
    <View style={styles.column}>
      <PriceText price={price} color={isStale ? 'onSurfaceVariant' : freshColor} />
      <View style={styles.source}>
        <ThemedIcon name={SOURCE_ICONS[price.source]} size={13} color="onSurfaceVariant" />
        <ThemedText variant="tag" color="onSurfaceVariant">
          {t(`fuel.sources.${price.source}`)}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end' },
  source: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
