import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { countReportCharacters, MAX_REPORT_TEXT_LENGTH } from '../../utils/trafficReport';
import TextField from '../form/TextField';

export default function ReportTextField({ control }) {
  const { t } = useTranslation();
  const length = countReportCharacters(useWatch({ control, name: 'text' }));
  return (
    <TextField
      control={control}
      name="text"
      label={t('traffic.form.text')}
      placeholder={t('traffic.form.textPlaceholder')}
      hint={t('traffic.form.textCounter', { length, limit: MAX_REPORT_TEXT_LENGTH })}
      multiline
    />
  );
}
