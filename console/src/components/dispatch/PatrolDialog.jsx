import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '../../../../src/config/constants';
import useFormatters from '../../../../src/hooks/useFormatters';
import CaseDialog from '../cases/CaseDialog';
import ActionButton from '../common/ActionButton';
import FormField from '../form/FormField';
import { dispatchApi } from '../../services/dispatchApi';
import { parseCoordinates, serializeCoordinates } from '../../utils/coordinates';
import { patrolSchema } from '../../utils/formSchemas';

const ETA_PRESET_MINUTES = [10, 20, 30, 45, 60];

const getEtaInstant = etaMinutes => new Date(Date.now() + etaMinutes * MINUTE_MS).toISOString();

export default function PatrolDialog({ assistanceCase, isFirstDispatch, onClose }) {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration } = useFormatters();
  const [updateCase] = dispatchApi.useUpdateBreakdownCaseMutation();
  const { patrolPosition } = assistanceCase;
  const form = useForm({
    resolver: yupResolver(patrolSchema),
    defaultValues: {
      etaMinutes: '',
      patrolPosition: patrolPosition ? serializeCoordinates(patrolPosition) : '',
    },
  });
  const { dirtyFields } = form.formState;
  const etaMinutes = form.watch('etaMinutes');
  const hasValidEta = etaMinutes.trim() !== '' && patrolSchema.fields.etaMinutes.isValidSync(etaMinutes);
  const emptyEtaHint = t(
    isFirstDispatch ? 'console.dispatch.etaPendingHint' : 'console.dispatch.etaUnchangedHint',
  );

  const sendUpdate = (target, values) =>
    updateCase({
      ...target,
      ...(isFirstDispatch && { state: 'dispatched' }),
      ...(values.etaMinutes && { etaAt: getEtaInstant(values.etaMinutes) }),
      ...(dirtyFields.patrolPosition && { patrolPosition: parseCoordinates(values.patrolPosition) }),
    });

  return (
    <CaseDialog
      assistanceCase={assistanceCase}
      form={form}
      title={t(isFirstDispatch ? 'console.dispatch.steps.dispatched' : 'console.dispatch.update')}
      text={t('console.dispatch.patrolText')}
      submitLabel={t('console.dispatch.sendToMember')}
      onSubmit={sendUpdate}
      onClose={onClose}
    >
      <FormField
        name="etaMinutes"
        inputMode="numeric"
        hint={
          hasValidEta
            ? t('console.dispatch.eta', { time: formatDateTime(getEtaInstant(etaMinutes)) })
            : emptyEtaHint
        }
      />
      <div className="grid grid-cols-5 gap-2">
        {ETA_PRESET_MINUTES.map(minutes => (
          <ActionButton
            key={minutes}
            onClick={() =>
              form.setValue('etaMinutes', String(minutes), { shouldDirty: true, shouldValidate: true })
            }
          >
            {formatDuration(minutes * 60)}
          </ActionButton>
        ))}
      </div>
      <FormField name="patrolPosition" hint={t('console.dispatch.coordinatesHint')} />
    </CaseDialog>
  );
}
