import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../config/theme';
import PressableArea from '../common/PressableArea';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';

/** A pill on the navy header: white when selected, translucent otherwise. */
export default function HeaderChip({ icon, text, isSelected, ...pressableProps }) {
  const { colors } = useTheme();
  const color = isSelected ? 'header' : 'onHeader';
  return (
    <PressableArea style={styles.target} {...pressableProps}>
      <View style={[styles.pill, { backgroundColor: isSelected ? colors.onHeader : colors.headerOverlay }]}>
        <ThemedIcon name={icon} size={20} color={color} />
        {Boolean(text) && (
          <ThemedText variant="label" color={color}>
            {text}
          </ThemedText>
        )}
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  target: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginHorizontal: 3,
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
  },
});
