import { useTranslation } from 'react-i18next';
import TextField from '../form/TextField';

/** The return key moves on to the field `nextFieldName` of `form`. */
export default function NameField({ form, nextFieldName }) {
  const { t } = useTranslation();
  return (
    <TextField
      control={form.control}
      name="displayName"
      label={t('account.name')}
      autoComplete="name"
      autoCapitalize="words"
      returnKeyType="next"
      submitBehavior="submit"
      onSubmitEditing={() => form.setFocus(nextFieldName)}
    />
  );
}
