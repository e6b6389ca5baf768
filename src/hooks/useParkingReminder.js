import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { DEEP_LINK_PREFIX, MINUTE_MS } from '../config/constants';
import { selectIsAppActive } from '../store/slices/deviceSlice';
import { reminderCancelled, reminderScheduled, selectParkingReminder } from '../store/slices/parkingSlice';
import { isReminderFor, planReminder } from '../utils/parkingAnswer';
import { formatDeadline } from '../utils/zoneText';
import useFormatters from './useFormatters';
import useNow from './useNow';
import usePlatform from './usePlatform';

const NOTIFICATION_ID = 'parking-reminder';
// A driver who is late still needs the way back to the car.
const KEPT_AFTER_DEADLINE_MS = 30 * MINUTE_MS;

/**
 * The one parking reminder: the scheduled `reminder`, and the `proposal` that `scheduleReminder` would set for `answer`.
 * There is a proposal beside a reminder only at another position, where it replaces the reminder.
 */
export default function useParkingReminder(answer) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { haptics, notifications, permissions } = usePlatform();
  const dispatch = useDispatch();
  const nowMs = useNow();
  const isAppActive = useSelector(selectIsAppActive);
  const storedReminder = useSelector(selectParkingReminder);
  const [isPermissionMissing, setIsPermissionMissing] = useState(false);
  const reminder =
    storedReminder && nowMs < storedReminder.deadlineMs + KEPT_AFTER_DEADLINE_MS ? storedReminder : null;

  async function scheduleNotification(plannedReminder) {
    const { isExact } = await notifications.schedule({
      id: NOTIFICATION_ID,
      channel: { id: 'parking', name: t('parking.reminder.channel') },
      title: formatDeadline(t, plannedReminder.reason, formatTime(plannedReminder.deadlineMs)),
      body: t('parking.reminder.body'),
      url: `${DEEP_LINK_PREFIX}parking`,
      timestampMs: plannedReminder.remindAtMs,
    });
    dispatch(reminderScheduled({ ...plannedReminder, isExact }));
  }

  // The user allows exact alarms in the system settings, while the app is in the background.
  const rescheduleInexactReminder = useEffectEvent(() => {
    if (reminder && !reminder.isExact && reminder.remindAtMs > Date.now()) {
      scheduleNotification(reminder);
    }
  });
  useEffect(() => {
    if (isAppActive) {
      rescheduleInexactReminder();
    }
  }, [isAppActive]);

  async function scheduleReminder() {
    const isGranted = (await permissions.request('notifications')) === 'granted';
    setIsPermissionMissing(!isGranted);
    const plannedReminder = planReminder(answer, Date.now());
    if (isGranted && plannedReminder) {
      await scheduleNotification(plannedReminder);
      haptics.confirm();
    }
  }

  async function cancelReminder() {
    await notifications.cancel(NOTIFICATION_ID);
    dispatch(reminderCancelled());
  }

  return {
    reminder,
    proposal: answer && !isReminderFor(reminder, answer) ? planReminder(answer, nowMs) : null,
    isPermissionMissing,
    scheduleReminder,
    cancelReminder,
  };
}
