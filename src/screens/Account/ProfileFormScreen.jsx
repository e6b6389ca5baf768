import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import NameField from '../../components/account/NameField';
import DiscardGuard from '../../components/form/DiscardGuard';
import SubmitButton from '../../components/form/SubmitButton';
import TextField from '../../components/form/TextField';
import DetailLayout from '../../components/layout/DetailLayout';
import useFormSubmit from '../../hooks/useFormSubmit';
import { useReturnResult } from '../../hooks/useScreenResult';
import useSnackbar from '../../hooks/useSnackbar';
import { accountApi } from '../../services/accountApi';
import { profileSchema } from '../../utils/accountSchemas';

/** Params: the current `displayName` and `phone`. */
export default function ProfileFormScreen({ route }) {
  const { t } = useTranslation();
  const { displayName, phone } = route.params;
  const closeForm = useReturnResult();
  const showSnackbar = useSnackbar();
  const [updateProfile] = accountApi.useUpdateProfileMutation();
  const form = useForm({ resolver: yupResolver(profileSchema), defaultValues: { displayName, phone } });

  async function sendProfile(values) {
    await updateProfile(values).unwrap();
    showSnackbar(t('account.saved'));
    closeForm();
  }

  const submission = useFormSubmit(form, sendProfile, 'account');

  return (
    <DetailLayout
      title={t('account.details.edit')}
      footer={<SubmitButton submission={submission} label={t('common.save')} />}
    >
      <NameField form={form} nextFieldName="phone" />
      <TextField
        control={form.control}
        name="phone"
        label={t('account.details.phone')}
        hint={t('account.details.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="done"
        onSubmitEditing={submission.submitForm}
      />
      <DiscardGuard control={form.control} />
    </DetailLayout>
  );
}
