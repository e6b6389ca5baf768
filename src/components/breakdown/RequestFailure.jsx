import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isUnreachable } from '../../api/apiError';
import useAnnouncement from '../../hooks/useAnnouncement';
import { getErrorText } from '../../utils/errorText';
import ActionButton from '../common/ActionButton';
import IconAction from '../common/IconAction';
import StateMessage from '../common/StateMessage';
import ClubCallButton from '../help/ClubCallButton';
import EmergencyNumberList from '../help/EmergencyNumberList';
import DetailLayout from '../layout/DetailLayout';
import ReadOutPositionCard from './ReadOutPositionCard';

/** What replaces the form when the server has not confirmed `request`, a result of `useBreakdownRequest`. */
export default function RequestFailure({ request, memberNumber }) {
  const { t } = useTranslation();
  const { form, failure, submitForm, isSubmitting, dismissFailure } = request;
  const [pin, description] = useWatch({ control: form.control, name: ['pin', 'locationDescription'] });
  const { error, wasOnline } = failure;
  // With a signal, the request may have arrived although its response did not.
  const mayHaveArrived = wasOnline && isUnreachable(error);
  const title = t(mayHaveArrived ? 'breakdown.failure.unconfirmedTitle' : 'breakdown.failure.title');
  const unreachableText = t(wasOnline ? 'breakdown.failure.noAnswer' : 'breakdown.failure.offline');
  const causeText = isUnreachable(error) ? unreachableText : getErrorText(t, error, 'breakdown');
  const text = `${causeText} ${t('breakdown.failure.advice')}`;
  useAnnouncement(isSubmitting ? null : `${title}. ${text}`);

  return (
    <DetailLayout
      title={t('breakdown.title')}
      headerAction={<IconAction icon="pencil" label={t('breakdown.failure.edit')} onPress={dismissFailure} />}
      footer={
        <ActionButton
          variant="tonal"
          icon="refresh"
          label={t(isSubmitting ? 'breakdown.form.sending' : 'breakdown.failure.retry')}
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <StateMessage icon="cloud-off-outline" tone="error" title={title} text={text} isPlain />
      <ClubCallButton />
      <ReadOutPositionCard position={pin} description={description} memberNumber={memberNumber} />
      <EmergencyNumberList />
    </DetailLayout>
  );
}
