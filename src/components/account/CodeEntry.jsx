import { useTranslation } from 'react-i18next';
import ActionButton from '../common/ActionButton';
import ButtonRow from '../common/ButtonRow';
import TextField from '../form/TextField';
import FormIntro from './FormIntro';

/** The second step of sign-up and password reset. `flow` is a result of `useEmailCode`; `children` are further fields. */
export default function CodeEntry({ control, flow, children }) {
  const { t } = useTranslation();
  return (
    <>
      <FormIntro
        icon="email-check-outline"
        title={t('account.code.title')}
        text={t('account.code.text', { email: flow.email })}
      />
      <TextField
        control={control}
        name="code"
        label={t('account.code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      {children}
      <ButtonRow>
        <ActionButton
          variant="text"
          label={t('account.code.resend')}
          isBusy={flow.isSending}
          onPress={flow.resendCode}
        />
        <ActionButton variant="text" label={t('account.code.changeEmail')} onPress={flow.changeEmail} />
      </ButtonRow>
    </>
  );
}
