import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { HOME_COUNTRY_CODE } from '../../config/constants';
import useCurrentCountry from '../../hooks/useCurrentCountry';
import AssistanceButton from '../help/AssistanceButton';

export default function HelpRequestButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAbroad = (useCurrentCountry() ?? HOME_COUNTRY_CODE) !== HOME_COUNTRY_CODE;
  return (
    <AssistanceButton
      icon={isAbroad ? 'earth' : 'tow-truck'}
      title={t(isAbroad ? 'overview.requestHelpAbroad' : 'overview.requestHelp')}
      onPress={() => navigation.navigate(isAbroad ? 'HelpAbroad' : 'BreakdownRequest')}
    />
  );
}
