import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../config/theme';
import usePlatform from '../../hooks/usePlatform';
import ThemedIcon from '../common/ThemedIcon';

/** A round marker with an icon for `item` `{ id, lat, lng }`. `color` and `background` are colour roles. */
function IconMarker({
  item,
  icon,
  label,
  color = 'onPrimary',
  background = 'primary',
  isSelected,
  onSelect,
}) {
  const { colors, dark } = useTheme();
  const { MapMarker } = usePlatform().map;
  const size = isSelected ? 44 : 34;
  const circleStyle = {
    width: size,
    height: size,
    backgroundColor: colors[background],
    borderColor: colors.white,
  };
  return (
    <MapMarker
      position={item}
      accessibilityLabel={label}
      onPress={onSelect && (() => onSelect(item.id))}
      contentKey={`${icon} ${background} ${size} ${dark}`}
      zIndex={isSelected ? 3 : 1}
    >
      <View style={[styles.circle, circleStyle]}>
        <ThemedIcon name={icon} size={Math.round(size * 0.56)} color={color} />
      </View>
    </MapMarker>
  );
}

export default memo(IconMarker);

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill, borderWidth: 2 },
});
