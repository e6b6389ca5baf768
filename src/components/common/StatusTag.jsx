import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING, TONES } from '../../config/theme';
import ThemedIcon from './ThemedIcon';
import ThemedText from './ThemedText';

export default function StatusTag({ label, icon, tone = 'primary', style }) {
  const { colors } = useTheme();
  const { color, background } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }, style]}>
      {icon && <ThemedIcon name={icon} size={14} color={color} />}
      <ThemedText variant="tag" color={color} style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.tag,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    flexShrink: 1,
  },
  label: { flexShrink: 1 },
});
