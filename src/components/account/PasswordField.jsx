import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH } from '../../utils/accountSchemas';
import TextField from '../form/TextField';

export default function PasswordField({ isNew, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <TextField
      isPassword
      label={t(isNew ? 'account.newPassword' : 'account.password')}
      hint={isNew ? t('account.passwordHint', { min: MIN_PASSWORD_LENGTH }) : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
