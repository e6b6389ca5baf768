import usePlatform from '../../hooks/usePlatform';
import ThemedIcon from '../common/ThemedIcon';

export const PIN_SIZE = 44;

// The tip of the icon ends a twelfth above the bottom of its box.
const TIP_ANCHOR = { x: 0.5, y: 11 / 12 };

/** The red pin of a chosen position. */
export default function PinMarker({ position, label }) {
  const { MapMarker } = usePlatform().map;
  return (
    <MapMarker position={position} anchor={TIP_ANCHOR} accessibilityLabel={label} contentKey="pin" zIndex={3}>
      <ThemedIcon name="map-marker" size={PIN_SIZE} color="error" />
    </MapMarker>
  );
}
