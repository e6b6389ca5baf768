import { yupResolver } from '@hookform/resolvers/yup';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import useFormSubmit from '../../../src/hooks/useFormSubmit';
import { signIn } from '../../../src/services/sessionApi';
import ActionButton from '../components/common/ActionButton';
import AlertBanner from '../components/common/AlertBanner';
import FormField from '../components/form/FormField';
import EntryLayout from '../components/layout/EntryLayout';
import { selectIsSessionExpired } from '../store/workspaceSlice';
import { signInSchema } from '../utils/formSchemas';

export default function SignInPage() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isSessionExpired = useSelector(selectIsSessionExpired);
  const form = useForm({ resolver: yupResolver(signInSchema), defaultValues: { email: '', password: '' } });
  const { submitForm, isSubmitting, errorText } = useFormSubmit(
    form,
    values => dispatch(signIn(values)),
    'console',
  );

  function handleSubmit(event) {
    event.preventDefault();
    submitForm();
  }

  return (
    <EntryLayout>
      <FormProvider {...form}>
        <form noValidate onSubmit={handleSubmit} className="grid gap-3">
          <div>
            <h1 className="text-xl font-bold">{t('common.signIn')}</h1>
            <p className="text-on-surface-variant">{t('console.signIn.text')}</p>
          </div>
          <AlertBanner tone="warning">{isSessionExpired && t('console.signIn.expired')}</AlertBanner>
          <FormField name="email" type="email" autoComplete="username" autoFocus />
          <FormField name="password" type="password" autoComplete="current-password" />
          <AlertBanner>{errorText}</AlertBanner>
          <ActionButton type="submit" variant="primary" isDisabled={isSubmitting}>
            {t('common.signIn')}
          </ActionButton>
        </form>
      </FormProvider>
    </EntryLayout>
  );
}
