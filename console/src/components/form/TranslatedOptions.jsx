import { useTranslation } from 'react-i18next';

/** One option per value, labelled with the translation `<keyPrefix>.<value>`. */
export default function TranslatedOptions({ values, keyPrefix }) {
  const { t } = useTranslation();
  return values.map(value => (
    <option key={value} value={value}>
      {t(`${keyPrefix}.${value}`)}
    </option>
  ));
}
