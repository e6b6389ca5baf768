import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../config/theme';

/** The look of a switch. The row around it is the control, so the whole row is the touch target. */
export default function ToggleIndicator({ isOn }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        { backgroundColor: isOn ? colors.primary : colors.outline },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: isOn ? colors.onPrimary : colors.surface }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderRadius: RADIUS.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.pill },
});
