import CheapRuler from 'cheap-ruler';
import { useContext, useEffect, useEffectEvent, useId, useMemo } from 'react';
import { PreviewMapContext } from './mapContext';

const CIRCLE_POINT_COUNT = 48;

function useShape({ type, coordinates, onPress, ...styleProps }) {
  const { shapeOverlay } = useContext(PreviewMapContext);
  const shapeId = useId();
  const { fillColor, strokeColor, strokeWidth, isDashed = false, zIndex = 0 } = styleProps;
  const isPressable = Boolean(onPress);
  const handlePress = useEffectEvent(() => onPress());

  useEffect(
    () =>
      shapeOverlay.addShape(shapeId, {
        geometry: { type, coordinates },
        style: {
          ...(fillColor && { fillColor }),
          ...(strokeColor && { strokeColor, strokeWidth }),
          isDashed,
          zIndex,
        },
        onPress: isPressable ? () => handlePress() : null,
      }),
    [
      shapeOverlay,
      shapeId,
      type,
      coordinates,
      fillColor,
      strokeColor,
      strokeWidth,
      isDashed,
      zIndex,
      isPressable,
    ],
  );
}

export function MapPolyline({ coordinates, color, width, isDashed, zIndex, onPress }) {
  useShape({
    type: 'LineString',
    coordinates,
    strokeColor: color,
    strokeWidth: width,
    isDashed,
    zIndex,
    onPress,
  });
  return null;
}

export function MapPolygon({ rings, fillColor, strokeColor }) {
  useShape({ type: 'Polygon', coordinates: rings, fillColor, strokeColor, strokeWidth: 1.5 });
  return null;
}

export function MapCircle({ center: { lat, lng }, radiusMeters, fillColor }) {
  const coordinates = useMemo(() => {
    const ruler = new CheapRuler(lat, 'meters');
    const getPoint = (unused, index) =>
      ruler.destination([lng, lat], radiusMeters, (index * 360) / CIRCLE_POINT_COUNT);
    return [Array.from({ length: CIRCLE_POINT_COUNT + 1 }, getPoint)];
  }, [lat, lng, radiusMeters]);
  useShape({ type: 'Polygon', coordinates, fillColor });
  return null;
}
