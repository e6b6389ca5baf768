import { act, screen } from '@testing-library/react-native';
import { OVERVIEW, STATION } from '../screens/Overview/overviewFixtures';
import { TYRE_SHOP_DETAIL } from '../screens/Partners/partnerFixtures';
import { createStation } from '../support/fuelStations';
import { pressControl, startApp } from '../support/renderApp';
import { createTestEnvironment } from '../support/testEnvironment';

const TARGETS = [
  ['station/station-1', 'Erdbergstraße 212, 1030 Wien'],
  ['partner/b1', 'Erdbergstraße 90, Wien'],
  ['breakdown/case-1', 'P-4K7Q1'],
];

async function startLinkedApp({ path, ...options } = {}) {
  const responses = {
    'GET /overview': OVERVIEW,
    'GET /fuel/station-1': STATION,
    'GET /fuel/station-2': createStation({ id: 'station-2', name: 'Alpin' }),
    'GET /partners/b1': TYRE_SHOP_DETAIL,
  };
  const environment = await createTestEnvironment({ role: 'member', responses, ...options });
  environment.api.cases.addCase({ state: 'accepted' });
  await startApp(environment, path);
  return environment;
}

describe.each(TARGETS)('wegwart://%s', (path, expectedText) => {
  it('opens from a notification on a cold start', async () => {
    await startLinkedApp({ device: { initialNotificationUrl: `wegwart://${path}` } });

    expect(await screen.findByText(expectedText, { exact: false })).toBeOnTheScreen();
  });

  it('opens from another app while another tab is in front', async () => {
    const { device } = await startLinkedApp({ path: 'help' });

    await act(async () => device.links.emit(`wegwart://${path}`));

    expect(await screen.findByText(expectedText, { exact: false })).toBeOnTheScreen();
  });
});

it('opens a link before the welcome has been completed', async () => {
  await startLinkedApp({ path: 'station/station-1', storedState: { onboarding: { isCompleted: false } } });

  expect(await screen.findByRole('heading', { name: 'Donau Tank' })).toBeOnTheScreen();
});

it('opens the linked station while another one is open', async () => {
  const { device } = await startLinkedApp({ path: 'station/station-1' });
  await screen.findByRole('heading', { name: 'Donau Tank' });

  await act(async () => device.notificationPresses.emit('wegwart://station/station-2'));

  expect(await screen.findByRole('heading', { name: 'Alpin' })).toBeOnTheScreen();
});

it('goes back from a linked screen to Overview', async () => {
  await startLinkedApp({ path: 'partner/b1' });

  await pressControl('Back');

  expect(await screen.findByText('Near you')).toBeOnTheScreen();
});

it.each(['unknown/1', 'station/%E0%A4%A'])('starts on Overview for the invalid path %s', async path => {
  await startLinkedApp({ path });

  expect(await screen.findByText('Near you')).toBeOnTheScreen();
});
