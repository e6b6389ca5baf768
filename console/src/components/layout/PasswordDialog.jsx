import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormDialog from '../form/FormDialog';
import FormField from '../form/FormField';
import { operationsApi } from '../../services/operationsApi';
import { passwordChangeSchema } from '../../utils/formSchemas';

export default function PasswordDialog({ onClose }) {
  const { t } = useTranslation();
  const [changePassword] = operationsApi.useChangeStaffPasswordMutation();
  const form = useForm({
    resolver: yupResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  return (
    <FormDialog
      form={form}
      title={t('console.password.title')}
      text={t('console.password.text')}
      onSubmit={changePassword}
      onClose={onClose}
    >
      <FormField name="currentPassword" type="password" autoComplete="current-password" />
      <FormField
        name="newPassword"
        type="password"
        autoComplete="new-password"
        hint={t('console.password.hint')}
      />
    </FormDialog>
  );
}
