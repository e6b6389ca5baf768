import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useChargerTexts from '../../hooks/useChargerTexts';
import { isFastCharger } from '../../utils/chargers';
import { joinDetails } from '../../utils/text';
import ThemedText from '../common/ThemedText';
import HeaderTag from './HeaderTag';
import KeyCardFrame from './KeyCardFrame';

export default function NearestChargerCard({ charger, distanceText }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, powerText, connectorText } = useChargerTexts(charger);
  const powerTag = powerText && (
    <View>
      <HeaderTag
        icon="lightning-bolt"
        tone={isFastCharger(charger) ? 'success' : 'primary'}
        label={powerText}
      />
    </View>
  );
  return (
    <KeyCardFrame
      title={t('overview.nearestCharger')}
      footnote={joinDetails(title, connectorText)}
      aside={powerTag}
      onPress={() => navigation.navigate('ChargerDetail', { chargerId: charger.id })}
    >
      <ThemedText variant="figure" color="onHeader">
        {distanceText}
      </ThemedText>
    </KeyCardFrame>
  );
}
