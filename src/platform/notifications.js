import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { createUrlChannel } from './urlChannel';

// The trigger is rejected unless it is still in the future when Notifee validates it.
const MIN_TRIGGER_DELAY_MS = 2000;

async function prepareNotification({ id, channel, title, body, url }) {
  // Android shows nothing on a channel that does not exist. Creating it again only updates its name.
  await notifee.createChannel({ id: channel.id, name: channel.name, importance: AndroidImportance.HIGH });
  return {
    id,
    title,
    body,
    data: url ? { url } : {},
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      // Without a press action a tap does nothing.
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: body },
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
    async schedule({ timestampMs, ...notification }) {
      await notifee.createTriggerNotification(await prepareNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(timestampMs, Date.now() + MIN_TRIGGER_DELAY_MS),
        // The default, WorkManager, waits for Doze to end. This alarm type needs no exact-alarm permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },
    cancel: id => notifee.cancelNotification(id),
    async getInitialUrl() {
      const initialEvent = await notifee.getInitialNotification();
      return urlChannel.takePendingUrl() ?? initialEvent?.notification.data?.url ?? null;
    },
    onPress: urlChannel.subscribe,
  };
}
