import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import { toLatLng } from './coordinates';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
// Long enough for layout and the icon font.
const TRACKING_DURATION_MS = 500;

function SnapshotMarker({ position, anchor = CENTER_ANCHOR, zIndex, accessibilityLabel, onPress, children }) {
  // The map draws the child into a bitmap, on every frame for as long as it tracks changes.
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsTracking(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Marker
      coordinate={toLatLng(position)}
      anchor={anchor}
      zIndex={zIndex}
      tracksViewChanges={isTracking}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress?.()}
      stopPropagation
    >
      {/* Android sizes the bitmap from the marker's one native child, so that child must not be flattened. */}
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}

/** `contentKey` changes whenever the child looks different; the marker is then drawn anew. */
export default function GoogleMapMarker({ contentKey, ...props }) {
  // Android reads zIndex only when it creates the marker.
  return <SnapshotMarker key={`${contentKey} ${props.zIndex}`} {...props} />;
}
