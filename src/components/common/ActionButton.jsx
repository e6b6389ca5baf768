import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../config/theme';
import PressableArea from './PressableArea';
import ThemedIcon from './ThemedIcon';
import ThemedText from './ThemedText';

const VARIANTS = {
  primary: { color: 'onPrimary', background: 'primary' },
  tonal: { color: 'primary', background: 'surfaceVariant' },
  assistance: { color: 'onAssistance', background: 'assistance', isBold: true },
  emergency: { color: 'onError', background: 'error', isBold: true },
  text: { color: 'primary' },
  destructive: { color: 'error' },
};

export default function ActionButton({
  label,
  icon,
  variant = 'primary',
  isBusy,
  disabled,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const { color, background, isBold } = VARIANTS[variant];
  return (
    <PressableArea
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isBusy && icon && <ThemedIcon name={icon} size={22} color={color} />}
      <ThemedText variant="rowTitle" color={color} isBold={isBold} isCentered style={styles.label}>
        {label}
      </ThemedText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    borderRadius: RADIUS.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
