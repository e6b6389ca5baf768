import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../config/theme';
import PullToRefresh from './PullToRefresh';
import ScreenStatusBar from './ScreenStatusBar';

const DECORATION_TOP = -90;

/** The first screen of a tab. `header` is drawn on navy with rounded bottom corners and scrolls with the content. */
export default function TabLayout({ header, onRefresh, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const topColor = header ? colors.header : colors.background;
  // One circle spans the status bar and the header, so each of the two draws its own part.
  const renderDecoration = top => (
    <View style={[styles.decoration, { top, backgroundColor: colors.headerDecoration }]} />
  );
  return (
    <View style={styles.fill}>
      <ScreenStatusBar isOverHeader={Boolean(header)} />
      <View style={[styles.statusBar, { height: insets.top, backgroundColor: topColor }]}>
        {header && renderDecoration(DECORATION_TOP)}
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      >
        {header && (
          <View style={[styles.header, { backgroundColor: colors.header }]}>
            {renderDecoration(DECORATION_TOP - insets.top)}
            {header}
          </View>
        )}
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  statusBar: { overflow: 'hidden' },
  header: {
    padding: 20,
    paddingTop: SPACING.md,
    gap: SPACING.md,
    overflow: 'hidden',
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
  },
  decoration: { position: 'absolute', right: -70, width: 220, height: 220, borderRadius: RADIUS.pill },
  content: { padding: SPACING.page, paddingBottom: SPACING.xl, gap: SPACING.md },
});
