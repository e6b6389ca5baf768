import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../config/theme';
import PressableArea from './PressableArea';

/** A card with padding. With `onPress` the whole card is a button. */
export default function SurfaceCard({ style, ...viewProps }) {
  const { colors, shadows } = useTheme();
  const Container = viewProps.onPress ? PressableArea : View;
  return (
    <Container
      style={[styles.card, shadows.card, { backgroundColor: colors.surface }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg },
});
