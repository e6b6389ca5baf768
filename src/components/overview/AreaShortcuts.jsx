import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING } from '../../config/theme';
import useOpenMap from '../../hooks/useOpenMap';
import IconTile from '../common/IconTile';
import PressableArea from '../common/PressableArea';
import SectionTitle from '../common/SectionTitle';
import SurfaceCard from '../common/SurfaceCard';
import ThemedText from '../common/ThemedText';

const MIN_SHORTCUT_WIDTH = 84;

/** Each opens either a screen or a map layer. */
const SHORTCUTS = [
  { textKey: 'fuel', icon: 'gas-station', layerId: 'fuel' },
  { textKey: 'charging', icon: 'ev-station', layerId: 'charging' },
  { textKey: 'partners', icon: 'tag-heart', layerId: 'partners' },
  { textKey: 'traffic', icon: 'car-multiple', screenName: 'TrafficList' },
  { textKey: 'cameras', icon: 'cctv', layerId: 'cameras' },
  { textKey: 'departures', icon: 'bus-clock', screenName: 'Departures' },
  { textKey: 'parkingCheck', icon: 'map-marker-question', screenName: 'ParkingCheck' },
  { textKey: 'garages', icon: 'parking', layerId: 'garages' },
  { textKey: 'zones', icon: 'clock-outline', layerId: 'zones' },
];

export default function AreaShortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMap = useOpenMap();
  const minWidth = MIN_SHORTCUT_WIDTH * useWindowDimensions().fontScale;
  return (
    <>
      <SectionTitle>{t('overview.shortcuts.title')}</SectionTitle>
      <SurfaceCard style={styles.grid}>
        {SHORTCUTS.map(({ textKey, icon, layerId, screenName }) => (
          <PressableArea
            key={textKey}
            onPress={() => (screenName ? navigation.navigate(screenName) : openMap(layerId))}
            style={[styles.shortcut, { minWidth }]}
          >
            <IconTile icon={icon} />
            <ThemedText variant="tag" isCentered>
              {t(`overview.shortcuts.${textKey}`)}
            </ThemedText>
          </PressableArea>
        ))}
      </SurfaceCard>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.sm },
  shortcut: { flexGrow: 1, flexBasis: '30%', alignItems: 'center', gap: 6, paddingVertical: SPACING.sm },
});
