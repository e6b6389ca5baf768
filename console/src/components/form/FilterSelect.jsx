import { useTranslation } from 'react-i18next';
import TranslatedOptions from './TranslatedOptions';

/** Sets the filter `name` of `queue`, a result of useQueueFilters. */
export default function FilterSelect({ queue: { filters, setFilter }, name, values, keyPrefix }) {
  const { t } = useTranslation();
  return (
    <label className="flex items-center gap-2 font-medium">
      {t(`console.fields.${name}`)}
      <select
        className="form-control w-auto font-normal"
        value={filters[name]}
        onChange={event => setFilter(name, event.target.value)}
      >
        <option value="">{t('console.all')}</option>
        <TranslatedOptions values={values} keyPrefix={keyPrefix} />
      </select>
    </label>
  );
}
