import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import CodeEntry from '../../components/account/CodeEntry';
import CodeRequestStep from '../../components/account/CodeRequestStep';
import NameField from '../../components/account/NameField';
import PasswordField from '../../components/account/PasswordField';
import DiscardGuard from '../../components/form/DiscardGuard';
import SubmitButton from '../../components/form/SubmitButton';
import DetailLayout from '../../components/layout/DetailLayout';
import useEmailCode from '../../hooks/useEmailCode';
import useFormSubmit from '../../hooks/useFormSubmit';
import { accountApi } from '../../services/accountApi';
import { signUpSchema } from '../../utils/accountSchemas';

export default function SignUpScreen() {
  const { t } = useTranslation();
  const flow = useEmailCode({
    requestEndpoint: accountApi.endpoints.requestSignUp,
    confirmEndpoint: accountApi.endpoints.confirmSignUp,
    successText: t('account.signUp.done'),
  });
  const form = useForm({
    resolver: yupResolver(signUpSchema),
    defaultValues: { code: '', displayName: '', password: '' },
  });
  const submission = useFormSubmit(form, flow.confirmCode, 'account');
  const title = t('account.signUp.title');

  if (!flow.isCodeSent) {
    const intro = {
      icon: 'account-plus-outline',
      title: t('account.signUp.heading'),
      text: t('account.signUp.text'),
    };
    return <CodeRequestStep title={title} intro={intro} defaultEmail={flow.email} sendCode={flow.sendCode} />;
  }
  return (
    <DetailLayout title={title} footer={<SubmitButton submission={submission} label={title} />}>
      <CodeEntry control={form.control} flow={flow}>
        <NameField form={form} nextFieldName="password" />
        <PasswordField control={form.control} name="password" isNew onSubmitEditing={submission.submitForm} />
      </CodeEntry>
      <DiscardGuard control={form.control} />
    </DetailLayout>
  );
}
