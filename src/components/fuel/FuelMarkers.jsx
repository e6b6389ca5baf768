import { useMemo } from 'react';
import useFuelLayer from '../../hooks/useFuelLayer';
import useMapLayer from '../../hooks/useMapLayer';
import ClusteredMarkers from '../map/ClusteredMarkers';
import PriceMarker from './PriceMarker';

/** No cluster hides a ranked station, or the cheapest one while the ranking is off. */
export default function FuelMarkers() {
  const { isRankingOn } = useMapLayer().filters;
  const { stations, rankedStations } = useFuelLayer();
  const highlightedStations = useMemo(
    () =>
      isRankingOn
        ? rankedStations
        : rankedStations.slice(0, 1).map(({ rank, ...station }) => ({ ...station, isCheapest: true })),
    [isRankingOn, rankedStations],
  );
  const otherStations = useMemo(
    () => stations.filter(station => !highlightedStations.some(({ id }) => id === station.id)),
    [stations, highlightedStations],
  );
  return (
    <ClusteredMarkers items={otherStations} unclusteredItems={highlightedStations} Marker={PriceMarker} />
  );
}
