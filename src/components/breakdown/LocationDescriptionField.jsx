import { useTranslation } from 'react-i18next';
import { MAX_DESCRIPTION_LENGTH } from '../../utils/breakdownRequest';
import TextField from '../form/TextField';

export default function LocationDescriptionField(fieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      name="locationDescription"
      label={t('breakdown.form.description')}
      hint={t('breakdown.form.descriptionHint')}
      maxLength={MAX_DESCRIPTION_LENGTH}
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
