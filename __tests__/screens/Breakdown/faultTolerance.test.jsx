import { screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { openForm, submitRequest, submitWithNetwork } from '../../support/breakdownForm';
import { changeDevice, enterText, pressControl, restartApp, startApp } from '../../support/renderApp';
import { createTestEnvironment } from '../../support/testEnvironment';

const findEmergencyCall = () => screen.findByRole('button', { name: 'Call Emergency, 112' });

async function openFormWithMap(createMapView) {
  const environment = await createTestEnvironment({ role: 'member' });
  const { map } = environment.platform;
  map.MapView = createMapView(map.MapView);
  await startApp(environment, 'breakdown');
  return environment;
}

describe('a failed request', () => {
  it('shows the emergency numbers after a 503', async () => {
    const { api } = await openForm();
    api.setResponse('POST /breakdown', { code: 'storage_unavailable', message: 'The disk is full' }, 503);

    await submitRequest();

    expect(await findEmergencyCall()).toBeOnTheScreen();
  });

  it.each(['lostResponse', 'timeout', 'captivePortal', 'foreignJson'])(
    'stays an unconfirmed draft with the network state %s',
    async network => {
      const { storage } = await submitWithNetwork(network);

      expect(screen.getByText('Not confirmed')).toBeOnTheScreen();
      expect(await storage.getItem('wegwart:breakdown')).toContain('battery');
    },
  );

  it('offers the breakdown line while a slow response is awaited', async () => {
    const environment = await createTestEnvironment({ role: 'member' });
    const { httpAdapter } = environment.platform;
    environment.platform.httpAdapter = config =>
      config.method === 'post' ? new Promise(() => {}) : httpAdapter(config);
    await startApp(environment, 'breakdown');
    await screen.findByText('Škoda Octavia');

    await submitRequest();

    expect(await screen.findByRole('button', { name: 'Call the breakdown line' })).toBeOnTheScreen();
  });
});

describe('stored data', () => {
  it('draws the form from the cache although every response is garbled', async () => {
    const environment = await openForm();
    const restart = { sliceName: 'responseCache', storedText: 'Octavia', path: 'breakdown' };

    await restartApp(environment, { ...restart, device: { network: 'foreignJson' } });

    expect(await screen.findByText('Škoda Octavia')).toBeOnTheScreen();
  });

  it('keeps the draft when other stored values are corrupt', async () => {
    const environment = await submitWithNetwork('offline');
    screen.unmount();
    await environment.storage.setItem('wegwart:settings', '{"language":"\\"sys');
    await environment.storage.setItem('wegwart:cases', '{"breakdown":"[{}]","abroad":"null"}');

    await startApp(environment, 'help');

    expect(await screen.findByText('Breakdown request not sent')).toBeOnTheScreen();
  });

  it('starts when the storage cannot be read', async () => {
    const environment = await createTestEnvironment();
    environment.storage.getItem = () => Promise.reject(new Error('The database is damaged'));

    await startApp(environment, 'help');

    expect(await findEmergencyCall()).toBeOnTheScreen();
  });
});

describe('a screen that throws', () => {
  const createFailingMapView = () => () => {
    throw new Error('The map failed to render');
  };
  let consoleSpy;

  // React reports each error that a boundary catches.
  beforeEach(() => {
    consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => consoleSpy.mockRestore());

  it('offers the emergency numbers', async () => {
    const { device } = await openFormWithMap(createFailingMapView);
    await screen.findByText('Something went wrong');

    await pressControl('Call Emergency, 112');

    expect(device.state.openedUrls).toEqual(['tel:112']);
  });

  it('leads back to the other screens', async () => {
    await openFormWithMap(createFailingMapView);
    await screen.findByText('Something went wrong');

    await pressControl('Back');

    expect(await screen.findByRole('tab', { name: 'Help' })).toBeOnTheScreen();
  });
});

it('re-renders neither the map nor another row while a note is typed into a draft', async () => {
  const onMapRender = jest.fn();
  const { device, storage } = await openFormWithMap(MapView => mapProps => (
    <Profiler id="map" onRender={onMapRender}>
      <MapView {...mapProps} />
    </Profiler>
  ));
  await screen.findByText('Škoda Octavia');
  await changeDevice(device, { network: 'offline' });
  await submitRequest();
  await pressControl('Edit draft');
  await pressControl('Add a note');
  await enterText('Note', 'T');
  // An element keeps its props object until it renders again.
  const getRowProps = () =>
    ['Battery', 'Škoda Octavia', 'Callback number'].map(text => screen.getByText(text).props);
  const propsBefore = getRowProps();
  onMapRender.mockClear();

  await enterText('Note', 'Trailer');

  expect(onMapRender).not.toHaveBeenCalled();
  expect(getRowProps().filter(props => !propsBefore.includes(props))).toEqual([]);
  await waitFor(async () => expect(await storage.getItem('wegwart:breakdown')).toContain('Trailer'));
});
