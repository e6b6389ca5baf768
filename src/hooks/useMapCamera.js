import { useCallback, useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { VIENNA_CENTER } from '../config/constants';
import { estimateViewport } from '../utils/viewport';
import usePlatform from './usePlatform';

const CITY_ZOOM = 13;

/**
 * The camera of a map. It starts at `startPosition`, or else at `userPosition` or Vienna, and follows the first fix
 * unless it has been moved before. `viewport` is valid even where no map can be shown.
 */
export default function useMapCamera({ startPosition, userPosition, zoom = CITY_ZOOM }) {
  const { map } = usePlatform();
  const { width, height } = useWindowDimensions();
  const mapRef = useRef(null);
  const [initialCamera] = useState(() => {
    const { lat, lng } = startPosition ?? userPosition ?? VIENNA_CENTER;
    return { lat, lng, zoom };
  });
  const [viewport, setViewport] = useState(() => estimateViewport(initialCamera, { width, height }));
  const hasMovedRef = useRef(Boolean(startPosition ?? userPosition));

  const moveTo = useCallback(
    camera => {
      hasMovedRef.current = true;
      const target = { lat: camera.lat, lng: camera.lng, zoom: camera.zoom ?? zoom };
      // The estimate comes first, so that the map's own report replaces it.
      setViewport(estimateViewport(target, { width, height }));
      mapRef.current?.moveTo(target);
    },
    [zoom, width, height],
  );

  const fitBounds = useCallback(
    bounds => {
      hasMovedRef.current = true;
      if (map.isAvailable) {
        mapRef.current.fitBounds(bounds);
      } else {
        const center = { lat: (bounds.south + bounds.north) / 2, lng: (bounds.west + bounds.east) / 2 };
        setViewport(previous => ({ ...previous, center, bounds }));
      }
    },
    [map],
  );

  const handleViewportChange = useCallback(({ isGesture, ...newViewport }) => {
    hasMovedRef.current ||= isGesture;
    setViewport(newViewport);
  }, []);

  useEffect(() => {
    if (userPosition && !hasMovedRef.current) {
      moveTo(userPosition);
    }
  }, [userPosition, moveTo]);

  return {
    viewport,
    moveTo,
    fitBounds,
    mapProps: { ref: mapRef, initialCamera, onViewportChange: handleViewportChange },
  };
}
