import { useTranslation } from 'react-i18next';
import useFormatters from '../../hooks/useFormatters';
import useFuelLayer, { useLayerFuelType } from '../../hooks/useFuelLayer';
import useItemsInView from '../../hooks/useItemsInView';
import useMapLayer from '../../hooks/useMapLayer';
import { RANKING_RADIUS_METERS } from '../../utils/fuelRanking';
import StateMessage from '../common/StateMessage';
import ThemedText from '../common/ThemedText';
import EmptyViewMessage from '../map/EmptyViewMessage';
import LayerList from '../map/LayerList';
import NearbyStationRow from './NearbyStationRow';
import RankedStationRow from './RankedStationRow';
import RankingSwitch from './RankingSwitch';
import SelectedStationPanel from './SelectedStationPanel';

const RankingRow = ({ item }) => <RankedStationRow station={item} rank={item.rank} />;

export default function FuelSheet() {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { filters, setFilters, selectedId } = useMapLayer();
  const fuelType = useLayerFuelType();
  const { stationsQuery, rankingQuery, stations, rankedStations } = useFuelLayer();
  const { nearestItems, itemCount } = useItemsInView(stations);
  const selectedStation = [...rankedStations, ...stations].find(station => station.id === selectedId);
  const scopeTexts = {
    fuel: t(`common.fuelTypes.${fuelType}`),
    radius: formatDistance(RANKING_RADIUS_METERS),
  };

  if (selectedStation) {
    return <SelectedStationPanel station={selectedStation} fuelType={fuelType} />;
  }

  const rankingProps = {
    query: rankingQuery,
    items: rankedStations,
    Row: RankingRow,
    emptyState: (
      <StateMessage
        icon="gas-station-off"
        title={t('fuel.layer.noPricesTitle', scopeTexts)}
        text={t('fuel.layer.noPricesText', scopeTexts)}
        actionLabel={t('fuel.layer.showAll')}
        onAction={() => setFilters({ isRankingOn: false })}
        isPlain
      />
    ),
  };
  const nearbyProps = {
    query: stationsQuery,
    items: nearestItems,
    Row: NearbyStationRow,
    emptyState: <EmptyViewMessage icon="gas-station-off" title={t('fuel.layer.noStationsTitle')} />,
  };
  const header = (
    <>
      <RankingSwitch rankedStations={rankedStations} scopeTexts={scopeTexts} />
      {!filters.isRankingOn && itemCount > 0 && (
        <ThemedText variant="label" color="onSurfaceVariant">
          {t('fuel.layer.inView', { count: itemCount })}
        </ThemedText>
      )}
    </>
  );
  // One list element for both modes keeps the switch mounted, and with it the screen reader's focus.
  return <LayerList header={header} {...(filters.isRankingOn ? rankingProps : nearbyProps)} />;
}
