import { nativeModules } from './support/nativeModules';
import { Platform } from 'react-native';
import { permissions } from '../../src/platform/permissions';

const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const BACKGROUND = 'android.permission.ACCESS_BACKGROUND_LOCATION';
const { check, checkMultiple, request, requestMultiple } = nativeModules.RNPermissions;

function setUpDevice({ apiLevel = 35, statuses }) {
  jest.clearAllMocks();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  [check, request].forEach(method => method.mockImplementation(async permission => statuses[permission]));
  [checkMultiple, requestMultiple].forEach(method => method.mockResolvedValue(statuses));
}

it('accepts approximate location in the foreground', async () => {
  setUpDevice({ statuses: { [COARSE]: 'granted', [FINE]: 'denied' } });

  expect(await permissions.request('location')).toBe('granted');
});

it('treats background location as blocked while the location is approximate', async () => {
  setUpDevice({ statuses: { [COARSE]: 'granted', [FINE]: 'denied', [BACKGROUND]: 'granted' } });

  expect(await permissions.check('backgroundLocation')).toBe('blocked');
});

it('asks for background location in a request of its own', async () => {
  setUpDevice({ statuses: { [COARSE]: 'granted', [FINE]: 'granted', [BACKGROUND]: 'granted' } });

  await permissions.request('backgroundLocation');

  expect(requestMultiple).toHaveBeenCalledWith([FINE, COARSE]);
  expect(request).toHaveBeenCalledWith(BACKGROUND);
});

it('needs no background permission on Android 9', async () => {
  setUpDevice({
    apiLevel: 28,
    statuses: { [COARSE]: 'granted', [FINE]: 'granted', [BACKGROUND]: 'unavailable' },
  });

  expect(await permissions.check('backgroundLocation')).toBe('granted');
});
