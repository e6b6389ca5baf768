import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { HOME_COUNTRY_CODE } from '../../config/constants';
import useCountryName from '../../hooks/useCountryName';
import useCurrentCountry from '../../hooks/useCurrentCountry';
import { useScreenResult } from '../../hooks/useScreenResult';
import { SITUATIONS } from '../../utils/abroadRequest';
import ActionButton from '../common/ActionButton';
import ButtonRow from '../common/ButtonRow';

function CountryOptions({ onAnswer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentCountryCode = useCurrentCountry();
  const getCountryName = useCountryName();
  const chooseCountry = countryCode =>
    countryCode === HOME_COUNTRY_CODE ? navigation.replace('BreakdownRequest') : onAnswer(countryCode);
  const openCountryList = useScreenResult('CountryList', chooseCountry);
  return (
    <>
      {currentCountryCode && (
        <ActionButton
          icon="crosshairs-gps"
          label={getCountryName(currentCountryCode)}
          onPress={() => chooseCountry(currentCountryCode)}
        />
      )}
      <ActionButton
        variant="tonal"
        icon="earth"
        label={t(currentCountryCode ? 'abroad.otherCountry' : 'abroad.chooseCountry')}
        onPress={() => openCountryList()}
      />
    </>
  );
}

export default function AnswerOptions({ question, onAnswer }) {
  const { t } = useTranslation();
  if (question === 'country') {
    return <CountryOptions onAnswer={onAnswer} />;
  }
  const situationOptions = SITUATIONS.map(value => ({ value, label: t(`abroad.situations.${value}`) }));
  const booleanOptions = [
    { value: true, label: t('common.yes') },
    { value: false, label: t('common.no') },
  ];
  return (
    <ButtonRow>
      {(question === 'situation' ? situationOptions : booleanOptions).map(({ value, label }) => (
        <ActionButton key={label} variant="tonal" label={label} onPress={() => onAnswer(value)} />
      ))}
    </ButtonRow>
  );
}
