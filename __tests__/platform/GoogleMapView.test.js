import './support/nativeModules';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import NativeMapView, { Polygon } from 'react-native-maps';
import { GoogleMapPolygon } from '../../src/platform/map/GoogleMapShapes';
import GoogleMapView from '../../src/platform/map/GoogleMapView';

const VIENNA = { latitude: 48.2, longitude: 16.4 };

function renderMap(props) {
  render(<GoogleMapView initialCamera={{ lat: 48.2, lng: 16.4, zoom: 13 }} {...props} />);
  return screen.UNSAFE_getByType(NativeMapView);
}

afterEach(() => {
  jest.restoreAllMocks();
});

it('reports the viewport after a gesture', async () => {
  const onViewportChange = jest.fn();
  jest.spyOn(NativeMapView.prototype, 'getCamera').mockResolvedValue({ center: VIENNA, zoom: 13 });
  jest.spyOn(NativeMapView.prototype, 'getMapBoundaries').mockResolvedValue({
    southWest: { latitude: 48.1, longitude: 16.3 },
    northEast: { latitude: 48.3, longitude: 16.5 },
  });
  const nativeMap = renderMap({ onViewportChange });
  fireEvent(nativeMap, 'mapReady');

  fireEvent(nativeMap, 'regionChangeComplete', {}, { isGesture: true });

  await waitFor(() =>
    expect(onViewportChange).toHaveBeenCalledWith({
      bounds: { west: 16.3, south: 48.1, east: 16.5, north: 48.3 },
      center: { lat: 48.2, lng: 16.4 },
      zoom: 13,
      isGesture: true,
    }),
  );
});

it('holds a camera move back until the map is ready', () => {
  const animateCamera = jest.spyOn(NativeMapView.prototype, 'animateCamera').mockReturnValue();
  const ref = createRef();
  const nativeMap = renderMap({ ref });

  ref.current.moveTo({ lat: 47.07, lng: 15.44 });
  expect(animateCamera).not.toHaveBeenCalled();
  fireEvent(nativeMap, 'mapReady');

  expect(animateCamera.mock.calls[0][0]).toEqual({ center: { latitude: 47.07, longitude: 15.44 } });
});

it('does not report a press on a marker as a press on the map', () => {
  const onPress = jest.fn();
  const nativeMap = renderMap({ onPress });

  fireEvent.press(nativeMap, {
    nativeEvent: { action: 'marker-press', coordinate: { latitude: 47, longitude: 15 } },
  });
  fireEvent.press(nativeMap, { nativeEvent: { action: 'press', coordinate: VIENNA } });

  expect(onPress.mock.calls).toEqual([[{ lat: 48.2, lng: 16.4 }]]);
});

it('splits GeoJSON rings into an outline and holes, with latitude and longitude named', () => {
  render(<GoogleMapPolygon rings={[[[16.4, 48.2]], [[16.41, 48.21]]]} />);

  expect(screen.UNSAFE_getByType(Polygon).props).toMatchObject({
    coordinates: [VIENNA],
    holes: [[{ latitude: 48.21, longitude: 16.41 }]],
  });
});
