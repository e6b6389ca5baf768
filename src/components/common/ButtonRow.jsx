import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';

/** Sets buttons side by side, and stacks them where their labels do not fit. */
export default function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
