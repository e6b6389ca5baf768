import { memo } from 'react';
import { useTheme } from 'react-native-paper';
import usePlatform from '../../hooks/usePlatform';
import { getZoneKind, isLargeZone, isLineGeometry, listGeometryParts } from '../../utils/zones';
import { FILL_ALPHA, PARKING_LOOKS } from './parkingLooks';

function ZoneShape({ zone, isSelected, onSelect }) {
  const { colors } = useTheme();
  const { MapPolygon, MapPolyline } = usePlatform().map;
  const color = colors[PARKING_LOOKS[getZoneKind(zone)].mapColor];
  const handlePress = onSelect && (() => onSelect(zone.id));
  // Streets and bays lie above their district, so that they receive the taps.
  const zIndex = isLargeZone(zone) ? 0 : 1;
  const fillAlpha = isSelected || zone.residentsOnly ? FILL_ALPHA.strong : FILL_ALPHA.normal;

  return listGeometryParts(zone.polygon).map((coordinates, index) =>
    isLineGeometry(zone.polygon) ? (
      <MapPolyline
        key={index}
        coordinates={coordinates}
        color={color}
        width={isSelected ? 9 : 5}
        zIndex={zIndex}
        onPress={handlePress}
      />
    ) : (
      <MapPolygon
        key={index}
        rings={coordinates}
        fillColor={color + fillAlpha}
        strokeColor={color}
        zIndex={zIndex}
        onPress={handlePress}
      />
    ),
  );
}

// Each pan loads the same zones as new objects. Comparing by value keeps their overlays on the map.
function arePropsEqual(previous, next) {
  const isSameZone =
    previous.zone === next.zone || JSON.stringify(previous.zone) === JSON.stringify(next.zone);
  return isSameZone && previous.isSelected === next.isSelected && previous.onSelect === next.onSelect;
}

export default memo(ZoneShape, arePropsEqual);
