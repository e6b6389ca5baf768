import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import IconAction from '../../components/common/IconAction';
import ListRow from '../../components/common/ListRow';
import LocationPrompt from '../../components/common/LocationPrompt';
import NoticeBanner from '../../components/common/NoticeBanner';
import QueryView from '../../components/common/QueryView';
import RowGroup from '../../components/common/RowGroup';
import DetailLayout from '../../components/layout/DetailLayout';
import ParkingAnswerView from '../../components/parking/ParkingAnswerView';
import ParkingReminderCard from '../../components/parking/ParkingReminderCard';
import useCurrentPosition from '../../hooks/useCurrentPosition';
import useParkingAnswer from '../../hooks/useParkingAnswer';
import useParkingReminder from '../../hooks/useParkingReminder';
import usePlatform from '../../hooks/usePlatform';
import usePositionLabel from '../../hooks/usePositionLabel';
import { useScreenResult } from '../../hooks/useScreenResult';
import useSnackbar from '../../hooks/useSnackbar';
import useWeekTimeFormatter from '../../hooks/useWeekTimeFormatter';

const MAX_FIX_AGE_MS = 10_000;

/** Params: `position`, to ask about a position other than the user's. */
export default function ParkingCheckScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  const formatWeekTime = useWeekTimeFormatter();
  const showSnackbar = useSnackbar();
  const location = useCurrentPosition({ maximumAgeMs: MAX_FIX_AGE_MS });
  const chosenPosition = route.params?.position;
  // While a fix is being taken, the stored one may be from where the drive began.
  const position = chosenPosition ?? (location.isLocating ? null : location.position);
  const isLocating = !chosenPosition && (location.isLocating || location.permission === 'unknown');
  const { label } = usePositionLabel(position);
  const query = useParkingAnswer(position);
  const { reminder, proposal, isPermissionMissing, scheduleReminder, cancelReminder } = useParkingReminder(
    query.data,
  );
  const openPinPicker = useScreenResult('PinPicker', result => navigation.setParams({ position: result }));

  async function handleCancel() {
    await cancelReminder();
    showSnackbar(t('parking.reminder.cancelled'));
  }

  const footer = proposal && (
    <>
      {isPermissionMissing && (
        <NoticeBanner
          text={t('parking.reminder.permissionMissing')}
          actionLabel={t('common.openSettings')}
          onAction={() => permissions.openSettings()}
        />
      )}
      <ActionButton
        icon="bell-outline"
        label={t(reminder ? 'parking.reminder.replace' : 'parking.reminder.schedule', {
          time: formatWeekTime(proposal.remindAtMs),
        })}
        onPress={scheduleReminder}
      />
    </>
  );
  const locateAction = chosenPosition && (
    <IconAction
      icon="crosshairs-gps"
      label={t('parking.check.useMyPosition')}
      onPress={() => navigation.setParams({ position: undefined })}
    />
  );

  return (
    <DetailLayout title={t('parking.check.title')} headerAction={locateAction} footer={footer}>
      {reminder && <ParkingReminderCard reminder={reminder} onCancel={handleCancel} />}
      <RowGroup>
        <ListRow
          icon="map-marker"
          title={label ?? t('parking.check.choosePosition')}
          subtitle={
            position && t(chosenPosition ? 'parking.check.chosenPosition' : 'parking.check.ownPosition')
          }
          onPress={() => openPinPicker({ position })}
        />
      </RowGroup>
      {position || isLocating ? (
        <QueryView query={query}>{answer => <ParkingAnswerView answer={answer} />}</QueryView>
      ) : (
        <LocationPrompt location={location} text={t('parking.check.locationReason')} />
      )}
    </DetailLayout>
  );
}
