import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../config/theme';

/** Holds the main action of a screen, within thumb reach. */
export default function FooterBar({ children }) {
  const { colors, shadows } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, SPACING.md);
  return (
    <View style={[styles.bar, shadows.bar, { backgroundColor: colors.surface, paddingBottom }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.page, paddingTop: SPACING.md, gap: SPACING.sm },
});
