import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import useChargerTexts from '../../hooks/useChargerTexts';
import useDistanceText from '../../hooks/useDistanceText';
import { isFastCharger } from '../../utils/chargers';
import { joinDetails } from '../../utils/text';
import ListRow from '../common/ListRow';
import ThemedText from '../common/ThemedText';

function ChargerRow({ item }) {
  const navigation = useNavigation();
  const distanceText = useDistanceText(item);
  const { title, powerText, connectorText } = useChargerTexts(item);
  return (
    <ListRow
      icon="ev-station"
      tone={isFastCharger(item) ? 'success' : 'primary'}
      title={title}
      subtitle={joinDetails(distanceText, connectorText)}
      trailing={powerText ? <ThemedText variant="section">{powerText}</ThemedText> : undefined}
      onPress={() => navigation.navigate('ChargerDetail', { chargerId: item.id })}
    />
  );
}

export default memo(ChargerRow);
