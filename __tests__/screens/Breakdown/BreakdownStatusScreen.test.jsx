import { act, screen, waitFor } from '@testing-library/react-native';
import { emitCaseChange } from '../../../dev/fakes/fakePushService';
import { openForm, submitRequest, submitWithNetwork } from '../../support/breakdownForm';
import { changeDevice, enterText, pressControl, restartApp, startApp } from '../../support/renderApp';
import { createTestEnvironment } from '../../support/testEnvironment';

const NOW_MS = Date.parse('2027-01-12T08:41:00Z');
const DISPATCH = {
  state: 'dispatched',
  etaAt: '2027-01-12T08:59:00Z',
  patrolPosition: { lat: 48.21, lng: 16.39 },
};

const originalSetTimeout = global.setTimeout;

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(NOW_MS));
afterEach(() => {
  jest.restoreAllMocks();
  global.setTimeout = originalSetTimeout;
});

/** Lets a test fire one timer. Fake timers, which a spy counts as, would also expire the real HTTP requests. */
function recordTimerCallbacks(expectedDelayMs) {
  const callbacks = [];
  global.setTimeout = (callback, delayMs, ...callbackArguments) => {
    if (delayMs === expectedDelayMs) {
      callbacks.push(callback);
    }
    return originalSetTimeout(callback, delayMs, ...callbackArguments);
  };
  return callbacks;
}

/** Resolves once the app has registered for push and has read the case. */
async function waitForLiveUpdates({ api, device }) {
  await waitFor(() => expect(device.state.isPushRegistered).toBe(true));
  await waitFor(() => expect(api.getRequests('GET /breakdown/case-1')).not.toEqual([]));
}

async function openApp({ path = 'breakdown/case-1', ...caseFields } = {}) {
  const environment = await createTestEnvironment({ role: 'member' });
  environment.api.cases.addCase({ lat: 48.19872, lng: 16.40011, ...caseFields });
  await startApp(environment, path);
  await waitForLiveUpdates(environment);
  return environment;
}

async function openNewCase() {
  const environment = await openForm();
  await submitRequest();
  await screen.findByText('Arrival time pending');
  await waitForLiveUpdates(environment);
  return environment;
}

function pushUpdate({ api, device }, changes) {
  return act(async () => emitCaseChange(device, 'breakdown', api.cases.updateCase('case-1', changes)));
}

describe('live status', () => {
  it('Acceptance check 6: Breakdown status, by push', async () => {
    const environment = await openNewCase();

    await pushUpdate(environment, DISPATCH);

    expect(screen.getByText('Arrival about 09:59')).toBeOnTheScreen();
    expect(screen.getByLabelText('Patrol')).toBeOnTheScreen();
  });

  it('Acceptance check 6: Breakdown status, by polling alone', async () => {
    const timerCallbacks = recordTimerCallbacks(30_000);
    const { api } = await openNewCase();
    await waitFor(() => expect(timerCallbacks).not.toEqual([]));
    api.cases.updateCase('case-1', DISPATCH);

    const pollCase = timerCallbacks.at(-1);
    await act(async () => pollCase());

    expect(await screen.findByText('Arrival about 09:59')).toBeOnTheScreen();
  });

  it('finds a request whose response was lost by polling', async () => {
    const timerCallbacks = recordTimerCallbacks(30_000);
    const { device } = await submitWithNetwork('lostResponse');
    await waitFor(() => expect(timerCallbacks).not.toEqual([]));

    await changeDevice(device, { network: 'online' });

    await waitFor(() => {
      timerCallbacks.splice(0).forEach(pollCases => pollCases());
      expect(screen.getByText('Arrival time pending')).toBeOnTheScreen();
    });
  });

  it('refreshes on return to the foreground', async () => {
    const { api, device } = await openApp();
    await changeDevice(device, { isAppActive: false });
    api.cases.updateCase('case-1', DISPATCH);

    await changeDevice(device, { isAppActive: true });

    expect(await screen.findByText('Arrival about 09:59')).toBeOnTheScreen();
  });

  it('ignores a backward state', async () => {
    const environment = await openApp(DISPATCH);

    await pushUpdate(environment, { state: 'accepted' });

    expect(screen.getByText('Your patrol is on the way')).toBeOnTheScreen();
  });

  it('makes Call the main action when nobody has accepted after 3 minutes', async () => {
    await openApp({ createdAt: '2027-01-12T08:38:00Z' });

    expect(await screen.findByText(/Nobody has accepted/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Call the breakdown line' })).toBeOnTheScreen();
  });

  it('comes back after a restart without a signal', async () => {
    const environment = await openApp(DISPATCH);
    const restart = { sliceName: 'cases', storedText: 'dispatched', path: 'help' };
    await restartApp(environment, { ...restart, device: { network: 'offline' } });

    await pressControl(/Your patrol is on the way/);

    expect(await screen.findByText('Offline, data from 09:41')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it('cancels after a confirmation and closes the push connection', async () => {
    const { device } = await openApp();

    await pressControl('Cancel request');
    await pressControl('Yes, cancel');

    expect(await screen.findByText('Request cancelled')).toBeOnTheScreen();
    await waitFor(() => expect(device.state.isPushRegistered).toBe(false));
  });

  it('offers no cancellation after the arrival', async () => {
    await openApp({ state: 'arrived' });

    await screen.findByText('Your patrol has arrived');
    expect(screen.queryByRole('button', { name: 'Cancel request' })).toBeNull();
  });

  it('sends a corrected callback number', async () => {
    const { api } = await openApp();
    await pressControl('Change details');
    await pressControl(/Callback number/);
    await enterText('Callback number', '0664 7654321');

    await pressControl('Send change');

    await screen.findByText('The control centre has received your change.');
    expect(api.getRequests('PATCH /breakdown/case-1')[0].body.phone).toBe('0664 7654321');
  });

  it('lists a past case with its outcome', async () => {
    const environment = await openApp({ path: 'cases' });

    await pushUpdate(environment, { state: 'closed' });

    expect(screen.getByRole('button', { name: 'Battery · Škoda Octavia' })).toHaveTextContent(/Completed/);
  });
});

describe('notifications', () => {
  it('reports a change elsewhere in the app and opens the case on a tap', async () => {
    const environment = await openApp({ path: 'help' });
    const { device } = environment;

    await pushUpdate(environment, DISPATCH);
    expect(device.state.shownNotifications).toMatchObject([
      { title: 'Your patrol is on the way', body: 'Arrival about 09:59' },
    ]);
    await act(async () => device.notificationPresses.emit(device.state.shownNotifications[0].url));

    expect(await screen.findByRole('button', { name: 'Cancel request' })).toBeOnTheScreen();
  });

  it('posts none while the case is on screen', async () => {
    const environment = await openApp();

    await pushUpdate(environment, DISPATCH);

    expect(environment.device.state.shownNotifications).toEqual([]);
  });
});
