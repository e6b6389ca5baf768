import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import RowGroup from '../../components/common/RowGroup';
import SectionTitle from '../../components/common/SectionTitle';
import PhoneNumberRow from '../../components/help/PhoneNumberRow';
import DetailLayout from '../../components/layout/DetailLayout';
import { HOME_COUNTRY_CODE } from '../../config/constants';
import useCountryName from '../../hooks/useCountryName';
import useCurrentCountry from '../../hooks/useCurrentCountry';
import useCurrentPosition from '../../hooks/useCurrentPosition';
import useRemoteConfig from '../../hooks/useRemoteConfig';
import {
  EMERGENCY_COUNTRY_CODES,
  FURTHER_AUSTRIAN_NUMBERS,
  getEmergencyNumbers,
} from '../../i18n/emergencyNumbers';

const CLUB_LINES = ['breakdownPhone', 'abroadPhone', 'memberServicePhone'];

export default function PhoneNumbersScreen() {
  const { t, i18n } = useTranslation();
  const remoteConfig = useRemoteConfig();
  const getCountryName = useCountryName();
  useCurrentPosition();
  const currentCountryCode = useCurrentCountry() ?? HOME_COUNTRY_CODE;

  function createCountryGroup(countryCode) {
    const furtherNumbers = countryCode === HOME_COUNTRY_CODE ? FURTHER_AUSTRIAN_NUMBERS : [];
    const entries = [...getEmergencyNumbers(countryCode), ...furtherNumbers].map(({ service, ...entry }) => ({
      ...entry,
      title: t(`common.emergencyServices.${service}`),
    }));
    return { title: getCountryName(countryCode), entries };
  }

  const clubGroup = {
    title: 'Wegwart',
    entries: CLUB_LINES.filter(line => remoteConfig[line]).map(line => ({
      title: t(`help.clubLines.${line}`),
      number: remoteConfig[line],
    })),
  };
  const otherGroups = EMERGENCY_COUNTRY_CODES.filter(countryCode => countryCode !== currentCountryCode)
    .map(createCountryGroup)
    .sort((first, second) => first.title.localeCompare(second.title, i18n.language));
  const groups = [createCountryGroup(currentCountryCode), clubGroup, ...otherGroups].filter(
    ({ entries }) => entries.length > 0,
  );

  return (
    <DetailLayout title={t('help.hub.phoneNumbers.title')}>
      {groups.map(({ title, entries }) => (
        <Fragment key={title}>
          <SectionTitle>{title}</SectionTitle>
          <RowGroup>
            {entries.map(entry => (
              <PhoneNumberRow key={entry.title} {...entry} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </DetailLayout>
  );
}
