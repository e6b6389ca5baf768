import { useTheme } from 'react-native-paper';
import usePlatform from '../../hooks/usePlatform';
import { getZoneKind, isLineGeometry, listGeometryParts } from '../../utils/zones';
import { FILL_ALPHA, PARKING_APPEARANCES } from './parkingAppearances';

export default function ZoneShape({ zone, isSelected }) {
  const { colors } = useTheme();
  const { MapPolygon, MapPolyline } = usePlatform().map;
  const color = colors[PARKING_APPEARANCES[getZoneKind(zone)].mapColor];
  const fillAlpha = isSelected || zone.residentsOnly ? FILL_ALPHA.strong : FILL_ALPHA.normal;

  return listGeometryParts(zone.polygon).map((coordinates, index) =>
    isLineGeometry(zone.polygon) ? (
      <MapPolyline
        key={index}
        coordinates={coordinates}
        color={color}
        width={isSelected ? 9 : 5}
        zIndex={1}
      />
    ) : (
      <MapPolygon key={index} rings={coordinates} fillColor={color + fillAlpha} strokeColor={color} />
    ),
  );
}
