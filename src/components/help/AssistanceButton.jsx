import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../config/theme';
import PressableArea from '../common/PressableArea';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';

/** The amber way to help in a header. A `subtitle` makes it the large version. */
export default function AssistanceButton({ icon = 'tow-truck', title, subtitle, onPress }) {
  const { colors } = useTheme();
  return (
    <PressableArea
      onPress={onPress}
      style={[styles.button, subtitle && styles.large, { backgroundColor: colors.assistance }]}
    >
      <ThemedIcon name={icon} size={subtitle ? 42 : 26} color="onAssistance" />
      <View style={styles.texts}>
        <ThemedText variant={subtitle ? 'screenTitle' : 'rowTitle'} color="onAssistance" isBold>
          {title}
        </ThemedText>
        {subtitle && (
          <ThemedText variant="secondary" color="onAssistance">
            {subtitle}
          </ThemedText>
        )}
      </View>
      <ThemedIcon name="chevron-right" color="onAssistance" />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  large: { minHeight: 80, borderRadius: RADIUS.card },
  texts: { flex: 1 },
});
