import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, TONES } from '../../config/theme';
import ThemedIcon from './ThemedIcon';

export default function IconTile({ icon, tone = 'primary', size = 44, isRound }) {
  const { colors } = useTheme();
  const { color, background } = TONES[tone];
  const borderRadius = isRound ? RADIUS.pill : RADIUS.tile;
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: colors[background] }]}
    >
      <ThemedIcon name={icon} size={Math.round(size * 0.54)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
