import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { LARGE_FONT_SCALE, RADIUS, SPACING } from '../../config/theme';
import PressableArea from '../common/PressableArea';
import SectionTitle from '../common/SectionTitle';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import FieldMessage from './FieldMessage';

/** One choice among `options` `{ value, label, icon }`, as a grid of icon tiles. */
export default function ChoiceTileField({ control, name, label, options, columnCount = 3 }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { field, fieldState } = useController({ control, name });
  const flexBasis = `${90 / (fontScale > LARGE_FONT_SCALE ? 2 : columnCount)}%`;
  return (
    <View style={styles.field}>
      <SectionTitle>{label}</SectionTitle>
      <FieldMessage error={fieldState.error} />
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map(option => {
          const isSelected = option.value === field.value;
          const backgroundColor = isSelected ? colors.surfaceVariant : colors.surface;
          const borderColor = isSelected ? colors.primary : colors.surface;
          return (
            <PressableArea
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => field.onChange(option.value)}
              style={[styles.tile, { flexBasis, backgroundColor, borderColor }]}
            >
              <ThemedIcon name={option.icon} size={28} />
              <ThemedText variant="label" color={isSelected ? 'primary' : 'onSurface'} isCentered>
                {option.label}
              </ThemedText>
            </PressableArea>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.button,
    borderWidth: 2,
  },
});
