import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useChargerLayer from '../../hooks/useChargerLayer';
import useChargerTexts from '../../hooks/useChargerTexts';
import useDistanceText from '../../hooks/useDistanceText';
import useItemsInView from '../../hooks/useItemsInView';
import useMapLayer from '../../hooks/useMapLayer';
import { joinDetails } from '../../utils/text';
import ThemedText from '../common/ThemedText';
import FavouriteStar from '../favourites/FavouriteStar';
import EmptyViewMessage from '../map/EmptyViewMessage';
import LayerHeading from '../map/LayerHeading';
import LayerList from '../map/LayerList';
import SelectionPanel from '../map/SelectionPanel';
import ChargerPower from './ChargerPower';
import ChargerRow from './ChargerRow';

export default function ChargerSheet() {
  const { t } = useTranslation();
  const { selectedId, filters, setFilters } = useMapLayer();
  const { query, chargers } = useChargerLayer();
  const { nearestItems, itemCount } = useItemsInView(chargers);
  const selectedCharger = chargers.find(charger => charger.id === selectedId);
  if (selectedCharger) {
    return <ChargerSelection charger={selectedCharger} />;
  }

  const isFiltered = filters.connector !== null || filters.minKw !== null;
  return (
    <LayerList
      query={query}
      items={nearestItems}
      Row={ChargerRow}
      header={
        <LayerHeading
          title={t('charging.title')}
          subtitle={itemCount > 0 && t('parking.inView', { count: itemCount })}
        />
      }
      emptyState={
        <EmptyViewMessage
          icon="ev-station"
          title={t('charging.empty')}
          onResetFilters={isFiltered ? () => setFilters({ connector: null, minKw: null }) : undefined}
        />
      }
    />
  );
}

function ChargerSelection({ charger }) {
  const navigation = useNavigation();
  const distanceText = useDistanceText(charger);
  const { title, connectorText } = useChargerTexts(charger);
  return (
    <SelectionPanel
      title={title}
      subtitle={joinDetails(charger.name && charger.operator, distanceText)}
      destination={charger}
      headerAction={<FavouriteStar targetType="charger" targetId={charger.id} name={title} />}
      onOpenDetail={() => navigation.navigate('ChargerDetail', { chargerId: charger.id })}
    >
      <ChargerPower charger={charger}>
        <ThemedText color="onSurfaceVariant">{connectorText}</ThemedText>
      </ChargerPower>
    </SelectionPanel>
  );
}
