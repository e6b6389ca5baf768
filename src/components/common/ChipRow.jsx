import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme';

/** A horizontally scrolling row of chips that runs from screen edge to screen edge. */
export default function ChipRow({ ref, children, style }) {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.page },
});
