import { screen, waitFor } from '@testing-library/react-native';
import { createFeeAnswer } from '../../support/parkingFixtures';
import { changeDevice, pressControl, renderApp, restartApp } from '../../support/renderApp';

function renderCheck(answer, device) {
  return renderApp({ path: 'parking', responses: { 'GET /parking': answer }, device });
}

function restartOffline(environment) {
  return restartApp(environment, {
    sliceName: 'responseCache',
    storedText: 'parking-answer',
    path: 'parking',
    device: { network: 'offline' },
  });
}

describe('Can I park here?', () => {
  it('gives the answer and says that the sign decides', async () => {
    await renderCheck(createFeeAnswer());

    expect(await screen.findByText('Yes, for a fee')).toBeOnTheScreen();
    expect(screen.getByText('The sign on the street always decides.')).toBeOnTheScreen();
  });

  it('does not report free without zone data', async () => {
    const answer = createFeeAnswer();
    const nullFields = Object.fromEntries(Object.keys(answer).map(name => [name, null]));

    await renderCheck({ ...nullFields, dateTime: answer.dateTime, residentsBays: [] });

    expect(await screen.findByText('No zone data here')).toBeOnTheScreen();
  });

  it('sets a reminder 15 minutes before the time runs out with one tap', async () => {
    const answer = createFeeAnswer();
    const { device } = await renderCheck(answer);

    await pressControl(/^Remind me/);

    expect(device.state.scheduledNotifications).toMatchObject([
      { timestampMs: Date.parse(answer.leaveBy) - 900_000 },
    ]);
  });

  it('cancels the reminder', async () => {
    const { device } = await renderCheck(createFeeAnswer());
    await pressControl(/^Remind me/);

    await pressControl('Cancel reminder');

    expect(device.state.scheduledNotifications).toEqual([]);
  });

  it('warns of an inexact reminder until exact alarms are allowed', async () => {
    const { device } = await renderCheck(createFeeAnswer(), { hasExactAlarms: false });
    await pressControl(/^Remind me/);
    await screen.findByText(/may come too late/);

    await changeDevice(device, { isAppActive: false, hasExactAlarms: true });
    await changeDevice(device, { isAppActive: true });

    await waitFor(() => expect(screen.queryByText(/may come too late/)).toBeNull());
  });

  it('replaces the reminder after the car has moved', async () => {
    const { device } = await renderCheck(createFeeAnswer());
    await pressControl(/^Remind me/);
    await changeDevice(device, { isAppActive: false, position: { lat: 48.21, lng: 16.41 } });
    await changeDevice(device, { isAppActive: true });

    await pressControl(/^Replace reminder/);
    await pressControl('Walk to my car');

    expect(device.state.openedUrls).toEqual([expect.stringContaining('48.21,16.41')]);
  });

  it('explains that the reminder needs notifications', async () => {
    await renderCheck(createFeeAnswer(), { permissions: { notifications: 'blocked' } });

    await pressControl(/^Remind me/);

    expect(await screen.findByText('The reminder needs notifications to be allowed.')).toBeOnTheScreen();
  });

  it('shows the stored answer offline', async () => {
    const environment = await renderCheck(createFeeAnswer());

    await restartOffline(environment);

    expect(await screen.findByText('Yes, for a fee')).toBeOnTheScreen();
  });

  it('drops a stored answer whose rule has changed', async () => {
    const environment = await renderCheck(createFeeAnswer({ ageMinutes: 30, validMinutes: 20 }));

    await restartOffline(environment);

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });

  it('asks for the location permission', async () => {
    await renderCheck(createFeeAnswer(), { permissions: { location: 'denied' } });

    await pressControl('Allow location');

    expect(await screen.findByText('Yes, for a fee')).toBeOnTheScreen();
  });
});
