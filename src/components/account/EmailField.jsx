import { useTranslation } from 'react-i18next';
import TextField from '../form/TextField';

export default function EmailField(fieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t('account.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
