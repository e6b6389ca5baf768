import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useDistanceText from '../../hooks/useDistanceText';
import useGarageLayer from '../../hooks/useGarageLayer';
import useGarageTexts from '../../hooks/useGarageTexts';
import useItemsInView from '../../hooks/useItemsInView';
import useMapLayer from '../../hooks/useMapLayer';
import { joinDetails } from '../../utils/text';
import StatusTag from '../common/StatusTag';
import FavouriteStar from '../favourites/FavouriteStar';
import EmptyViewMessage from '../map/EmptyViewMessage';
import LayerHeading from '../map/LayerHeading';
import LayerList from '../map/LayerList';
import SelectionPanel from '../map/SelectionPanel';
import GaragePrices from './GaragePrices';
import GarageRow from './GarageRow';

export default function GarageSheet() {
  const { t } = useTranslation();
  const { selectedId, filters, setFilters } = useMapLayer();
  const { query, garages } = useGarageLayer();
  const { nearestItems, itemCount } = useItemsInView(garages);
  const selectedGarage = garages.find(garage => garage.id === selectedId);
  if (selectedGarage) {
    return <GarageSelection garage={selectedGarage} />;
  }

  const isFiltered = filters.hasMemberBenefit || filters.isParkAndRide;
  const resetFilters = () => setFilters({ hasMemberBenefit: false, isParkAndRide: false });
  return (
    <LayerList
      query={query}
      items={nearestItems}
      Row={GarageRow}
      header={
        <LayerHeading
          title={t('parking.garage.title')}
          subtitle={itemCount > 0 && t('parking.inView', { count: itemCount })}
        />
      }
      emptyState={
        <EmptyViewMessage
          icon="garage-variant"
          title={t('parking.garage.empty')}
          onResetFilters={isFiltered ? resetFilters : undefined}
        />
      }
    />
  );
}

function GarageSelection({ garage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const distanceText = useDistanceText(garage);
  const { title, spacesText } = useGarageTexts(garage);
  return (
    <SelectionPanel
      title={title}
      subtitle={joinDetails(distanceText, spacesText)}
      destination={garage}
      headerAction={<FavouriteStar targetType="garage" targetId={garage.id} name={title} />}
      onOpenDetail={() => navigation.navigate('GarageDetail', { garageId: garage.id })}
    >
      <GaragePrices garage={garage} />
      {garage.memberBenefit && (
        <StatusTag
          style={styles.benefit}
          tone="success"
          icon="tag-heart"
          label={t('parking.garage.benefit', { benefit: garage.memberBenefit })}
        />
      )}
    </SelectionPanel>
  );
}

const styles = StyleSheet.create({ benefit: { alignSelf: 'flex-start' } });
