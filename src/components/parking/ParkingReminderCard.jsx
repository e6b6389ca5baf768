import { useTranslation } from 'react-i18next';
import useExternalApps from '../../hooks/useExternalApps';
import usePlatform from '../../hooks/usePlatform';
import useWeekTimeFormatter from '../../hooks/useWeekTimeFormatter';
import { formatDeadline } from '../../utils/zoneText';
import IconAction from '../common/IconAction';
import ListRow from '../common/ListRow';
import NoticeBanner from '../common/NoticeBanner';
import RowGroup from '../common/RowGroup';

export default function ParkingReminderCard({ reminder, onCancel }) {
  const { t } = useTranslation();
  const { startNavigation } = useExternalApps();
  const { notifications } = usePlatform();
  const formatWeekTime = useWeekTimeFormatter();
  return (
    <>
      <RowGroup>
        <ListRow
          icon="bell-ring"
          tone="success"
          title={formatDeadline(t, reminder.reason, formatWeekTime(reminder.deadlineMs))}
          subtitle={t('parking.reminder.scheduled', { time: formatWeekTime(reminder.remindAtMs) })}
          action={
            <IconAction icon="bell-off-outline" label={t('parking.reminder.cancel')} onPress={onCancel} />
          }
        />
        <ListRow
          icon="walk"
          title={t('parking.reminder.walkToCar')}
          onPress={() => startNavigation({ ...reminder.position, mode: 'walk' })}
        />
      </RowGroup>
      {!reminder.isExact && (
        <NoticeBanner
          icon="alarm"
          text={t('parking.reminder.inexact')}
          actionLabel={t('parking.reminder.allowAlarms')}
          onAction={notifications.openAlarmSettings}
        />
      )}
    </>
  );
}
