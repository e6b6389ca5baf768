import useChargerLayer from '../../hooks/useChargerLayer';
import ClusteredMarkers from '../map/ClusteredMarkers';
import ChargerMarker from './ChargerMarker';

export default function ChargerMarkers() {
  const { chargers } = useChargerLayer();
  return <ClusteredMarkers items={chargers} Marker={ChargerMarker} />;
}
