import { emitNativeEvent, nativeModules } from './support/nativeModules';
import { createNotifications } from '../../src/platform/notifications';

const NOTIFICATION = {
  id: 'partner-b1',
  channel: { id: 'partnerAlerts', name: 'Partner alerts' },
  title: 'Reifen Huber is nearby',
  body: '10 % auf Service',
  url: 'wegwart://partners/b1',
};
const PRESS_EVENT = { type: 1, detail: { notification: { data: { url: 'wegwart://partners/b1' } } } };
const INEXACT_ALLOW_WHILE_IDLE = 1;
const { createChannel, createTriggerNotification, displayNotification } = nativeModules.NotifeeApiModule;

beforeEach(() => {
  jest.clearAllMocks();
});

it('creates the channel and shows a notification that opens the app', async () => {
  await createNotifications().show(NOTIFICATION);

  expect(createChannel.mock.calls[0][0]).toMatchObject({ id: 'partnerAlerts', name: 'Partner alerts' });
  expect(displayNotification.mock.calls[0][0]).toMatchObject({
    data: { url: 'wegwart://partners/b1' },
    android: { channelId: 'partnerAlerts', smallIcon: 'ic_notification', pressAction: { id: 'default' } },
  });
});

it('schedules with an alarm that fires in Doze', async () => {
  const timestampMs = Date.parse('2099-01-12T10:00:00Z');

  await createNotifications().schedule({ ...NOTIFICATION, timestampMs });

  expect(createTriggerNotification.mock.calls[0][1]).toMatchObject({
    timestamp: timestampMs,
    alarmManager: { type: INEXACT_ALLOW_WHILE_IDLE },
  });
});

it('still schedules a reminder whose time has just passed', async () => {
  await createNotifications().schedule({ ...NOTIFICATION, timestampMs: Date.now() - 1 });

  expect(createTriggerNotification).toHaveBeenCalledTimes(1);
});

it('passes the link of a pressed notification to the listener', () => {
  const listener = jest.fn();
  createNotifications().onPress(listener);

  emitNativeEvent('app.notifee.notification-event', PRESS_EVENT);

  expect(listener).toHaveBeenCalledWith('wegwart://partners/b1');
});

it('keeps a press from before the navigator mounted as the initial link, once', async () => {
  const notifications = createNotifications();

  emitNativeEvent('app.notifee.notification-event', PRESS_EVENT);

  expect([await notifications.getInitialUrl(), await notifications.getInitialUrl()]).toEqual([
    'wegwart://partners/b1',
    null,
  ]);
});
