import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import useFormatters from '../../hooks/useFormatters';
import ThemedText from '../common/ThemedText';

/** The duration of an option with its departure and arrival. `children` are tags at the end of the line. */
export default function OptionHeadline({ option, children }) {
  const { formatDateTime, formatDuration } = useFormatters();
  return (
    <View style={styles.row}>
      <ThemedText variant="screenTitle">{formatDuration(option.durationSeconds)}</ThemedText>
      <ThemedText variant="secondary" color="onSurfaceVariant" style={styles.times}>
        {`${formatDateTime(option.departAt)} – ${formatDateTime(option.arriveAt, option.departAt)}`}
      </ThemedText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md, rowGap: 2 },
  times: { flexGrow: 1, flexShrink: 1 },
});
