import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import FormIntro from '../../components/account/FormIntro';
import PasswordField from '../../components/account/PasswordField';
import ConfirmDialog from '../../components/common/ConfirmDialog';
import NoticeBanner from '../../components/common/NoticeBanner';
import SubmitButton from '../../components/form/SubmitButton';
import DetailLayout from '../../components/layout/DetailLayout';
import useFormSubmit from '../../hooks/useFormSubmit';
import useSnackbar from '../../hooks/useSnackbar';
import { accountApi } from '../../services/accountApi';
import { signOut } from '../../services/sessionApi';
import { accountDeletionSchema } from '../../utils/accountSchemas';

export default function AccountDeletionScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteAccount] = accountApi.useDeleteAccountMutation();
  const form = useForm({
    resolver: yupResolver(accountDeletionSchema),
    defaultValues: { currentPassword: '' },
  });

  async function sendDeletion(values) {
    await deleteAccount(values).unwrap();
    navigation.popToTop();
    await dispatch(signOut());
    showSnackbar(t('account.deletion.done'));
  }

  const submission = useFormSubmit(form, sendDeletion, 'account');
  const askForConfirmation = async () => setIsConfirming(await form.trigger());
  const title = t('account.deletion.title');

  function handleConfirm() {
    setIsConfirming(false);
    submission.submitForm();
  }

  return (
    <DetailLayout
      title={title}
      footer={
        <SubmitButton
          submission={submission}
          variant="emergency"
          label={title}
          onPress={askForConfirmation}
        />
      }
    >
      <FormIntro
        icon="account-remove-outline"
        tone="error"
        title={t('account.deletion.heading')}
        text={t('account.deletion.text')}
      />
      <NoticeBanner tone="primary" text={t('account.deletion.membershipStays')} />
      <PasswordField control={form.control} name="currentPassword" onSubmitEditing={askForConfirmation} />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('account.deletion.question')}
        text={t('account.deletion.irreversible')}
        confirmLabel={t('account.deletion.confirm')}
        isDestructive
        onConfirm={handleConfirm}
        onDismiss={() => setIsConfirming(false)}
      />
    </DetailLayout>
  );
}
