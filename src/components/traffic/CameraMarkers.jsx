import { memo } from 'react';
import useCameras from '../../hooks/useCameras';
import ClusteredMarkers from '../map/ClusteredMarkers';
import IconMarker from '../map/IconMarker';

const CameraMarker = memo(function CameraMarker(markerProps) {
  return <IconMarker icon="cctv" label={markerProps.item.name} {...markerProps} />;
});

export default function CameraMarkers() {
  return <ClusteredMarkers items={useCameras().cameras} Marker={CameraMarker} />;
}
