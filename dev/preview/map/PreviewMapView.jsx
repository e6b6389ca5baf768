import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { API_BASE_URL } from '../apiBaseUrl';
import { createBasemapStyle } from './basemapStyle';
import { PreviewMapContext } from './mapContext';
import { createShapeOverlay } from './shapeOverlay';

setWorkerUrl(workerUrl);

// MapLibre counts zoom in 512 px tiles, Google in 256 px tiles.
const ZOOM_OFFSET = 1;
const FIT_MARGIN = 48;
const CONTAINER_STYLE = { position: 'absolute', inset: 0, isolation: 'isolate' };

function getViewport(map) {
  const [[west, south], [east, north]] = map.getBounds().toArray();
  const { lat, lng } = map.getCenter();
  return { bounds: { west, south, east, north }, center: { lat, lng }, zoom: map.getZoom() + ZOOM_OFFSET };
}

/** Stands in for the phone's map with MapLibre and the offline basemap. */
export default function PreviewMapView({
  ref,
  initialCamera,
  isDark,
  isInteractive = true,
  padding,
  style,
  children,
  ...handlers
}) {
  const containerRef = useRef(null);
  const mapRef = useRef(null);
  const cameraRef = useRef({ center: initialCamera, zoom: initialCamera.zoom });
  const [loadedMap, setLoadedMap] = useState(null);
  const { top = 0, bottom = 0 } = padding ?? {};

  const reportViewport = useEffectEvent((map, isGesture) => {
    cameraRef.current = getViewport(map);
    handlers.onViewportChange?.({ ...cameraRef.current, isGesture });
  });
  const reportLoad = useEffectEvent(() => handlers.onLoad?.());
  const reportPress = useEffectEvent((map, { point, lngLat }) => {
    const handlePress = map.shapeOverlay?.findPressHandler(point) ?? handlers.onPress;
    handlePress?.({ lat: lngLat.lat, lng: lngLat.lng });
  });

  useEffect(() => {
    const container = containerRef.current;
    const { center, zoom } = cameraRef.current;
    const map = new MapLibreMap({
      container,
      style: createBasemapStyle({ apiBaseUrl: API_BASE_URL, isDark }),
      center: [center.lng, center.lat],
      zoom: zoom - ZOOM_OFFSET,
      interactive: isInteractive,
      attributionControl: false,
      dragRotate: false,
      fadeDuration: 0,
    });
    mapRef.current = map;
    map.on('style.load', () => {
      map.shapeOverlay = createShapeOverlay(map);
      setLoadedMap(map);
      reportViewport(map, false);
    });
    map.on('load', () => reportLoad());
    // A map on a covered screen has no size; a phone reports nothing for it.
    map.on(
      'moveend',
      event => container.offsetWidth > 0 && reportViewport(map, Boolean(event.originalEvent)),
    );
    map.on('click', event => reportPress(map, event));
    map.on('dataloading', () => container.removeAttribute('data-idle'));
    map.on('idle', () => container.setAttribute('data-idle', ''));
    return () => {
      setLoadedMap(null);
      map.remove();
    };
  }, [isDark, isInteractive]);

  useEffect(() => {
    mapRef.current.setPadding({ top, bottom, left: 0, right: 0 });
  }, [top, bottom, isDark, isInteractive]);

  useImperativeHandle(ref, () => ({
    moveTo({ lat, lng, zoom }) {
      mapRef.current.jumpTo({ center: [lng, lat], ...(zoom && { zoom: zoom - ZOOM_OFFSET }) });
    },
    fitBounds({ west, south, east, north }) {
      mapRef.current.fitBounds([west, south, east, north], {
        padding: FIT_MARGIN,
        maxZoom: 16,
        animate: false,
      });
    },
  }));

  return (
    <View style={style}>
      <div ref={containerRef} data-testid="map" style={CONTAINER_STYLE} />
      {loadedMap && <PreviewMapContext value={loadedMap}>{children}</PreviewMapContext>}
    </View>
  );
}
