import useGarageLayer from '../../hooks/useGarageLayer';
import ClusteredMarkers from '../map/ClusteredMarkers';
import GarageMarker from './GarageMarker';

export default function GarageMarkers() {
  const { garages } = useGarageLayer();
  return <ClusteredMarkers items={garages} Marker={GarageMarker} />;
}
