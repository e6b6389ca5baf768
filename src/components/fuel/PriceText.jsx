import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING, TEXT_STYLES } from '../../config/theme';
import useFormatters from '../../hooks/useFormatters';
import { getPriceUnitKey } from '../../utils/fuelPrice';
import ThemedText from '../common/ThemedText';

const RAISED_DIGIT_SCALE = 0.68;

/** `price` `{ priceEur, fuelType }` with a raised third decimal. Screen readers get one number with its unit. */
export default function PriceText({
  price,
  variant = 'screenTitle',
  color = 'onSurface',
  hasUnit,
  allowFontScaling,
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const digits = formatNumber(price.priceEur, 3);
  const unit = t(getPriceUnitKey(price.fuelType));
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  const raisedStyle = { fontSize: fontSize * RAISED_DIGIT_SCALE, lineHeight: lineHeight * 0.76 };
  const digitProps = { variant, color, allowFontScaling, isBold: true };
  return (
    <View accessible role="img" aria-label={`${digits} ${unit}`} style={styles.price}>
      <View style={styles.digits}>
        <ThemedText {...digitProps}>{digits.slice(0, -1)}</ThemedText>
        <ThemedText {...digitProps} style={raisedStyle}>
          {digits.slice(-1)}
        </ThemedText>
      </View>
      {hasUnit && <ThemedText color={color}>{unit}</ThemedText>}
    </View>
  );
}

const styles = StyleSheet.create({
  price: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  digits: { flexDirection: 'row', alignItems: 'flex-start' },
});
