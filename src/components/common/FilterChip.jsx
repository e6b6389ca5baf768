import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../config/theme';
import PressableArea from './PressableArea';
import ThemedIcon from './ThemedIcon';
import ThemedText from './ThemedText';

const UNSELECTED_LOOK = { color: 'onSurface', background: 'surface' };
const SELECTED_LOOKS = {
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
  const look = isSelected ? SELECTED_LOOKS[variant] : UNSELECTED_LOOK;
  const iconName = look.icon ?? icon;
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
          { backgroundColor: colors[look.background], borderColor: colors.outlineVariant },
        ]}
      >
        {iconName && <ThemedIcon name={iconName} size={18} color={look.color} />}
        <ThemedText variant="label" color={look.color}>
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
