import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createUrlChannel } from './urlChannel';

// The trigger is rejected unless it is still in the future when Notifee validates it.
const MIN_TRIGGER_DELAY_MS = 2000;

/** On Android, Notifee reads a title and a body as HTML. */
function escapeText(text) {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

async function prepareNotification({ id, channel, title, body, url }) {
  // Android shows nothing on a channel that does not exist. Creating it again only updates its name.
  await notifee.createChannel({ id: channel.id, name: channel.name, importance: AndroidImportance.HIGH });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: url ? { url } : {},
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      // Without a press action a tap does nothing.
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
    },
    ios: { sound: 'default' },
  };
}

export function createNotifications() {
  const urlChannel = createUrlChannel();

  async function handleEvent({ type, detail }) {
    const url = detail.notification?.data?.url;
    if (type === EventType.PRESS && url) {
      urlChannel.publish(url);
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async show(notification) {
      await notifee.displayNotification(await prepareNotification(notification));
    },
    /** Resolves to `{ isExact }`. Without the user's consent to exact alarms, Android may deliver up to an hour late. */
    async schedule({ timestampMs, ...notification }) {
      const settings = await notifee.getNotificationSettings();
      const isExact = settings.android.alarm !== AndroidNotificationSetting.DISABLED;
      await notifee.createTriggerNotification(await prepareNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(timestampMs, Date.now() + MIN_TRIGGER_DELAY_MS),
        // The default, WorkManager, waits for Doze to end.
        alarmManager: {
          type: isExact ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
        },
      });
      return { isExact };
    },
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    cancel: id => notifee.cancelNotification(id),
    async getInitialUrl() {
      const initialEvent = await notifee.getInitialNotification();
      return urlChannel.takePendingUrl() ?? initialEvent?.notification.data?.url ?? null;
    },
    onPress: urlChannel.subscribe,
  };
}
