import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import ActionButton from './ActionButton';
import IconTile from './IconTile';
import SurfaceCard from './SurfaceCard';
import ThemedText from './ThemedText';

/** An empty, error or gate state: icon, title, one sentence and the next step. `isPlain` omits the card. */
export default function StateMessage({
  icon,
  tone,
  title,
  text,
  actionLabel,
  actionVariant = 'tonal',
  onAction,
  isPlain,
  children,
}) {
  const Container = isPlain ? View : SurfaceCard;
  return (
    <Container style={styles.container}>
      <View style={styles.message}>
        <IconTile icon={icon} tone={tone} size={64} isRound />
        <ThemedText role="heading" variant="section" isCentered style={styles.title}>
          {title}
        </ThemedText>
        {Boolean(text) && (
          <ThemedText color="onSurfaceVariant" isCentered>
            {text}
          </ThemedText>
        )}
      </View>
      {onAction && <ActionButton label={actionLabel} variant={actionVariant} onPress={onAction} />}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, paddingVertical: 20 },
  message: { alignItems: 'center', gap: SPACING.xs },
  title: { marginTop: SPACING.sm },
});
