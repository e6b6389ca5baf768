import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../config/theme';
import usePlatform from '../../hooks/usePlatform';
import ThemedText from '../common/ThemedText';

function ClusterMarker({ lat, lng, itemCount, expansionZoom, onExpand }) {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const { MapMarker } = usePlatform().map;
  const size = 24 + 6 * String(itemCount).length;
  return (
    <MapMarker
      position={{ lat, lng }}
      accessibilityLabel={t('map.cluster', { count: itemCount })}
      onPress={() => onExpand({ lat, lng, zoom: expansionZoom })}
      contentKey={`${itemCount} ${dark}`}
    >
      <View
        style={[
          styles.circle,
          { width: size, height: size, backgroundColor: colors.surfaceVariant, borderColor: colors.surface },
        ]}
      >
        <ThemedText variant="tag" color="primary" isBold allowFontScaling={false}>
          {itemCount}
        </ThemedText>
      </View>
    </MapMarker>
  );
}

export default memo(ClusterMarker);

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill, borderWidth: 2 },
});
