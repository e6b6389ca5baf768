import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING, TONES, TOUCH_TARGET_SIZE } from '../../config/theme';
import useAnnouncement from '../../hooks/useAnnouncement';
import PressableArea from './PressableArea';
import ThemedIcon from './ThemedIcon';
import ThemedText from './ThemedText';

const MIN_TEXT_WIDTH = 130;
const DEFAULT_ICONS = {
  primary: 'information',
  neutral: 'information',
  success: 'check-circle',
  warning: 'alert',
  error: 'alert-circle',
};

export default function NoticeBanner({
  text,
  tone = 'warning',
  icon = DEFAULT_ICONS[tone],
  actionLabel,
  onAction,
  style,
}) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { color, background } = TONES[tone];
  const isAlert = tone === 'error';
  useAnnouncement(isAlert ? text : null);
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <ThemedIcon name={icon} size={20} color={color} />
      <View style={styles.content}>
        <ThemedText
          role={isAlert ? 'alert' : undefined}
          aria-live={isAlert ? undefined : 'polite'}
          variant="label"
          color={color}
          style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
        >
          {text}
        </ThemedText>
        {onAction && (
          <PressableArea onPress={onAction} style={styles.action}>
            <ThemedText variant="label" color={color} isBold>
              {actionLabel}
            </ThemedText>
          </PressableArea>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  text: { flexGrow: 1, paddingVertical: SPACING.md },
  action: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
