import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../config/theme';
import PressableArea from './PressableArea';
import ThemedIcon from './ThemedIcon';
import ThemedText from './ThemedText';

const UNSELECTED_APPEARANCE = { color: 'onSurface', background: 'surface' };
const SELECTED_APPEARANCES = {
  solid: { color: 'onPrimary', background: 'primary' },
  tonal: { color: 'primary', background: 'surfaceVariant', icon: 'check' },
};

/** `role` is `radio` for one choice among several and `checkbox` for independent ones. */
export default function FilterChip({
  label,
  icon,
  isSelected,
  variant = 'tonal',
  role = 'radio',
  ...pressableProps
}) {
  const { colors, shadows } = useTheme();
  const appearance = isSelected ? SELECTED_APPEARANCES[variant] : UNSELECTED_APPEARANCE;
  const iconName = appearance.icon ?? icon;
  return (
    <PressableArea
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      style={styles.target}
      {...pressableProps}
    >
      <View
        style={[
          styles.chip,
          shadows.card,
          { backgroundColor: colors[appearance.background], borderColor: colors.outlineVariant },
        ]}
      >
        {iconName && <ThemedIcon name={iconName} size={18} color={appearance.color} />}
        <ThemedText variant="label" color={appearance.color}>
          {label}
        </ThemedText>
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg - 2,
    borderRadius: RADIUS.pill,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
