import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { MAP_LOAD_TIMEOUT_MS } from '../../../src/hooks/useMapLoadTimeout';
import { estimateViewport } from '../../../src/utils/viewport';
import { createStation } from '../../support/fuelStations';
import { pressControl, renderApp, startApp } from '../../support/renderApp';
import { createTestEnvironment } from '../../support/testEnvironment';

const DONAU = createStation();
const CLUSTERED_STATIONS = [
  createStation({ id: 'station-2', name: 'Alpin', lat: 48.21, lng: 16.41 }),
  createStation({ id: 'station-3', name: 'Sprint', lat: 48.2101, lng: 16.4101 }),
];
const EASTERN_STATION = createStation({ id: 'station-4', name: 'Zapfwerk', lat: 48.2, lng: 16.445 });
const RESPONSES = {
  'GET /fuel': { items: [DONAU, ...CLUSTERED_STATIONS] },
  'GET /fuel/cheapest': { items: [] },
};
const DONAU_MARKER_LABEL = 'Donau Tank, 1.479 €/l, Official';

/** Opens the fuel layer after `preparePlatform(platform)` has replaced parts of the fake phone. */
async function renderMap(preparePlatform) {
  const environment = await createTestEnvironment({ responses: RESPONSES });
  preparePlatform?.(environment.platform);
  await startApp(environment, 'map/fuel');
  return environment;
}

async function renderLoadedMap(preparePlatform) {
  const environment = await renderMap(preparePlatform);
  // A distance shows once the position has arrived, after which the camera rests.
  await screen.findByText(/^1\.2\skm/);
  await screen.findByLabelText(DONAU_MARKER_LABEL);
  return environment;
}

/** Pans far enough for a new request, but keeps the stations of RESPONSES in view. */
function panEast() {
  const viewport = estimateViewport({ lat: 48.2, lng: 16.425, zoom: 13 }, { width: 390, height: 844 });
  return act(async () =>
    fireEvent(screen.getByTestId('map'), 'viewportChange', { ...viewport, isGesture: true }),
  );
}

async function panToEasternStation(api) {
  api.setResponse('GET /fuel', { items: [EASTERN_STATION, DONAU, ...CLUSTERED_STATIONS] });
  await panEast();
  await screen.findByLabelText(/^Zapfwerk,/);
}

const pressBackButton = device => act(async () => device.backPresses.emit());

afterEach(() => jest.useRealTimers());

it('switches the layer', async () => {
  await renderApp({ path: 'map' });

  await pressControl('Garages', 'radio');

  expect(screen.getByRole('radio', { name: 'Garages' })).toBeChecked();
});

it('takes a new fix for the locate button', async () => {
  const { platform } = await renderLoadedMap();
  const getCurrentPosition = jest.spyOn(platform.location, 'getCurrentPosition');

  await pressControl('Go to my position');

  await waitFor(() => expect(getCurrentPosition).toHaveBeenCalledWith({ maximumAgeMs: 0 }));
});

describe('panning', () => {
  it('renders only the marker that comes into view', async () => {
    const renderedLabels = new Set();
    const { api } = await renderLoadedMap(({ map }) => {
      const { MapMarker } = map;
      map.MapMarker = markerProps => (
        <Profiler id={markerProps.accessibilityLabel ?? 'user'} onRender={label => renderedLabels.add(label)}>
          <MapMarker {...markerProps} />
        </Profiler>
      );
    });
    renderedLabels.clear();

    await panToEasternStation(api);

    expect([...renderedLabels]).toEqual(['Zapfwerk, 1.479 €/l, Official']);
  });

  it('does not render an unchanged row', async () => {
    const { api } = await renderLoadedMap();
    // React keeps the props object of an element for as long as its parent does not render.
    const titleProps = screen.getByText('Donau Tank').props;

    await panToEasternStation(api);

    expect(screen.getByText('Donau Tank').props).toBe(titleProps);
  });

  it('aborts the unanswered request for the previous area', async () => {
    const requests = [];
    const listStationRequests = () => requests.filter(({ url }) => url === '/fuel');
    await renderMap(platform => {
      platform.httpAdapter = request => new Promise(() => requests.push(request));
    });
    const listRunningBboxes = () =>
      listStationRequests()
        .filter(({ signal }) => !signal.aborted)
        .map(({ params }) => params.bbox);
    await waitFor(() => expect(listRunningBboxes()).toEqual(['16.34766,48.12012,16.43555,48.25195']));

    await panEast();

    await waitFor(() => expect(listRunningBboxes()).toEqual(['16.34766,48.12012,16.47949,48.25195']));
  });
});

describe('without a map', () => {
  it('says that the list works when there is no Maps key', async () => {
    await renderApp({ path: 'map', device: { hasMap: false } });

    expect(await screen.findByText('The map is not available. The list still works.')).toBeOnTheScreen();
  });

  it('offers the list when the tiles never load', async () => {
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    await renderMap(({ map }) => {
      const { MapView } = map;
      map.MapView = mapProps => <MapView {...mapProps} onLoad={undefined} />;
    });
    await act(async () => jest.advanceTimersByTime(MAP_LOAD_TIMEOUT_MS));

    await pressControl('Show list');

    expect(screen.getByRole('button', { name: 'Collapse the list' })).toBeOnTheScreen();
  });
});

describe('back button', () => {
  it('closes the sheet of the selected pin', async () => {
    const { device } = await renderLoadedMap();
    await pressControl(DONAU_MARKER_LABEL);
    await screen.findByRole('button', { name: 'Navigate' });

    await pressBackButton(device);

    expect(screen.queryByRole('button', { name: 'Navigate' })).toBeNull();
  });

  it('collapses the expanded list', async () => {
    const { device } = await renderLoadedMap();
    await pressControl('Expand the list');

    await pressBackButton(device);

    expect(screen.getByRole('button', { name: 'Expand the list' })).toBeOnTheScreen();
  });
});
