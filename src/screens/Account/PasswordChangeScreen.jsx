import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import PasswordField from '../../components/account/PasswordField';
import ThemedText from '../../components/common/ThemedText';
import SubmitButton from '../../components/form/SubmitButton';
import DetailLayout from '../../components/layout/DetailLayout';
import useFormSubmit from '../../hooks/useFormSubmit';
import { useReturnResult } from '../../hooks/useScreenResult';
import useSnackbar from '../../hooks/useSnackbar';
import { accountApi } from '../../services/accountApi';
import { passwordChangeSchema } from '../../utils/accountSchemas';

export default function PasswordChangeScreen() {
  const { t } = useTranslation();
  const closeForm = useReturnResult();
  const showSnackbar = useSnackbar();
  const [changePassword] = accountApi.useChangePasswordMutation();
  const form = useForm({
    resolver: yupResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  async function sendPasswords(values) {
    await changePassword(values).unwrap();
    showSnackbar(t('account.passwordChange.done'));
    closeForm();
  }

  const submission = useFormSubmit(form, sendPasswords, 'account');
  const title = t('account.passwordChange.title');

  return (
    <DetailLayout title={title} footer={<SubmitButton submission={submission} label={title} />}>
      <ThemedText color="onSurfaceVariant">{t('account.passwordChange.text')}</ThemedText>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('account.currentPassword')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        isNew
        onSubmitEditing={submission.submitForm}
      />
    </DetailLayout>
  );
}
