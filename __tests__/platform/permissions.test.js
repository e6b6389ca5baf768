import { nativeModules } from './support/nativeModules';
import { permissions } from '../../src/platform/permissions';

const WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';
const ALWAYS = 'ios.permission.LOCATION_ALWAYS';
const { check, checkLocationAccuracy, request } = nativeModules.RNPermissions;

const listRequestedPermissions = () => request.mock.calls.map(([permission]) => permission);

beforeEach(() => {
  jest.clearAllMocks();
  checkLocationAccuracy.mockResolvedValue('full');
});

it('asks for when-in-use before always', async () => {
  request.mockResolvedValue('granted');

  await permissions.request('backgroundLocation');

  expect(listRequestedPermissions()).toEqual([WHEN_IN_USE, ALWAYS]);
});

it('does not ask for always after when-in-use was refused', async () => {
  request.mockResolvedValue('blocked');

  expect(await permissions.request('backgroundLocation')).toBe('blocked');
  expect(listRequestedPermissions()).toEqual([WHEN_IN_USE]);
});

it('treats background location as blocked while the location is approximate', async () => {
  check.mockResolvedValue('granted');
  checkLocationAccuracy.mockResolvedValue('reduced');

  expect(await permissions.check('backgroundLocation')).toBe('blocked');
});

it('reports a feature that the device lacks as blocked', async () => {
  check.mockResolvedValue('unavailable');

  expect(await permissions.check('location')).toBe('blocked');
});
