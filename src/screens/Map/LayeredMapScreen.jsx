import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import NoticeBanner from '../../components/common/NoticeBanner';
import ScreenStatusBar from '../../components/layout/ScreenStatusBar';
import LayerSwitcher from '../../components/map/LayerSwitcher';
import LocateButton from '../../components/map/LocateButton';
import { MAP_LAYERS } from '../../components/map/mapLayers';
import MapSearchButton from '../../components/map/MapSearchButton';
import MapSheet, { getSheetInset, SHEET_INDEX } from '../../components/map/MapSheet';
import UserPositionMarker from '../../components/map/UserPositionMarker';
import { SPACING } from '../../config/theme';
import useCurrentPosition from '../../hooks/useCurrentPosition';
import { FitBoundsContext } from '../../hooks/useFitBounds';
import useHardwareBack from '../../hooks/useHardwareBack';
import useLayerState from '../../hooks/useLayerState';
import useMapCamera from '../../hooks/useMapCamera';
import { MapLayerContext } from '../../hooks/useMapLayer';
import useMapLoadTimeout from '../../hooks/useMapLoadTimeout';
import usePlatform from '../../hooks/usePlatform';

const CHIP_ROWS_HEIGHT = 104;

/** Params: `layerId`, and `center` `{ lat, lng, zoom }` to move the map there. */
export default function LayeredMapScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const insets = useSafeAreaInsets();
  const { isAvailable, MapView } = usePlatform().map;
  const { layerId, center } = route.params ?? {};
  const layer = MAP_LAYERS.find(({ id }) => id === layerId) ?? MAP_LAYERS[0];
  const location = useCurrentPosition();
  const camera = useMapCamera({ startPosition: center, userPosition: location.position });
  const layerState = useLayerState({ layer, camera, userPosition: location.position });
  const { selectedId, selectItem, moveTo, hitTestRef } = layerState;
  const { hasTimedOut, handleLoad } = useMapLoadTimeout();
  const [sheetIndex, setSheetIndex] = useState(isAvailable ? SHEET_INDEX.half : SHEET_INDEX.expanded);
  const topInset = insets.top + CHIP_ROWS_HEIGHT;
  const bottomInset = getSheetInset(sheetIndex);
  const isMapCovered = isAvailable && sheetIndex === SHEET_INDEX.expanded;

  useEffect(() => {
    if (center) {
      moveTo(center);
    }
  }, [center, moveTo]);

  useEffect(() => {
    if (selectedId !== null && isAvailable) {
      setSheetIndex(SHEET_INDEX.half);
    }
  }, [selectedId, isAvailable]);

  useHardwareBack(selectedId !== null, () => selectItem(null));
  useHardwareBack(selectedId === null && isMapCovered, () => setSheetIndex(SHEET_INDEX.half));

  return (
    <MapLayerContext value={layerState}>
      <FitBoundsContext value={camera.fitBounds}>
        <View style={styles.screen}>
          <ScreenStatusBar />
          {isAvailable && (
            <MapView
              {...camera.mapProps}
              isDark={dark}
              padding={{ top: topInset, bottom: bottomInset }}
              onPress={position => selectItem(hitTestRef.current?.findItemId(position) ?? null)}
              onLoad={handleLoad}
              style={StyleSheet.absoluteFill}
            >
              {location.position && <UserPositionMarker position={location.position} />}
              <layer.Markers />
            </MapView>
          )}
          <View style={[styles.chips, { top: insets.top + SPACING.xs }]}>
            <LayerSwitcher layerId={layer.id} onChange={id => navigation.setParams({ layerId: id })} />
            {layer.Filters && <layer.Filters />}
            {isAvailable && hasTimedOut && !isMapCovered && (
              <NoticeBanner
                tone="primary"
                text={t('map.notLoading')}
                actionLabel={t('map.showList')}
                onAction={() => setSheetIndex(SHEET_INDEX.expanded)}
                style={styles.notice}
              />
            )}
          </View>
          <View style={[styles.buttons, { bottom: bottomInset + SPACING.lg }]}>
            <MapSearchButton />
            <LocateButton onLocated={moveTo} />
          </View>
          <MapSheet index={sheetIndex} onChange={setSheetIndex} topInset={topInset}>
            {!isAvailable && (
              <NoticeBanner tone="primary" text={t('map.unavailable')} style={styles.notice} />
            )}
            <layer.Sheet />
          </MapSheet>
        </View>
      </FitBoundsContext>
    </MapLayerContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  chips: { position: 'absolute', left: 0, right: 0 },
  buttons: { position: 'absolute', right: SPACING.page, flexDirection: 'row', gap: SPACING.sm },
  notice: { marginHorizontal: SPACING.page, marginBottom: SPACING.sm },
});
