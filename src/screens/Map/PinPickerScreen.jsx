import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import ActionButton from '../../components/common/ActionButton';
import StateMessage from '../../components/common/StateMessage';
import ThemedIcon from '../../components/common/ThemedIcon';
import ThemedText from '../../components/common/ThemedText';
import DetailLayout from '../../components/layout/DetailLayout';
import LocateButton from '../../components/map/LocateButton';
import { PIN_SIZE } from '../../components/map/PinMarker';
import UserPositionMarker from '../../components/map/UserPositionMarker';
import { SPACING } from '../../config/theme';
import useCurrentPosition from '../../hooks/useCurrentPosition';
import useMapCamera from '../../hooks/useMapCamera';
import usePlatform from '../../hooks/usePlatform';
import usePositionLabel from '../../hooks/usePositionLabel';
import { useReturnResult } from '../../hooks/useScreenResult';

const STREET_ZOOM = 16;

/** The user moves the map under a fixed pin. Params: `title`, `position`. Result: `{ lat, lng, label }`. */
export default function PinPickerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const { isAvailable, MapView } = usePlatform().map;
  const { title = t('map.pin.title'), position } = route.params;
  const returnResult = useReturnResult();
  const location = useCurrentPosition();
  const { viewport, moveTo, mapProps } = useMapCamera({
    startPosition: position,
    userPosition: location.position,
    zoom: STREET_ZOOM,
  });
  const { label } = usePositionLabel(viewport.center);

  if (!isAvailable) {
    return (
      <DetailLayout title={title}>
        <StateMessage
          icon="map-marker-off-outline"
          title={t('map.pin.unavailable')}
          actionLabel={t('map.pin.returnToForm')}
          onAction={() => navigation.goBack()}
        />
      </DetailLayout>
    );
  }

  const footer = (
    <>
      <View>
        <ThemedText variant="rowTitle" aria-live="polite">
          {label}
        </ThemedText>
        <ThemedText variant="secondary" color="onSurfaceVariant">
          {t('map.pin.hint')}
        </ThemedText>
      </View>
      <ActionButton
        label={t('map.pin.confirm')}
        onPress={() => returnResult({ ...viewport.center, label })}
      />
    </>
  );

  return (
    <DetailLayout title={title} isScrollable={false} footer={footer}>
      <MapView
        {...mapProps}
        isDark={dark}
        onPress={point => moveTo({ ...point, zoom: viewport.zoom })}
        style={StyleSheet.absoluteFill}
      >
        {location.position && <UserPositionMarker position={location.position} />}
      </MapView>
      <View style={styles.pin}>
        <ThemedIcon name="map-marker" size={PIN_SIZE} color="error" />
      </View>
      <LocateButton onLocated={moveTo} style={styles.locateButton} />
    </DetailLayout>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    marginLeft: -PIN_SIZE / 2,
    marginTop: (-PIN_SIZE * 11) / 12,
    pointerEvents: 'none',
  },
  locateButton: { position: 'absolute', right: SPACING.page, bottom: SPACING.page },
});
