import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../config/theme';
import usePlatform from '../../hooks/usePlatform';
import { getBoundsOfPositions, isInsideBounds } from '../../utils/geometry';
import BackButton from '../layout/BackButton';
import ScreenStatusBar from '../layout/ScreenStatusBar';
import IconMarker from '../map/IconMarker';
import PinMarker from '../map/PinMarker';

const STREET_ZOOM = 15;
const MIN_MAP_HEIGHT = 240;
const PREFERRED_PANEL_HEIGHT = 500;

/** A map of the member's `position` and the patrol, above a scrolling panel with `children`. */
export default function CaseMapLayout({ position, patrolPosition, children }) {
  const { t } = useTranslation();
  const { colors, shadows, dark } = useTheme();
  const { MapView } = usePlatform().map;
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const mapRef = useRef(null);
  const hasUserMovedMapRef = useRef(false);
  const [visibleBounds, setVisibleBounds] = useState(null);
  const isMapReady = visibleBounds !== null;

  function handleViewportChange({ bounds, isGesture }) {
    hasUserMovedMapRef.current ||= isGesture;
    setVisibleBounds(bounds);
  }

  const showPatrol = useEffectEvent(() => {
    if (!hasUserMovedMapRef.current && !isInsideBounds(patrolPosition, visibleBounds)) {
      mapRef.current.fitBounds(getBoundsOfPositions([position, patrolPosition]));
    }
  });
  useEffect(() => {
    if (isMapReady && patrolPosition) {
      showPatrol();
    }
  }, [isMapReady, patrolPosition]);

  return (
    <View style={styles.fill}>
      <ScreenStatusBar />
      <MapView
        ref={mapRef}
        initialCamera={{ ...position, zoom: STREET_ZOOM }}
        isDark={dark}
        padding={{ top: insets.top + SPACING.lg, bottom: RADIUS.sheet }}
        onViewportChange={handleViewportChange}
        style={{ height: Math.max(MIN_MAP_HEIGHT, height - PREFERRED_PANEL_HEIGHT) + RADIUS.sheet }}
      >
        <PinMarker position={position} label={t('breakdown.pin.label')} />
        {patrolPosition && (
          <IconMarker
            item={patrolPosition}
            icon="tow-truck"
            label={t('breakdown.status.patrol')}
            color="onAssistance"
            background="assistance"
            isSelected
          />
        )}
      </MapView>
      <View style={[styles.backButton, { top: insets.top + SPACING.xs }]}>
        <BackButton isFloating />
      </View>
      <View style={[styles.panel, shadows.bar, { backgroundColor: colors.surface }]}>
        <ScrollView contentContainerStyle={[styles.content, { paddingBottom: SPACING.sm + insets.bottom }]}>
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backButton: { position: 'absolute', left: SPACING.page },
  panel: {
    flex: 1,
    marginTop: -RADIUS.sheet,
    paddingTop: SPACING.md,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  content: { paddingHorizontal: 20, paddingTop: SPACING.sm, gap: SPACING.md },
});
