import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../config/theme';
import usePlatform from '../../hooks/usePlatform';
import ThemedText from '../common/ThemedText';
import StillMap from '../map/StillMap';
import BackButton from './BackButton';
import FooterBar from './FooterBar';
import ScreenStatusBar from './ScreenStatusBar';

const MAP_HEIGHT = 160;
const BUTTON_ROW_HEIGHT = 56;

/** The detail screen of something on the map: a map with `marker` at `position`, a title and scrolling content. */
export default function MapDetailLayout({
  position,
  zoom,
  marker,
  title,
  subtitle,
  headerAction,
  footer,
  children,
}) {
  const { colors } = useTheme();
  const { map } = usePlatform();
  const insets = useSafeAreaInsets();
  const hasMap = map.isAvailable && Boolean(position);
  const headerHeight = insets.top + (hasMap ? MAP_HEIGHT : BUTTON_ROW_HEIGHT);
  return (
    <View style={styles.fill}>
      <ScreenStatusBar />
      <View style={{ height: headerHeight, backgroundColor: colors.background }}>
        {hasMap && (
          <StillMap position={position} zoom={zoom} topPadding={insets.top} style={StyleSheet.absoluteFill}>
            {marker}
          </StillMap>
        )}
        <View style={[styles.buttons, { top: insets.top + SPACING.xs }]}>
          <BackButton isFloating />
          {headerAction}
        </View>
      </View>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[styles.content, !footer && { paddingBottom: SPACING.lg + insets.bottom }]}
      >
        {Boolean(title) && (
          <View>
            <ThemedText role="heading" variant="headline">
              {title}
            </ThemedText>
            {Boolean(subtitle) && <ThemedText color="onSurfaceVariant">{subtitle}</ThemedText>}
          </View>
        )}
        {children}
      </ScrollView>
      {footer && <FooterBar>{footer}</FooterBar>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  buttons: {
    position: 'absolute',
    left: SPACING.page,
    right: SPACING.page,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  content: { padding: SPACING.page, gap: SPACING.md },
});
