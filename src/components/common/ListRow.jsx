import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LARGE_FONT_SCALE, SPACING } from '../../config/theme';
import IconTile from './IconTile';
import PressableArea from './PressableArea';
import ThemedIcon from './ThemedIcon';
import ThemedText from './ThemedText';

const MIN_TEXT_WIDTH = 110;

/**
 * A row with an `icon` tile (or any `leading` element), `title` and `subtitle`. `trailing` is part of the row and
 * replaces the chevron; `action` is a control of its own beside the row.
 */
export default function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  action,
  children,
  ...pressableProps
}) {
  const { fontScale } = useWindowDimensions();
  const Container = pressableProps.onPress ? PressableArea : View;
  // Large text needs the width of the chevron for long German words.
  const hasChevron =
    pressableProps.onPress && trailing === undefined && !action && fontScale <= LARGE_FONT_SCALE;
  return (
    <View style={styles.container}>
      <Container style={styles.row} {...pressableProps}>
        {icon ? <IconTile icon={icon} tone={tone} /> : leading}
        <View style={styles.content}>
          <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
            <ThemedText variant="rowTitle">{title}</ThemedText>
            {Boolean(subtitle) && (
              <ThemedText variant="secondary" color="onSurfaceVariant">
                {subtitle}
              </ThemedText>
            )}
            {children}
          </View>
          {trailing}
        </View>
        {hasChevron && <ThemedIcon name="chevron-right" color="onSurfaceVariant" />}
      </Container>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  // A wide trailing element moves below the texts instead of squeezing them.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  texts: { flexGrow: 1, gap: 1 },
});
