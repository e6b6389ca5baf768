import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../config/theme';
import useFormatters from '../../hooks/useFormatters';
import usePlatform from '../../hooks/usePlatform';
import { getPriceUnitKey } from '../../utils/fuelPrice';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import PriceText from './PriceText';

const APPEARANCES = {
  best: { color: 'surface', background: 'success', border: 'success' },
  ranked: { color: 'onPrimary', background: 'primary', border: 'primary' },
  plain: { color: 'onSurface', background: 'surface', border: 'outline' },
  muted: { color: 'onSurfaceVariant', background: 'outlineVariant', border: 'surface' },
};
// Above the unranked pills: a better rank covers a worse one, and the selection covers all.
const SELECTED_Z_INDEX = 20;

function getAppearanceName({ price, isStale, rank, isCheapest }) {
  if (!price || isStale) {
    return 'muted';
  }
  if (rank === 1 || isCheapest) {
    return 'best';
  }
  return rank ? 'ranked' : 'plain';
}

/** The price pill of `item`, a station with `price` (or null), `isStale` and an optional `rank` or `isCheapest`. */
export default function PriceMarker({ item, isSelected, onSelect }) {
  const { t, i18n } = useTranslation();
  const { colors, dark, shadows } = useTheme();
  const { formatNumber } = useFormatters();
  const { MapMarker } = usePlatform().map;
  const { id, name, price, isStale, rank, isCheapest } = item;
  const appearanceName = getAppearanceName(item);
  const { color, background, border } = APPEARANCES[appearanceName];
  const labelParts = [
    rank && t('fuel.rank', { rank }),
    isCheapest && t('fuel.cheapest'),
    name,
    price ? `${formatNumber(price.priceEur, 3)} ${t(getPriceUnitKey(price.fuelType))}` : t('fuel.noPrice'),
    price && t(`fuel.sources.${price.source}`),
    isStale && t('fuel.stale'),
  ];
  const restingZIndex = rank || isCheapest ? SELECTED_Z_INDEX - (rank ?? 1) : 1;

  return (
    <MapMarker
      position={item}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={onSelect && (() => onSelect(id))}
      contentKey={[price?.priceEur, rank, appearanceName, isSelected, dark, i18n.language].join()}
      zIndex={isSelected ? SELECTED_Z_INDEX : restingZIndex}
    >
      <View style={[styles.halo, isSelected && { backgroundColor: colors.accent }]}>
        <View
          style={[
            styles.pill,
            shadows.card,
            rank && styles.rankedPill,
            { backgroundColor: colors[background], borderColor: colors[border] },
          ]}
        >
          {rank && (
            <View style={[styles.rank, { backgroundColor: colors[color] }]}>
              <ThemedText variant="tag" color={background} isBold allowFontScaling={false}>
                {rank}
              </ThemedText>
            </View>
          )}
          {(!price || isStale) && (
            <ThemedIcon name={price ? 'history' : 'gas-station'} size={15} color={color} />
          )}
          {price && <PriceText price={price} variant="label" color={color} allowFontScaling={false} />}
        </View>
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  halo: { padding: 3, borderRadius: RADIUS.pill },
  pill: {
    height: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  rankedPill: { paddingLeft: SPACING.xs },
  rank: {
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
