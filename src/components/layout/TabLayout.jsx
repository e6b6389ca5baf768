import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../config/theme';
import PullToRefresh from './PullToRefresh';
import ScreenStatusBar from './ScreenStatusBar';

/** The first screen of a tab. `header` is drawn on navy with rounded bottom corners and scrolls with the content. */
export default function TabLayout({ header, onRefresh, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const topColor = header ? colors.header : colors.background;
  return (
    <View style={styles.fill}>
      <ScreenStatusBar isOverHeader={Boolean(header)} />
      <View style={{ height: insets.top, backgroundColor: topColor }} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      >
        {header && <View style={[styles.header, { backgroundColor: colors.header }]}>{header}</View>}
        <View style={styles.content}>{children}</View>
      </ScrollView>
      {header && (
        <View style={styles.decorationClip}>
          <View style={[styles.decoration, { backgroundColor: colors.headerDecoration }]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    padding: 20,
    paddingTop: SPACING.md,
    gap: SPACING.md,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
  },
  decorationClip: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 150,
    height: 130,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  decoration: { width: 220, height: 220, marginTop: -90, borderRadius: RADIUS.pill },
  content: { padding: SPACING.page, paddingBottom: SPACING.xl, gap: SPACING.md },
});
