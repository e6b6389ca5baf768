import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import OpenCaseCard from '../../components/breakdown/OpenCaseCard';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import SectionTitle from '../../components/common/SectionTitle';
import ThemedText from '../../components/common/ThemedText';
import AssistanceButton from '../../components/help/AssistanceButton';
import EmergencyTiles from '../../components/help/EmergencyTiles';
import TabLayout from '../../components/layout/TabLayout';
import { HOME_COUNTRY_CODE } from '../../config/constants';
import useCountryName from '../../hooks/useCountryName';
import useCurrentCountry from '../../hooks/useCurrentCountry';
import useCurrentPosition from '../../hooks/useCurrentPosition';
import useProfile from '../../hooks/useProfile';
import { hasActiveTravelCover } from '../../utils/abroadRequest';
import { joinDetails } from '../../utils/text';

export default function HelpHubScreen({ navigation }) {
  const { t } = useTranslation();
  const { data: profile, isSignedIn } = useProfile();
  const getCountryName = useCountryName();
  useCurrentPosition();
  const countryCode = useCurrentCountry() ?? HOME_COUNTRY_CODE;
  const isAbroad = countryCode !== HOME_COUNTRY_CODE;
  const isCovered = hasActiveTravelCover(profile);

  const createEntry = (screenName, icon, textKey) => ({
    icon,
    title: t(`help.hub.${textKey}.title`),
    subtitle: t(`help.hub.${textKey}.subtitle`),
    onPress: () => navigation.navigate(screenName),
  });
  const breakdownEntry = createEntry('BreakdownRequest', 'tow-truck', 'breakdown');
  const abroadEntry = createEntry('HelpAbroad', 'earth', isCovered ? 'abroadCovered' : 'abroad');

  const header = (
    <>
      <View>
        <ThemedText role="heading" variant="tabTitle" color="onHeader">
          {t('common.tabs.Help')}
        </ThemedText>
        <ThemedText color="onHeaderVariant">{t('help.hub.promise')}</ThemedText>
      </View>
      <AssistanceButton {...(isAbroad ? abroadEntry : breakdownEntry)} />
    </>
  );

  return (
    <TabLayout header={header}>
      <OpenCaseCard />
      <RowGroup>
        <ListRow {...(isAbroad ? breakdownEntry : abroadEntry)} />
        <ListRow {...createEntry('PhoneNumbers', 'phone', 'phoneNumbers')} />
        <ListRow {...createEntry('Dictionary', 'translate', 'dictionary')} />
      </RowGroup>
      <SectionTitle>
        {joinDetails(t('help.hub.emergency'), isAbroad && getCountryName(countryCode))}
      </SectionTitle>
      <EmergencyTiles countryCode={countryCode} />
      <RowGroup>
        <ListRow {...createEntry('SafetySteps', 'alert', 'safety')} tone="warning" />
        <ListRow {...createEntry('MyPosition', 'crosshairs-gps', 'position')} />
        {isSignedIn && <ListRow {...createEntry('PastCases', 'history', 'pastCases')} />}
      </RowGroup>
    </TabLayout>
  );
}
