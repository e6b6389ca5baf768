import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import usePlatform from '../../hooks/usePlatform';

/** A map that shows `position` and takes no gestures. `children` are markers or shapes. */
export default function StillMap({ position, zoom = 15, topPadding = 0, style, children }) {
  const { dark } = useTheme();
  const { isAvailable, MapView } = usePlatform().map;
  if (!isAvailable) {
    return null;
  }
  return (
    <View aria-hidden style={style}>
      <MapView
        key={`${position.lat},${position.lng}`}
        initialCamera={{ lat: position.lat, lng: position.lng, zoom }}
        isDark={dark}
        isInteractive={false}
        padding={{ top: topPadding, bottom: 0 }}
        style={MAP_STYLE}
      >
        {children}
      </MapView>
    </View>
  );
}

const MAP_STYLE = { flex: 1 };
