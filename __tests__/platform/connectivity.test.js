import { emitNativeEvent } from './support/nativeModules';
import { waitFor } from '@testing-library/react-native';
import { createConnectivity } from '../../src/platform/connectivity';

async function subscribeWhileOffline() {
  const listener = jest.fn();
  createConnectivity('https://api.wegwart.example').subscribe(listener);
  await waitFor(() => expect(listener).toHaveBeenLastCalledWith(false));
  return listener;
}

function connectToMobileNetwork() {
  emitNativeEvent('netInfo.networkStatusDidChange', { type: 'cellular', isConnected: true });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(global, 'fetch').mockReturnValue(new Promise(() => {}));
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('counts a connection as online until its probe has failed', async () => {
  const listener = await subscribeWhileOffline();

  connectToMobileNetwork();

  expect(listener).toHaveBeenLastCalledWith(true);
});

it('probes our own server', async () => {
  await subscribeWhileOffline();

  connectToMobileNetwork();

  expect(global.fetch).toHaveBeenCalledWith(
    'https://api.wegwart.example/reachability',
    expect.objectContaining({ method: 'HEAD' }),
  );
});
