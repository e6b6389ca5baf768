import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import useFormSubmit from '../../hooks/useFormSubmit';
import { codeRequestSchema } from '../../utils/accountSchemas';
import SubmitButton from '../form/SubmitButton';
import DetailLayout from '../layout/DetailLayout';
import EmailField from './EmailField';
import FormIntro from './FormIntro';

/** The first step of sign-up and password reset. `sendCode(email)` rejects with an ApiError. */
export default function CodeRequestStep({ title, intro, defaultEmail, sendCode }) {
  const { t } = useTranslation();
  const form = useForm({ resolver: yupResolver(codeRequestSchema), defaultValues: { email: defaultEmail } });
  const submission = useFormSubmit(form, ({ email }) => sendCode(email), 'account');
  return (
    <DetailLayout
      title={title}
      footer={<SubmitButton submission={submission} label={t('account.code.send')} />}
    >
      <FormIntro {...intro} />
      <EmailField control={form.control} returnKeyType="send" onSubmitEditing={submission.submitForm} />
    </DetailLayout>
  );
}
