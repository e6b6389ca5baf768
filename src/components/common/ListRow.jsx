import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import IconTile from './IconTile';
import PressableArea from './PressableArea';
import ThemedIcon from './ThemedIcon';
import ThemedText from './ThemedText';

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
  const Container = pressableProps.onPress ? PressableArea : View;
  const hasChevron = pressableProps.onPress && trailing === undefined && !action;
  return (
    <View style={styles.container}>
      <Container style={styles.row} {...pressableProps}>
        {icon ? <IconTile icon={icon} tone={tone} /> : leading}
        <View style={styles.content}>
          <View style={styles.texts}>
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
  texts: { flexGrow: 1, flexBasis: 110, gap: 1 },
});
