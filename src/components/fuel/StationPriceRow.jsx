import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import usePriceAge from '../../hooks/usePriceAge';
import { isSoldByWeight } from '../../utils/fuelPrice';
import PressableArea from '../common/PressableArea';
import StatusTag from '../common/StatusTag';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import PriceText from './PriceText';

/** One price of a station. The selected one is the subject of the chart and the detour. */
export default function StationPriceRow({ price, isSelected, onSelect }) {
  const { t } = useTranslation();
  const { isStale, ageText } = usePriceAge(price);
  return (
    <PressableArea role="radio" aria-checked={isSelected} onPress={onSelect} style={styles.row}>
      <ThemedIcon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        size={20}
        color={isSelected ? 'primary' : 'outline'}
      />
      <View style={styles.texts}>
        <View style={styles.title}>
          <ThemedText variant="rowTitle">{t(`common.fuelTypes.${price.fuelType}`)}</ThemedText>
          <StatusTag
            label={t(`fuel.sources.${price.source}`)}
            tone={price.source === 'official' ? 'success' : 'primary'}
          />
        </View>
        <ThemedText variant="secondary" color="onSurfaceVariant">
          {ageText}
        </ThemedText>
      </View>
      <PriceText
        price={price}
        variant="headline"
        color={isStale ? 'onSurfaceVariant' : 'onSurface'}
        hasUnit={isSoldByWeight(price.fuelType)}
      />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  texts: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
