import { screen } from '@testing-library/react-native';
import { enterText, pressControl, renderApp } from '../../support/renderApp';

const UDINE = { lat: 46.0711, lng: 13.2346 };

const renderOfflineHub = device => renderApp({ path: 'help', device: { network: 'offline', ...device } });
const getCallLabels = () =>
  screen.getAllByRole('button', { name: /^Call / }).map(button => button.props.accessibilityLabel);

it('shows the emergency numbers of the current country, 112 first', async () => {
  await renderOfflineHub({ position: UDINE });

  await screen.findByText('Emergency numbers · Italy');

  expect(getCallLabels()).toEqual([
    'Call Emergency, 112',
    'Call Ambulance, 118',
    'Call Police, 113',
    'Call Fire, 115',
  ]);
});

it('calls the club with the number of the build', async () => {
  const { device } = await renderOfflineHub();
  await pressControl(/Phone numbers/);

  await pressControl(/^Call Breakdown line/);

  expect(device.state.openedUrls).toEqual(['tel:+4310000120']);
});

it("opens an SMS for the deaf callers' line", async () => {
  const { device } = await renderOfflineHub();
  await pressControl(/Phone numbers/);

  await pressControl(/^Text Emergency line for deaf callers/);

  expect(device.state.openedUrls).toEqual(['sms:0800133133']);
});

it('shows the number where the device cannot call', async () => {
  await renderOfflineHub({ hasExternalApps: false });

  await pressControl('Call Ambulance, 144');

  expect(await screen.findByText('This device cannot make calls. The number is 144.')).toBeOnTheScreen();
});

it('shows a found phrase large, in the language of the country', async () => {
  await renderOfflineHub({ position: UDINE });
  await pressControl(/Dictionary/);
  await enterText('Search for a phrase or word', 'tow truck');

  await pressControl(/I need a tow truck/);

  expect(await screen.findByText('Ho bisogno di un carro attrezzi.')).toHaveStyle({ fontSize: 38 });
});

it('shares the position', async () => {
  const { device } = await renderOfflineHub();
  await pressControl(/My position/);

  await pressControl('Share');

  expect(device.state.sharedContents[0]).toContain('48.19872 N, 16.40011 E');
});
