import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { DEEP_LINK_PREFIX, MINUTE_MS } from '../config/constants';
import { reminderCancelled, reminderScheduled, selectParkingReminder } from '../store/slices/parkingSlice';
import { planReminder } from '../utils/parkingAnswer';
import { formatDeadline } from '../utils/zoneText';
import useFormatters from './useFormatters';
import useNow from './useNow';
import usePlatform from './usePlatform';

const NOTIFICATION_ID = 'parking-reminder';
// A driver who is late still needs the way back to the car.
const KEPT_AFTER_DEADLINE_MS = 30 * MINUTE_MS;

/** The one parking reminder: the scheduled `reminder`, and the `proposal` that `scheduleReminder` would set for `answer`. */
export default function useParkingReminder(answer) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { haptics, notifications, permissions } = usePlatform();
  const dispatch = useDispatch();
  const nowMs = useNow();
  const storedReminder = useSelector(selectParkingReminder);
  const [isPermissionMissing, setIsPermissionMissing] = useState(false);

  async function scheduleReminder() {
    const isGranted = (await permissions.request('notifications')) === 'granted';
    setIsPermissionMissing(!isGranted);
    const reminder = planReminder(answer, Date.now());
    if (!isGranted || !reminder) {
      return;
    }
    await notifications.schedule({
      id: NOTIFICATION_ID,
      channel: { id: 'parking', name: t('parking.reminder.channel') },
      title: formatDeadline(t, reminder.reason, formatTime(reminder.deadlineMs)),
      body: t('parking.reminder.body'),
      url: `${DEEP_LINK_PREFIX}parking`,
      timestampMs: reminder.remindAtMs,
    });
    dispatch(reminderScheduled(reminder));
    haptics.confirm();
  }

  async function cancelReminder() {
    await notifications.cancel(NOTIFICATION_ID);
    dispatch(reminderCancelled());
  }

  return {
    reminder:
      storedReminder && nowMs < storedReminder.deadlineMs + KEPT_AFTER_DEADLINE_MS ? storedReminder : null,
    proposal: answer ? planReminder(answer, nowMs) : null,
    isPermissionMissing,
    scheduleReminder,
    cancelReminder,
  };
}
