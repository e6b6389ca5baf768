import { useTranslation } from 'react-i18next';
import { HOME_COUNTRY_CODE } from '../../config/constants';
import useCurrentCountry from '../../hooks/useCurrentCountry';
import { getEmergencyNumbers } from '../../i18n/emergencyNumbers';
import RowGroup from '../common/RowGroup';
import PhoneNumberRow from './PhoneNumberRow';

/** The emergency numbers of `countryCode`, by default of the country that the user is in, with tap-to-call. */
export default function EmergencyNumberList({ countryCode }) {
  const { t } = useTranslation();
  const currentCountryCode = useCurrentCountry();
  return (
    <RowGroup>
      {getEmergencyNumbers(countryCode ?? currentCountryCode ?? HOME_COUNTRY_CODE).map(
        ({ service, number }) => (
          <PhoneNumberRow key={service} title={t(`common.emergencyServices.${service}`)} number={number} />
        ),
      )}
    </RowGroup>
  );
}
