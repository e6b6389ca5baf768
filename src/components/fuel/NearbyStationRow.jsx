import { useNavigation } from '@react-navigation/native';
import useDistanceText from '../../hooks/useDistanceText';
import usePriceAge from '../../hooks/usePriceAge';
import { joinDetails } from '../../utils/text';
import ListRow from '../common/ListRow';
import SourcedPrice from './SourcedPrice';

export default function NearbyStationRow({ item: station }) {
  const navigation = useNavigation();
  const distanceText = useDistanceText(station);
  const { isStale, ageText } = usePriceAge(station.price);
  return (
    <ListRow
      icon="gas-station"
      tone={station.price && !isStale ? 'primary' : 'neutral'}
      title={station.name}
      subtitle={joinDetails(distanceText, ageText)}
      trailing={<SourcedPrice price={station.price} isStale={isStale} />}
      onPress={() =>
        navigation.navigate('FuelStation', { stationId: station.id, fuelType: station.price?.fuelType })
      }
    />
  );
}
