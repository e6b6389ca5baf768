import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../config/theme';
import usePlatform from '../../hooks/usePlatform';

function UserPositionMarker({ position }) {
  const { colors } = useTheme();
  const { MapMarker } = usePlatform().map;
  return (
    <MapMarker position={position} contentKey="user" zIndex={0}>
      <View style={[styles.halo, { backgroundColor: colors.accentHalo }]}>
        <View style={[styles.dot, { backgroundColor: colors.accent, borderColor: colors.white }]} />
      </View>
    </MapMarker>
  );
}

export default memo(UserPositionMarker);

const styles = StyleSheet.create({
  halo: { width: 46, height: 46, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  dot: { width: 18, height: 18, borderRadius: RADIUS.pill, borderWidth: 3 },
});
