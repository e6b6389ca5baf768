import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../../config/theme';
import ThemedText from '../common/ThemedText';

/** The title of the map sheet, with controls as `children` to its right. */
export default function LayerHeading({ title, subtitle, children }) {
  return (
    <View style={styles.heading}>
      <View style={styles.texts}>
        <ThemedText role="heading" variant="section">
          {title}
        </ThemedText>
        {Boolean(subtitle) && (
          <ThemedText variant="secondary" color="onSurfaceVariant">
            {subtitle}
          </ThemedText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  texts: { flex: 1 },
});
