import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../config/theme';
import ThemedText from '../common/ThemedText';

const TIME_COLUMN_WIDTH = 42;

/** A row of the timeline: `time`, then the rail with a dot (`isPoint`) or a line in `color`, then `children`. */
export default function TimelineRow({ time, isPoint, color, isThin, children }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={{ width: TIME_COLUMN_WIDTH * fontScale }}>
        {time && <ThemedText isBold>{time}</ThemedText>}
      </View>
      <View style={styles.rail}>
        {isPoint && <View style={[styles.dot, { borderColor: colors.onSurface }]} />}
        <View style={[styles.line, isThin && styles.thinLine, { backgroundColor: color }]} />
      </View>
      <View style={[styles.content, !isPoint && styles.legContent]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  rail: { width: 16, alignItems: 'center' },
  dot: { width: 14, height: 14, marginVertical: 3, borderRadius: RADIUS.pill, borderWidth: 3 },
  line: { flex: 1, width: 6 },
  thinLine: { width: 2 },
  content: { flex: 1 },
  legContent: { paddingVertical: SPACING.sm },
});
