import { useImperativeHandle } from 'react';
import useFitBounds from '../../hooks/useFitBounds';
import useMapLayer from '../../hooks/useMapLayer';
import useZoneLayer from '../../hooks/useZoneLayer';
import { findPressedZone } from '../../utils/zoneHitTest';
import ClusteredMarkers from '../map/ClusteredMarkers';
import IconMarker from '../map/IconMarker';
import MemoizedItem from '../map/MemoizedItem';
import ZoneShape from './ZoneShape';

export default function ZoneShapes() {
  const { selectedId, viewport, hitTestRef } = useMapLayer();
  const { drawnZones, cities, showsCities } = useZoneLayer();
  useImperativeHandle(hitTestRef, () => ({
    findItemId: position => findPressedZone(drawnZones, { position, zoom: viewport.zoom })?.id,
  }));

  if (showsCities) {
    return <ClusteredMarkers items={cities} Marker={CityMarker} />;
  }
  return drawnZones.map(zone => (
    <MemoizedItem key={zone.id} Component={ZoneShape} zone={zone} isSelected={zone.id === selectedId} />
  ));
}

function CityMarker({ item }) {
  const fitBounds = useFitBounds();
  return <IconMarker item={item} icon="parking" label={item.name} onSelect={() => fitBounds(item.bounds)} />;
}
