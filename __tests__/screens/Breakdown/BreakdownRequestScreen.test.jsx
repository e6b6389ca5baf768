import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { HOUR_MS } from '../../../src/config/constants';
import { OCTAVIA } from '../../support/accounts';
import { listSentBodies, openForm, submitRequest, submitWithNetwork } from '../../support/breakdownForm';
import { changeDevice, enterText, pressControl, renderApp, restartApp } from '../../support/renderApp';

describe('gates', () => {
  it('Acceptance check 5: Expired member', async () => {
    await renderApp({ role: 'expiredMember', path: 'breakdown' });

    expect(await screen.findByRole('button', { name: 'Call to renew' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Request help' })).toBeNull();
  });

  it('shows a guest sign-in and the emergency numbers', async () => {
    await renderApp({ path: 'breakdown' });

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Call Emergency, 112' })).toBeOnTheScreen();
  });
});

describe('form', () => {
  it('sends the fix, the only vehicle and the known number', async () => {
    const { api } = await openForm();

    await submitRequest();

    await screen.findByText('Arrival time pending');
    expect(listSentBodies(api)).toEqual([
      {
        vehicleId: 'vehicle-1',
        category: 'battery',
        lat: 48.19872,
        lng: 16.40011,
        accuracyMeters: 12,
        locationDescription: '',
        phone: '+43 660 0000000',
        note: '',
      },
    ]);
  });

  it.each([
    [{ accuracyMeters: 101 }, /position is inaccurate/],
    [{ positionAgeMs: HOUR_MS }, /position is not recent/],
  ])('sends a fix with %j only after a confirmation', async (device, expectedNotice) => {
    const { api } = await openForm({ device });
    await submitRequest();
    expect(await screen.findByRole('alert', { name: expectedNotice })).toBeOnTheScreen();

    await pressControl('Position is correct');
    await pressControl('Request help');

    await screen.findByText('Arrival time pending');
    expect(listSentBodies(api)).toHaveLength(1);
  });

  it('replaces an inaccurate first fix with a better one', async () => {
    const { device } = await openForm({ device: { accuracyMeters: 350 } });
    await screen.findByText(/position is inaccurate/);

    await changeDevice(device, { accuracyMeters: 12 });

    expect(await screen.findByText(/12\sm/)).toBeOnTheScreen();
  });

  it('asks before it discards a chosen category', async () => {
    await openForm();
    await pressControl('Tyre', 'radio');

    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  it('closes without a question when the user has entered nothing', async () => {
    await openForm();
    await screen.findByText(/12\sm/);

    await pressControl('Back');

    expect(screen.queryByRole('button', { name: 'Request help' })).toBeNull();
  });

  it('speaks a missing category to the screen reader', async () => {
    await openForm();

    await pressControl('Request help');

    const { children: errorText } = (await screen.findByRole('alert')).props;
    await waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(errorText));
  });

  it('sends the road alone when there is no GPS and no map', async () => {
    const { api } = await openForm({ device: { position: null, hasMap: false } });
    await enterText('Road, direction, kilometre', 'A2 towards Graz, km 41');

    await submitRequest();

    await screen.findByText('Arrival time pending');
    expect(listSentBodies(api)[0].locationDescription).toBe('A2 towards Graz, km 41');
    expect(listSentBodies(api)[0]).not.toHaveProperty('lat');
  });

  it('offers Help abroad for a pin outside Austria', async () => {
    await openForm({ device: { position: { lat: 46.0711, lng: 13.2346 } } });

    expect(await screen.findByRole('button', { name: 'Help abroad' })).toBeOnTheScreen();
  });

  it('keeps the entries while a vehicle is added, and chooses that vehicle', async () => {
    const { api } = await openForm();
    const fabia = { ...OCTAVIA, id: 'vehicle-2', model: 'Fabia' };
    await pressControl('Tyre', 'radio');
    await pressControl('Škoda Octavia');
    await pressControl('Add a vehicle');
    await enterText('Number plate', fabia.plate);
    await enterText('Make', fabia.make);
    await enterText('Model', fabia.model);
    await pressControl('Diesel', 'radio');
    api.setResponse('POST /me/vehicles', fabia, 201);
    api.setResponse('GET /me/vehicles', { items: [OCTAVIA, fabia] });
    await pressControl('Save');

    await pressControl('Request help');

    await screen.findByText('Arrival time pending');
    expect(listSentBodies(api)).toMatchObject([{ category: 'tyre', vehicleId: 'vehicle-2' }]);
  });

  it('asks which of two vehicles has broken down', async () => {
    const vehicles = { items: [OCTAVIA, { ...OCTAVIA, id: 'vehicle-2', model: 'Fabia' }] };
    await openForm({ responses: { 'GET /me/vehicles': vehicles } });

    await submitRequest();

    expect(await screen.findByText('Please choose or add a vehicle.')).toBeOnTheScreen();
  });
});

describe('unsent request', () => {
  it('Acceptance check 7: Offline breakdown', async () => {
    const { storage } = await submitWithNetwork('offline');

    expect(screen.getByRole('button', { name: 'Call Emergency, 112' })).toBeOnTheScreen();
    expect(screen.getByText('48.19872 N, 16.40011 E')).toBeOnTheScreen();
    expect(await storage.getItem('wegwart:breakdown')).toContain('battery');
  });

  it('is sent by a tap only, even after a restart with a signal', async () => {
    const environment = await submitWithNetwork('offline');
    const restart = { sliceName: 'breakdown', storedText: 'battery', path: 'help' };
    await restartApp(environment, { ...restart, device: { network: 'online' } });

    await pressControl(/Breakdown request not sent/);
    await screen.findByRole('radio', { name: 'Battery', checked: true });
    expect(listSentBodies(environment.api)).toEqual([]);
    await pressControl('Request help');

    expect(await screen.findByText('Arrival time pending')).toBeOnTheScreen();
  });

  it('does not say that help is coming after a timeout', async () => {
    await submitWithNetwork('timeout');

    expect(screen.getByText('Not confirmed')).toBeOnTheScreen();
    expect(screen.queryByText(/Arrival|on the way|Sent/)).toBeNull();
  });

  it('sends a pin that was corrected after a lost response with the same idempotency key', async () => {
    const { api, device } = await submitWithNetwork('lostResponse');
    await pressControl('Edit draft');
    await pressControl(/Change/);
    const center = { lat: 48.2, lng: 16.41 };
    await act(async () => fireEvent(screen.getByTestId('map'), 'viewportChange', { center, zoom: 16 }));
    await pressControl('Use this position');
    await changeDevice(device, { network: 'online' });

    await pressControl('Request help');

    await screen.findByText('Arrival time pending');
    const [firstRequest, secondRequest] = api.getRequests('POST /breakdown');
    expect(secondRequest.headers['idempotency-key']).toBe(firstRequest.headers['idempotency-key']);
    expect(secondRequest.body).toMatchObject(center);
  });

  it('offers to send a later edit once the request turns out to have arrived', async () => {
    const { device } = await submitWithNetwork('lostResponse');
    await changeDevice(device, { network: 'offline' });
    await pressControl('Edit draft');
    await pressControl('Tyre', 'radio');

    await changeDevice(device, { network: 'online' });

    expect(await screen.findByRole('button', { name: 'Send change' })).toBeOnTheScreen();
  });
});
