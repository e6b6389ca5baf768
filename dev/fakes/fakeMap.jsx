import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';
import { estimateViewport } from '../../src/utils/viewport';

const MAP_SIZE = { width: 390, height: 844 };
const FITTED_ZOOM = 12;

/** Draws its children as plain views. A test pans it with `fireEvent(map, 'viewportChange', viewport)`. */
function MapView({ ref, initialCamera, onViewportChange, onPress, onLoad, style, children }) {
  const reportCamera = camera =>
    onViewportChange?.({ ...estimateViewport(camera, MAP_SIZE), isGesture: false });
  const handleReady = useEffectEvent(() => {
    reportCamera(initialCamera);
    onLoad?.();
  });
  useEffect(() => handleReady(), []);

  useImperativeHandle(ref, () => ({
    moveTo: camera => reportCamera({ zoom: initialCamera.zoom, ...camera }),
    fitBounds(bounds) {
      const center = { lat: (bounds.south + bounds.north) / 2, lng: (bounds.west + bounds.east) / 2 };
      onViewportChange?.({ bounds, center, zoom: FITTED_ZOOM, isGesture: false });
    },
  }));

  return (
    <View testID="map" style={style} onViewportChange={onViewportChange} onMapPress={onPress}>
      {children}
    </View>
  );
}

function MapMarker({ accessibilityLabel, onPress, children }) {
  return (
    <Pressable
      testID="map-marker"
      role={onPress && 'button'}
      aria-label={accessibilityLabel}
      onPress={onPress}
    >
      {children}
    </Pressable>
  );
}

const MapPolyline = ({ onPress }) => <Pressable testID="map-polyline" onPress={onPress} />;
const MapPolygon = () => <View testID="map-polygon" />;
const MapCircle = () => <View testID="map-circle" />;

export const FAKE_MAP_COMPONENTS = { MapView, MapMarker, MapPolyline, MapPolygon, MapCircle };
