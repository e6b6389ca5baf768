import usePartnerBranches from '../../hooks/usePartnerBranches';
import ClusteredMarkers from '../map/ClusteredMarkers';
import PartnerMarker from './PartnerMarker';

export default function PartnerMarkers() {
  const { branches } = usePartnerBranches();
  return <ClusteredMarkers items={branches} Marker={PartnerMarker} />;
}
