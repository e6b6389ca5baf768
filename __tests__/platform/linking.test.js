import { Linking, Platform } from 'react-native';
import { createLinking } from '../../src/platform/linking';

afterEach(() => {
  jest.restoreAllMocks();
});

it.each([
  ['ios', undefined, 'https://maps.apple.com/?daddr=48.2,16.4&dirflg=d'],
  ['ios', 'walk', 'https://maps.apple.com/?daddr=48.2,16.4&dirflg=w'],
  ['android', undefined, 'geo:48.2,16.4?q=48.2,16.4'],
  ['android', 'bike', 'https://www.google.com/maps/dir/?api=1&destination=48.2,16.4&travelmode=bicycling'],
])('opens navigation on %s for mode %s', async (operatingSystem, mode, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();

  await createLinking().openNavigation({ lat: 48.2, lng: 16.4, mode });

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

it('resolves to false when no app handles the link', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No Activity found to handle Intent'));

  expect(await createLinking().openUrl('tel:112')).toBe(false);
});
