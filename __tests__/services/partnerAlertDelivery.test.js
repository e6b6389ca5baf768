import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import { createFakePlatform } from '../../dev/fakes/fakePlatform';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { HOUR_MS, MINUTE_MS } from '../../src/config/constants';
import {
  armPartnerAlerts,
  clearPartnerAlerts,
  readFiredTimes,
  startPartnerAlertDelivery,
} from '../../src/services/partnerAlertDelivery';

const START_MS = Date.parse('2027-01-12T09:00:00Z');

const createAlert = (branchId, lastFiredAtMs = null) => ({
  branchId,
  lat: 48.2,
  lng: 16.4,
  lastFiredAtMs,
  notification: { id: branchId },
});
const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);

/** A phone without a network or a screen, on which `alerts` were armed earlier. */
async function createPhone(alerts = [createAlert('b1')]) {
  const device = createFakeDevice({ network: 'offline', permissions: { backgroundLocation: 'granted' } });
  const platform = createFakePlatform({ device, storage: createFakeStorage() });
  await armPartnerAlerts(platform, alerts);

  /** Starts JavaScript for an entry, as the system does for a closed app, and ends the process afterwards. */
  async function launchForEntry(...regionIds) {
    regionIds.forEach(regionId => device.enterGeofence(regionId));
    const stopDelivery = startPartnerAlertDelivery(platform);
    await advanceTime(0);
    stopDelivery();
  }
  const listShownIds = () => device.state.shownNotifications.map(({ id }) => id);
  return { device, platform, launchForEntry, listShownIds };
}

beforeEach(() => {
  jest.useFakeTimers({ now: START_MS });
});

afterEach(() => {
  jest.useRealTimers();
});

it('registers a 300 m region for each alert', async () => {
  const { device } = await createPhone();

  expect(device.state.geofenceRegions).toEqual([{ id: 'b1', lat: 48.2, lng: 16.4, radiusMeters: 300 }]);
});

it('notifies once for an entry after a reboot, without the app being opened', async () => {
  const { device, launchForEntry, listShownIds } = await createPhone();

  await launchForEntry('b1');

  expect(listShownIds()).toEqual(['b1']);
  expect(device.state.geofenceEvents).toEqual([]);
});

it('notifies once when the app restarts three times inside the radius', async () => {
  const { launchForEntry, listShownIds } = await createPhone();

  await launchForEntry('b1');
  await launchForEntry('b1');
  await launchForEntry('b1');

  expect(listShownIds()).toEqual(['b1']);
});

it('notifies once for two entries that arrive at the same moment', async () => {
  const { device, platform, listShownIds } = await createPhone();
  startPartnerAlertDelivery(platform);

  device.enterGeofence('b1');
  device.enterGeofence('b1');
  await advanceTime(0);

  expect(listShownIds()).toEqual(['b1']);
});

it.each([
  ['stays silent a minute before', 24 * HOUR_MS - MINUTE_MS, ['b1']],
  ['notifies again once', 24 * HOUR_MS, ['b1', 'b1']],
])('%s 24 hours have passed', async (title, elapsedMs, expectedIds) => {
  const { launchForEntry, listShownIds } = await createPhone();
  await launchForEntry('b1');

  await advanceTime(elapsedMs);
  await launchForEntry('b1');

  expect(listShownIds()).toEqual(expectedIds);
});

it('counts the 24 hours for each branch separately', async () => {
  const { launchForEntry, listShownIds } = await createPhone([createAlert('b1'), createAlert('b2')]);

  await launchForEntry('b1', 'b2');

  expect(listShownIds()).toEqual(['b1', 'b2']);
});

it("respects the account's last notification on a new installation", async () => {
  const { launchForEntry, listShownIds } = await createPhone([createAlert('b1', START_MS - HOUR_MS)]);

  await launchForEntry('b1');

  expect(listShownIds()).toEqual([]);
});

it('discards an entry that stayed queued for over 15 minutes', async () => {
  const { device, launchForEntry, listShownIds } = await createPhone();
  device.enterGeofence('b1');

  await advanceTime(16 * MINUTE_MS);
  await launchForEntry();

  expect(listShownIds()).toEqual([]);
  expect(device.state.geofenceEvents).toEqual([]);
});

it('discards a queued entry whose alert was switched off meanwhile', async () => {
  const { device, platform, launchForEntry, listShownIds } = await createPhone();
  device.enterGeofence('b1');

  await armPartnerAlerts(platform, []);
  await launchForEntry();

  expect(listShownIds()).toEqual([]);
});

it('delivers an entry in the next run when its notification failed', async () => {
  const { device, platform, listShownIds } = await createPhone([createAlert('b1'), createAlert('b2')]);
  jest
    .spyOn(platform.notifications, 'show')
    .mockRejectedValueOnce(new Error('Notification service unavailable'));
  device.enterGeofence('b1');

  startPartnerAlertDelivery(platform);
  device.enterGeofence('b2');
  await advanceTime(0);

  expect(listShownIds()).toEqual(['b1', 'b2']);
});

it('forgets regions and notification times when it is cleared', async () => {
  const { device, platform, launchForEntry } = await createPhone();
  await launchForEntry('b1');

  await clearPartnerAlerts(platform);

  expect([device.state.geofenceRegions, await readFiredTimes(platform)]).toEqual([[], {}]);
});
