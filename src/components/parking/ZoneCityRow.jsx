import { useTranslation } from 'react-i18next';
import useDistanceText from '../../hooks/useDistanceText';
import useFitBounds from '../../hooks/useFitBounds';
import { joinDetails } from '../../utils/text';
import ListRow from '../common/ListRow';

export default function ZoneCityRow({ item }) {
  const { t } = useTranslation();
  const fitBounds = useFitBounds();
  const distanceText = useDistanceText(item);
  return (
    <ListRow
      icon="city-variant-outline"
      title={item.name}
      subtitle={joinDetails(distanceText, t('parking.zoneCount', { count: item.zoneCount }))}
      onPress={() => fitBounds(item.bounds)}
    />
  );
}
