import useFuelLayer from '../../hooks/useFuelLayer';
import useMapLayer from '../../hooks/useMapLayer';
import ClusteredMarkers from '../map/ClusteredMarkers';
import PriceMarker from './PriceMarker';

/** Ranked stations are never clustered. */
export default function FuelMarkers() {
  const { selectedId, selectItem } = useMapLayer();
  const { rankedStations, otherStations } = useFuelLayer();
  return (
    <>
      <ClusteredMarkers items={otherStations} Marker={PriceMarker} />
      {rankedStations.map(station => (
        <PriceMarker
          key={station.id}
          item={station}
          isSelected={station.id === selectedId}
          onSelect={selectItem}
        />
      ))}
    </>
  );
}
