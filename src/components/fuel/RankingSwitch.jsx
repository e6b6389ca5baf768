import { useTranslation } from 'react-i18next';
import useMapLayer from '../../hooks/useMapLayer';
import { findLeadingBounds } from '../../utils/fuelRanking';
import { getDistanceMeters } from '../../utils/geometry';
import PressableArea from '../common/PressableArea';
import ToggleIndicator from '../common/ToggleIndicator';
import LayerHeading from '../map/LayerHeading';

// The layer's origin is the user's position after rounding, or else the map centre.
const SAME_POSITION_METERS = 150;

/** "Cheapest 10". Switching it on brings the first ranks into view. `scopeTexts` is `{ fuel, radius }`. */
export default function RankingSwitch({ rankedStations, scopeTexts }) {
  const { t } = useTranslation();
  const { filters, setFilters, origin, userPosition, viewport, fitBounds } = useMapLayer();
  const isNearUser = userPosition && getDistanceMeters(origin, userPosition) <= SAME_POSITION_METERS;

  function toggleRanking() {
    const isRankingOn = !filters.isRankingOn;
    const bounds =
      isRankingOn && findLeadingBounds(rankedStations, { origin, visibleBounds: viewport.bounds });
    setFilters({ isRankingOn });
    if (bounds) {
      fitBounds(bounds);
    }
  }

  return (
    <PressableArea role="switch" aria-checked={filters.isRankingOn} onPress={toggleRanking}>
      <LayerHeading
        title={t('fuel.layer.cheapestTitle')}
        subtitle={t(isNearUser ? 'fuel.layer.nearUser' : 'fuel.layer.nearCenter', scopeTexts)}
      >
        <ToggleIndicator isOn={filters.isRankingOn} />
      </LayerHeading>
    </PressableArea>
  );
}
