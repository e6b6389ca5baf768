import { useTranslation } from 'react-i18next';
import { isUnreachable } from '../../api/apiError';
import useAnnouncement from '../../hooks/useAnnouncement';
import useOwnVehicles from '../../hooks/useOwnVehicles';
import ReadOutPositionCard from '../breakdown/ReadOutPositionCard';
import ActionButton from '../common/ActionButton';
import IconAction from '../common/IconAction';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import StateMessage from '../common/StateMessage';
import EmergencyNumberList from '../help/EmergencyNumberList';
import DetailLayout from '../layout/DetailLayout';
import AbroadLineButton from './AbroadLineButton';

/** Replaces the questions when the server has not confirmed `request`, a result of `useAbroadRequest`. */
export default function AbroadFailure({ request, memberNumber }) {
  const { t } = useTranslation();
  const vehicles = useOwnVehicles().data?.items ?? [];
  const { answers, position, error, errorText, isSubmitting, submitForm, dismissError } = request;
  const text = isUnreachable(error) ? t('abroad.failure.text') : errorText;
  useAnnouncement(isSubmitting ? null : text);
  return (
    <DetailLayout
      title={t('abroad.title')}
      headerAction={<IconAction icon="pencil" label={t('abroad.failure.edit')} onPress={dismissError} />}
      footer={
        <ActionButton
          variant="tonal"
          icon="refresh"
          label={t('abroad.failure.retry')}
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <StateMessage
        icon="cloud-off-outline"
        tone="error"
        title={t('abroad.failure.title')}
        text={text}
        isPlain
      />
      <AbroadLineButton />
      <ReadOutPositionCard position={position} memberNumber={memberNumber} />
      {vehicles.length > 0 && (
        <RowGroup>
          {vehicles.map(({ id, plate }) => (
            <ListRow key={id} icon="car" title={plate} subtitle={t('abroad.failure.plate')} />
          ))}
        </RowGroup>
      )}
      <EmergencyNumberList countryCode={answers.country} />
    </DetailLayout>
  );
}
