import useMapLayer from '../../hooks/useMapLayer';
import useZoneLayer from '../../hooks/useZoneLayer';
import ClusteredMarkers from '../map/ClusteredMarkers';
import IconMarker from '../map/IconMarker';
import ZoneShape from './ZoneShape';

export default function ZoneShapes() {
  const { selectedId, selectItem } = useMapLayer();
  const { drawnZones, cities, showsCities } = useZoneLayer();
  if (showsCities) {
    return <ClusteredMarkers items={cities} Marker={CityMarker} />;
  }
  return drawnZones.map(zone => (
    <ZoneShape key={zone.id} zone={zone} isSelected={zone.id === selectedId} onSelect={selectItem} />
  ));
}

function CityMarker({ item }) {
  const { fitBounds } = useMapLayer();
  return <IconMarker item={item} icon="parking" label={item.name} onSelect={() => fitBounds(item.bounds)} />;
}
