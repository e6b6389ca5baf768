import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../config/theme';
import PressableArea from '../common/PressableArea';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import FieldMessage from './FieldMessage';

/** Looks like a text field and opens a date picker. `action` is a control beside it. */
export default function PickerBox({ label, valueText, placeholder, error, hint, action, onPress }) {
  const { colors } = useTheme();
  const borderColor = error ? colors.error : colors.outline;
  return (
    <View style={styles.field}>
      <ThemedText variant="label" aria-hidden>
        {label}
      </ThemedText>
      <View style={[styles.box, { backgroundColor: colors.surface, borderColor }]}>
        <PressableArea
          aria-label={`${label}: ${valueText ?? placeholder}`}
          onPress={onPress}
          style={styles.button}
        >
          <ThemedIcon name="calendar-month-outline" />
          <ThemedText color={valueText ? 'onSurface' : 'onSurfaceVariant'} style={styles.value}>
            {valueText ?? placeholder}
          </ThemedText>
        </PressableArea>
        {action}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.tile, borderWidth: 1 },
  button: {
    flex: 1,
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  value: { flex: 1 },
});
