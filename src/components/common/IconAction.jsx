import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../config/theme';
import PressableArea from './PressableArea';
import ThemedIcon from './ThemedIcon';

/** An icon button. `isFloating` gives it the surface that it needs over a map. */
export default function IconAction({ icon, label, color = 'primary', isFloating, style, ...pressableProps }) {
  const { colors, shadows } = useTheme();
  const floatingStyle = isFloating && [shadows.floating, { backgroundColor: colors.surface }];
  return (
    <PressableArea aria-label={label} style={[styles.button, floatingStyle, style]} {...pressableProps}>
      <ThemedIcon name={icon} color={color} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
