import { useTranslation } from 'react-i18next';
import TranslatedOptions from './TranslatedOptions';

export default function FilterSelect({ label, value, onChange, values, keyPrefix }) {
  const { t } = useTranslation();
  return (
    <label className="flex items-center gap-2 font-medium">
      {label}
      <select
        className="form-control w-auto font-normal"
        value={value}
        onChange={event => onChange(event.target.value)}
      >
        <option value="">{t('console.all')}</option>
        <TranslatedOptions values={values} keyPrefix={keyPrefix} />
      </select>
    </label>
  );
}
