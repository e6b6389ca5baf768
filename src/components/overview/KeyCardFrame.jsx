import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../config/theme';
import PressableArea from '../common/PressableArea';
import ThemedText from '../common/ThemedText';

const MIN_TEXT_WIDTH = 130;

/** The translucent card of the header: `title`, a figure as `children`, `footnote`, and `aside` to their right. */
export default function KeyCardFrame({ title, footnote, aside, children, ...viewProps }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const Container = viewProps.onPress ? PressableArea : View;
  return (
    <Container
      style={[styles.card, { backgroundColor: colors.headerOverlay, borderColor: colors.headerOutline }]}
      {...viewProps}
    >
      <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <ThemedText variant="secondary" color="onHeaderVariant">
          {title}
        </ThemedText>
        {children}
        <ThemedText variant="label" color="onHeader" style={styles.footnote}>
          {footnote}
        </ThemedText>
      </View>
      {aside}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 107,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  footnote: { fontWeight: '400' },
});
