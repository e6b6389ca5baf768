import { useTranslation } from 'react-i18next';
import useFormatters from '../../hooks/useFormatters';
import useFuelLayer, { useLayerFuelType } from '../../hooks/useFuelLayer';
import useItemsInView from '../../hooks/useItemsInView';
import useMapLayer from '../../hooks/useMapLayer';
import { getDistanceMeters } from '../../utils/geometry';
import PressableArea from '../common/PressableArea';
import StateMessage from '../common/StateMessage';
import ThemedText from '../common/ThemedText';
import ToggleIndicator from '../common/ToggleIndicator';
import LayerHeading from '../map/LayerHeading';
import LayerList from '../map/LayerList';
import NearbyStationRow from './NearbyStationRow';
import RankedStationRow from './RankedStationRow';
import SelectedStationPanel from './SelectedStationPanel';

const RANKING_RADIUS_METERS = 10_000;
// The layer's origin is the user's position after rounding, or else the map centre.
const SAME_POSITION_METERS = 150;
const ZOOM_OUT_STEP = 2;

const RankingRow = ({ item }) => <RankedStationRow station={item} rank={item.rank} />;

function useRankingScope() {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const fuelType = useLayerFuelType();
  return { fuel: t(`common.fuelTypes.${fuelType}`), radius: formatDistance(RANKING_RADIUS_METERS) };
}

function RankingSwitch() {
  const { t } = useTranslation();
  const { filters, setFilters, origin, userPosition } = useMapLayer();
  const scope = useRankingScope();
  const isNearUser = userPosition && getDistanceMeters(origin, userPosition) <= SAME_POSITION_METERS;
  return (
    <PressableArea
      role="switch"
      aria-checked={filters.isRankingOn}
      onPress={() => setFilters({ isRankingOn: !filters.isRankingOn })}
    >
      <LayerHeading
        title={t('fuel.layer.cheapestTitle')}
        subtitle={t(isNearUser ? 'fuel.layer.nearUser' : 'fuel.layer.nearCenter', scope)}
      >
        <ToggleIndicator isOn={filters.isRankingOn} />
      </LayerHeading>
    </PressableArea>
  );
}

function NoPricesMessage() {
  const { t } = useTranslation();
  const { setFilters } = useMapLayer();
  const scope = useRankingScope();
  return (
    <StateMessage
      icon="gas-station-off"
      title={t('fuel.layer.noPricesTitle', scope)}
      text={t('fuel.layer.noPricesText', scope)}
      actionLabel={t('fuel.layer.showAll')}
      onAction={() => setFilters({ isRankingOn: false })}
      isPlain
    />
  );
}

function NoStationsMessage() {
  const { t } = useTranslation();
  const { viewport, moveTo } = useMapLayer();
  return (
    <StateMessage
      icon="gas-station-off"
      title={t('fuel.layer.noStationsTitle')}
      actionLabel={t('fuel.layer.zoomOut')}
      onAction={() => moveTo({ ...viewport.center, zoom: Math.max(0, viewport.zoom - ZOOM_OUT_STEP) })}
      isPlain
    />
  );
}

export default function FuelSheet() {
  const { t } = useTranslation();
  const { filters, selectedId } = useMapLayer();
  const fuelType = useLayerFuelType();
  const { stationsQuery, rankingQuery, rankedStations, otherStations } = useFuelLayer();
  const { nearestItems, itemCount } = useItemsInView(otherStations);
  const selectedStation = [...rankedStations, ...otherStations].find(station => station.id === selectedId);

  if (selectedStation) {
    return <SelectedStationPanel station={selectedStation} fuelType={fuelType} />;
  }

  // One list element for both modes keeps the switch mounted, and with it the screen reader's focus.
  const listProps = filters.isRankingOn
    ? { query: rankingQuery, items: rankedStations, Row: RankingRow, emptyState: <NoPricesMessage /> }
    : { query: stationsQuery, items: nearestItems, Row: NearbyStationRow, emptyState: <NoStationsMessage /> };
  const header = (
    <>
      <RankingSwitch />
      {!filters.isRankingOn && itemCount > 0 && (
        <ThemedText variant="label" color="onSurfaceVariant">
          {t('fuel.layer.inView', { count: itemCount })}
        </ThemedText>
      )}
    </>
  );
  return <LayerList header={header} {...listProps} />;
}
