import { emitNativeEvent, nativeModules } from './support/nativeModules';
import { AlarmType, AndroidNotificationSetting } from '@notifee/react-native';
import { createNotifications } from '../../src/platform/notifications';

const NOTIFICATION = {
  id: 'partner-b1',
  channel: { id: 'partnerAlerts', name: 'Partner alerts' },
  title: 'Reifen Huber is nearby',
  body: '10 % auf Service',
  url: 'wegwart://partners/b1',
};
const PRESS_EVENT = { type: 1, detail: { notification: { data: { url: 'wegwart://partners/b1' } } } };
const { createChannel, createTriggerNotification, displayNotification, getNotificationSettings } =
  nativeModules.NotifeeApiModule;

beforeEach(() => {
  jest.clearAllMocks();
  getNotificationSettings.mockResolvedValue({ android: { alarm: AndroidNotificationSetting.ENABLED } });
});

it('creates the channel and shows a notification that opens the app', async () => {
  await createNotifications().show(NOTIFICATION);

  expect(createChannel.mock.calls[0][0]).toMatchObject({ id: 'partnerAlerts', name: 'Partner alerts' });
  expect(displayNotification.mock.calls[0][0]).toMatchObject({
    data: { url: 'wegwart://partners/b1' },
    android: { channelId: 'partnerAlerts', smallIcon: 'ic_notification', pressAction: { id: 'default' } },
  });
});

it('shows angle brackets as text', async () => {
  await createNotifications().show({ ...NOTIFICATION, body: 'Kinder <b> & Co' });

  expect(displayNotification.mock.calls[0][0].body).toBe('Kinder &lt;b> &amp; Co');
});

it.each([
  ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE', true],
  ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE', false],
])('with exact alarms %s, schedules with the alarm type %s', async (setting, alarmType, isExact) => {
  const timestampMs = Date.parse('2099-01-12T10:00:00Z');
  getNotificationSettings.mockResolvedValue({ android: { alarm: AndroidNotificationSetting[setting] } });

  const result = await createNotifications().schedule({ ...NOTIFICATION, timestampMs });

  expect(result).toEqual({ isExact });
  expect(createTriggerNotification.mock.calls[0][1]).toMatchObject({
    timestamp: timestampMs,
    alarmManager: { type: AlarmType[alarmType] },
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
