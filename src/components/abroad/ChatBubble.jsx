import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../config/theme';
import ThemedText from '../common/ThemedText';

/** `isOwn` puts the bubble on the user's side. `caption` and `children` go below it. */
export default function ChatBubble({ text, isOwn, caption, captionColor = 'onSurfaceVariant', children }) {
  const { colors } = useTheme();
  const backgroundColor = isOwn ? colors.primary : colors.surface;
  return (
    <View style={[styles.message, isOwn && styles.ownMessage]}>
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble, { backgroundColor }]}>
        <ThemedText color={isOwn ? 'onPrimary' : 'onSurface'} selectable>
          {text}
        </ThemedText>
      </View>
      {caption && (
        <ThemedText variant="tag" color={captionColor} style={styles.caption}>
          {caption}
        </ThemedText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start', gap: SPACING.xs },
  ownMessage: { alignItems: 'flex-end' },
  bubble: { maxWidth: '84%', paddingHorizontal: 14, paddingVertical: 11, borderRadius: RADIUS.button },
  ownBubble: { borderBottomRightRadius: SPACING.xs },
  otherBubble: { borderBottomLeftRadius: SPACING.xs },
  caption: { marginHorizontal: SPACING.xs },
});
