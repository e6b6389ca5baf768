import { useTranslation } from 'react-i18next';

export default function CountryName({ countryCode }) {
  const { i18n } = useTranslation();
  return new Intl.DisplayNames(i18n.language, { type: 'region' }).of(countryCode);
}
