import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import BirthDateField from '../../components/account/BirthDateField';
import NoticeBanner from '../../components/common/NoticeBanner';
import DiscardGuard from '../../components/form/DiscardGuard';
import SubmitButton from '../../components/form/SubmitButton';
import TextField from '../../components/form/TextField';
import DetailLayout from '../../components/layout/DetailLayout';
import useFormSubmit from '../../hooks/useFormSubmit';
import { useReturnResult } from '../../hooks/useScreenResult';
import useSnackbar from '../../hooks/useSnackbar';
import { familyMemberApi } from '../../services/familyMemberApi';
import { familyMemberSchema } from '../../utils/accountSchemas';

/** Params: `familyMember` to edit one. */
export default function FamilyMemberFormScreen({ route }) {
  const { t } = useTranslation();
  const { id, firstName = '', birthDate = null, coveredUntil } = route.params?.familyMember ?? {};
  const closeForm = useReturnResult();
  const showSnackbar = useSnackbar();
  const [saveFamilyMember] = familyMemberApi.useSaveFamilyMemberMutation();
  const form = useForm({
    resolver: yupResolver(familyMemberSchema),
    defaultValues: { firstName, birthDate },
  });
  const hasNewBirthDate = useWatch({ control: form.control, name: 'birthDate' }) !== birthDate;

  async function sendFamilyMember(values) {
    await saveFamilyMember({ ...values, id }).unwrap();
    showSnackbar(t('account.saved'));
    closeForm();
  }

  const submission = useFormSubmit(form, sendFamilyMember, 'account');

  return (
    <DetailLayout
      title={t(id ? 'account.family.edit' : 'account.family.add')}
      footer={<SubmitButton submission={submission} label={t('common.save')} />}
    >
      <TextField
        control={form.control}
        name="firstName"
        label={t('account.family.firstName')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <BirthDateField control={form.control} name="birthDate" />
      {Boolean(coveredUntil) && hasNewBirthDate && (
        <NoticeBanner text={t('account.family.birthDateWarning')} />
      )}
      <DiscardGuard control={form.control} />
    </DetailLayout>
  );
}
