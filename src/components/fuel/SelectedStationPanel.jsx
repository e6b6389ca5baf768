import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useDistanceText from '../../hooks/useDistanceText';
import usePriceAge from '../../hooks/usePriceAge';
import useStationDetail from '../../hooks/useStationDetail';
import { joinDetails } from '../../utils/text';
import ListRow from '../common/ListRow';
import OpeningStateText from '../common/OpeningStateText';
import FavouriteStar from '../favourites/FavouriteStar';
import SelectionPanel from '../map/SelectionPanel';
import SourcedPrice from './SourcedPrice';

/** Draws at once from the layer's `station`; an unranked one gets its address and hours from the detail. */
export default function SelectedStationPanel({ station, fuelType }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: stationId, name, price, rank } = station;
  const detail = useStationDetail(stationId).data ?? (rank ? station : undefined);
  const distanceText = useDistanceText(station);
  const { isStale, ageText } = usePriceAge(price);
  return (
    <SelectionPanel
      title={name}
      subtitle={joinDetails(detail?.address, distanceText)}
      headerAction={<FavouriteStar targetType="station" targetId={stationId} name={name} />}
      destination={station}
      onOpenDetail={() => navigation.navigate('FuelStation', { stationId, fuelType, rank })}
    >
      <ListRow
        icon="gas-station"
        title={t(`common.fuelTypes.${fuelType}`)}
        subtitle={ageText}
        trailing={<SourcedPrice price={price} isStale={isStale} isBest={rank === 1} />}
      >
        {detail && <OpeningStateText state={detail} />}
      </ListRow>
    </SelectionPanel>
  );
}
