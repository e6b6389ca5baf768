import { useTranslation } from 'react-i18next';

/** Returns `getCountryName(countryCode)`. A country far from Europe is named in general terms. */
export default function useCountryName() {
  const { t } = useTranslation();
  return countryCode => t([`help.countries.${countryCode}`, 'help.otherCountry']);
}
