import { useImperativeHandle, useRef } from 'react';
import NativeMapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { DARK_MAP_STYLE, LIGHT_MAP_STYLE } from '../../config/googleMapStyles';
import { toLatLng, toPosition } from './coordinates';

const FIT_MARGIN = { top: 40, right: 40, bottom: 40, left: 40 };
const CAMERA_ANIMATION = { duration: 350 };
// A press on a marker or a line also bubbles up to the map.
const OVERLAY_PRESS_ACTIONS = ['marker-press', 'polyline-press'];

export default function GoogleMapView({
  ref,
  initialCamera,
  isDark,
  isInteractive = true,
  padding,
  onViewportChange,
  onPress,
  onLoad,
  style,
  children,
}) {
  const nativeMap = useRef(null);
  const isReady = useRef(false);
  const pendingCameraMove = useRef(null);

  useImperativeHandle(ref, () => {
    // The native map ignores camera commands until it is ready.
    function runWhenReady(moveCamera) {
      if (isReady.current) {
        moveCamera();
      } else {
        pendingCameraMove.current = moveCamera;
      }
    }

    return {
      moveTo({ zoom, ...position }) {
        const camera = { center: toLatLng(position), ...(zoom !== undefined && { zoom }) };
        runWhenReady(() => nativeMap.current.animateCamera(camera, CAMERA_ANIMATION));
      },
      fitBounds({ west, south, east, north }) {
        const corners = [toLatLng({ lat: south, lng: west }), toLatLng({ lat: north, lng: east })];
        runWhenReady(() => nativeMap.current.fitToCoordinates(corners, { edgePadding: FIT_MARGIN }));
      },
    };
  }, []);

  async function reportViewport(isGesture) {
    // iOS can report a region before the map is ready, when the library does not know its view yet.
    if (!onViewportChange || !isReady.current) {
      return;
    }
    const [{ southWest, northEast }, camera] = await Promise.all([
      nativeMap.current.getMapBoundaries(),
      nativeMap.current.getCamera(),
    ]);
    onViewportChange({
      bounds: {
        west: southWest.longitude,
        south: southWest.latitude,
        east: northEast.longitude,
        north: northEast.latitude,
      },
      center: toPosition(camera.center),
      zoom: camera.zoom,
      isGesture,
    });
  }

  function handleMapReady() {
    isReady.current = true;
    pendingCameraMove.current?.();
    pendingCameraMove.current = null;
    reportViewport(false);
  }

  function handlePress({ nativeEvent }) {
    if (!OVERLAY_PRESS_ACTIONS.includes(nativeEvent.action)) {
      onPress?.(toPosition(nativeEvent.coordinate));
    }
  }

  return (
    <NativeMapView
      ref={nativeMap}
      provider={PROVIDER_GOOGLE}
      style={style}
      initialCamera={{ center: toLatLng(initialCamera), zoom: initialCamera.zoom, heading: 0, pitch: 0 }}
      mapPadding={{ top: padding?.top ?? 0, right: 0, bottom: padding?.bottom ?? 0, left: 0 }}
      // The callers' padding already includes the safe area.
      paddingAdjustmentBehavior="never"
      // Android reads userInterfaceStyle only once, so the theme comes from a style.
      userInterfaceStyle="light"
      customMapStyle={isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      onMapReady={handleMapReady}
      onMapLoaded={onLoad}
      onRegionChangeComplete={(region, details) => reportViewport(details.isGesture === true)}
      onPress={handlePress}
    >
      {children}
    </NativeMapView>
  );
}
