import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../config/theme';
import usePlatform from '../../hooks/usePlatform';
import { getVisibleLineColor } from '../../utils/colorContrast';
import { getBoundsOfPositions } from '../../utils/geometry';
import { getLegCoordinates } from '../../utils/routeOption';
import PinMarker from '../map/PinMarker';

const LINE_WIDTH = 6;
const WALK_LINE_WIDTH = 4;
const OVERVIEW_ZOOM = 11;
// Keeps the head of the destination pin inside the map.
const MAP_PADDING = { top: 28, bottom: 0 };

/** The legs of an option on a map. Walks and estimates are dashed. */
export default function RouteMap({ legs, from, to }) {
  const { colors, dark } = useTheme();
  const { MapView, MapPolyline, MapMarker } = usePlatform().map;
  const mapRef = useRef(null);
  const isFittedRef = useRef(false);
  const lines = useMemo(() => legs.map(getLegCoordinates), [legs]);

  function fitRouteOnce() {
    if (!isFittedRef.current) {
      isFittedRef.current = true;
      mapRef.current.fitBounds(
        getBoundsOfPositions([from, to, ...lines.flat().map(([lng, lat]) => ({ lat, lng }))]),
      );
    }
  }

  return (
    <MapView
      ref={mapRef}
      initialCamera={{ lat: (from.lat + to.lat) / 2, lng: (from.lng + to.lng) / 2, zoom: OVERVIEW_ZOOM }}
      isDark={dark}
      padding={MAP_PADDING}
      onViewportChange={fitRouteOnce}
      style={StyleSheet.absoluteFill}
    >
      {legs.map((leg, index) => (
        <MapPolyline
          key={index}
          coordinates={lines[index]}
          color={getVisibleLineColor(leg.color, { colors, dark })}
          width={leg.mode === 'walk' ? WALK_LINE_WIDTH : LINE_WIDTH}
          isDashed={leg.mode === 'walk' || leg.isEstimated}
        />
      ))}
      {legs.map((leg, index) => (
        <MapMarker
          key={index}
          position={leg.from}
          accessibilityLabel={leg.from.name ?? from.label}
          contentKey="stop"
        >
          <View
            style={[
              styles.stop,
              { backgroundColor: colors.white, borderColor: index === 0 ? colors.accent : colors.header },
            ]}
          />
        </MapMarker>
      ))}
      <PinMarker position={to} label={to.label} />
    </MapView>
  );
}

const styles = StyleSheet.create({
  stop: { width: 14, height: 14, borderRadius: RADIUS.pill, borderWidth: 3 },
});
