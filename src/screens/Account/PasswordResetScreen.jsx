import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import CodeEntry from '../../components/account/CodeEntry';
import CodeRequestStep from '../../components/account/CodeRequestStep';
import PasswordField from '../../components/account/PasswordField';
import SubmitButton from '../../components/form/SubmitButton';
import DetailLayout from '../../components/layout/DetailLayout';
import useEmailCode from '../../hooks/useEmailCode';
import useFormSubmit from '../../hooks/useFormSubmit';
import { accountApi } from '../../services/accountApi';
import { passwordResetSchema } from '../../utils/accountSchemas';

export default function PasswordResetScreen() {
  const { t } = useTranslation();
  const flow = useEmailCode({
    requestEndpoint: accountApi.endpoints.requestPasswordReset,
    confirmEndpoint: accountApi.endpoints.confirmPasswordReset,
    successText: t('account.passwordChange.done'),
  });
  const form = useForm({
    resolver: yupResolver(passwordResetSchema),
    defaultValues: { code: '', password: '' },
  });
  const submission = useFormSubmit(form, flow.confirmCode, 'account');
  const title = t('account.reset.title');

  if (!flow.isCodeSent) {
    const intro = { icon: 'lock-reset', title: t('account.reset.link'), text: t('account.reset.text') };
    return <CodeRequestStep title={title} intro={intro} defaultEmail={flow.email} sendCode={flow.sendCode} />;
  }
  return (
    <DetailLayout
      title={title}
      footer={<SubmitButton submission={submission} label={t('account.reset.confirm')} />}
    >
      <CodeEntry control={form.control} flow={flow}>
        <PasswordField control={form.control} name="password" isNew onSubmitEditing={submission.submitForm} />
      </CodeEntry>
    </DetailLayout>
  );
}
