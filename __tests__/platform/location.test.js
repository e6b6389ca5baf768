import { HOUR_MS } from '../../src/config/constants';
import { emitNativeEvent, nativeModules } from './support/nativeModules';
import { createLocation } from '../../src/platform/location';

const NOW_MS = Date.parse('2027-01-12T09:00:00Z');

function emitFix(latitude, timestamp, accuracy = 12) {
  emitNativeEvent('geolocationDidChange', { coords: { latitude, longitude: 16.4, accuracy }, timestamp });
}

/** `result` resolves to the position or to the error's code. */
async function startRequest({ permissionStatus = 'granted', isPrecise = true, maximumAgeMs = 0 } = {}) {
  const location = createLocation({
    checkPermission: async () => permissionStatus,
    hasPreciseLocation: async () => isPrecise,
  });
  const result = location.getCurrentPosition({ maximumAgeMs }).catch(error => error.code);
  await jest.advanceTimersByTimeAsync(0);
  return { result };
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  jest.clearAllMocks();
});

afterEach(() => {
  jest.useRealTimers();
});

it('skips a cached fix from an hour ago and waits for a new one', async () => {
  const { result } = await startRequest();

  emitFix(47.0, NOW_MS - HOUR_MS);
  emitFix(48.2, NOW_MS);

  expect(await result).toEqual({ lat: 48.2, lng: 16.4, accuracyMeters: 12, timestampMs: NOW_MS });
});

it('accepts a cached fix within maximumAgeMs', async () => {
  const { result } = await startRequest({ maximumAgeMs: 60_000 });

  emitFix(47.0, NOW_MS - 30_000);

  expect(await result).toMatchObject({ lat: 47.0 });
});

it('accepts live fixes on a phone whose clock runs ahead', async () => {
  const { result } = await startRequest();

  emitFix(48.1, NOW_MS - HOUR_MS);
  emitFix(48.2, NOW_MS - HOUR_MS + 1000);

  expect(await result).toMatchObject({ lat: 48.2 });
});

it('serves concurrent requests from one native watch', async () => {
  const first = await startRequest();
  const second = await startRequest();

  emitFix(48.2, NOW_MS);

  expect([await first.result, await second.result]).toMatchObject([{ lat: 48.2 }, { lat: 48.2 }]);
  expect(nativeModules.RNCGeolocation.startObserving).toHaveBeenCalledTimes(1);
});

it('serves a request that starts after one of two overlapping requests has ended', async () => {
  await startRequest();
  await jest.advanceTimersByTimeAsync(5000);
  await startRequest();
  await jest.advanceTimersByTimeAsync(10_000);
  const { result } = await startRequest();
  await jest.advanceTimersByTimeAsync(5000);

  emitFix(48.2, Date.now());

  expect(await result).toMatchObject({ lat: 48.2 });
});

it('prefers the GPS fix that follows a cell tower fix', async () => {
  const { result } = await startRequest();

  emitFix(48.1, NOW_MS, 1400);
  emitFix(48.2, NOW_MS + 2000, 12);

  expect(await result).toMatchObject({ lat: 48.2 });
});

it('returns the cell tower fix when no better one follows within 4 seconds', async () => {
  const { result } = await startRequest();

  emitFix(48.1, NOW_MS, 1400);
  await jest.advanceTimersByTimeAsync(4000);

  expect(await result).toMatchObject({ lat: 48.1, accuracyMeters: 1400 });
});

it('accepts a ten-minute-old fix with the approximate permission', async () => {
  const { result } = await startRequest({ isPrecise: false });

  emitFix(48.1, NOW_MS - 600_000, 3000);

  expect(await result).toMatchObject({ lat: 48.1 });
});

it('times out after 15 seconds and stops the watch', async () => {
  const { result } = await startRequest();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toBe('timeout');
  expect(nativeModules.RNCGeolocation.stopObserving).toHaveBeenCalledTimes(1);
});

it('keeps waiting when the system is still searching', async () => {
  const { result } = await startRequest();

  emitNativeEvent('geolocationError', { code: 2, message: 'Location not available' });
  emitFix(48.2, NOW_MS);

  expect(await result).toMatchObject({ lat: 48.2 });
});

it('reports unavailable when no fix follows such an error', async () => {
  const { result } = await startRequest();

  emitNativeEvent('geolocationError', { code: 2, message: 'Location not available' });
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toBe('unavailable');
});

it('starts no native watch without the permission', async () => {
  const { result } = await startRequest({ permissionStatus: 'blocked' });

  expect(await result).toBe('denied');
  expect(nativeModules.RNCGeolocation.startObserving).not.toHaveBeenCalled();
});
