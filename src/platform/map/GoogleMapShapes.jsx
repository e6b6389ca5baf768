import { useMemo } from 'react';
import { Circle, Polygon, Polyline } from 'react-native-maps';
import { toLatLng, toLatLngList } from './coordinates';

// Pixels on Android, metres on iOS.
const DASH_PATTERN = [12, 10];

export function GoogleMapPolyline({ coordinates, color, width, isDashed, zIndex, onPress }) {
  const points = useMemo(() => toLatLngList(coordinates), [coordinates]);
  return (
    <Polyline
      coordinates={points}
      strokeColor={color}
      strokeWidth={width}
      lineDashPattern={isDashed ? DASH_PATTERN : undefined}
      zIndex={zIndex}
      tappable={Boolean(onPress)}
      onPress={() => onPress?.()}
    />
  );
}

/**
 * `rings` are the coordinates of a GeoJSON Polygon: the outline, then the holes.
 * A press goes to the map: Android ignores a polygon's `zIndex`, so it cannot tell which of two polygons was meant.
 */
export function GoogleMapPolygon({ rings, fillColor, strokeColor }) {
  const { outline, holes } = useMemo(
    () => ({ outline: toLatLngList(rings[0]), holes: rings.slice(1).map(toLatLngList) }),
    [rings],
  );
  return (
    <Polygon
      coordinates={outline}
      holes={holes}
      fillColor={fillColor}
      strokeColor={strokeColor}
      strokeWidth={1.5}
    />
  );
}

export function GoogleMapCircle({ center, radiusMeters, fillColor }) {
  return (
    <Circle center={toLatLng(center)} radius={radiusMeters} fillColor={fillColor} strokeColor="transparent" />
  );
}
