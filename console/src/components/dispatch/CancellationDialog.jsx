import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import CaseDialog from '../cases/CaseDialog';
import FormField from '../form/FormField';
import { dispatchApi } from '../../services/dispatchApi';
import { cancellationSchema } from '../../utils/formSchemas';

export default function CancellationDialog({ assistanceCase, onClose }) {
  const { t } = useTranslation();
  const [cancelCase] = dispatchApi.useCancelBreakdownCaseMutation();
  const form = useForm({ resolver: yupResolver(cancellationSchema), defaultValues: { reason: '' } });
  return (
    <CaseDialog
      assistanceCase={assistanceCase}
      form={form}
      title={t('console.dispatch.cancel')}
      text={t('console.dispatch.cancelText')}
      submitLabel={t('console.dispatch.cancel')}
      isDestructive
      onSubmit={(target, { reason }) => cancelCase({ ...target, reason })}
      onClose={onClose}
    >
      <FormField name="reason" as="textarea" rows={3} maxLength={300} />
    </CaseDialog>
  );
}
