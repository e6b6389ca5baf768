import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACING } from '../../config/theme';
import useExternalApps from '../../hooks/useExternalApps';
import { getEmergencyNumbers } from '../../i18n/emergencyNumbers';
import SurfaceCard from '../common/SurfaceCard';
import ThemedText from '../common/ThemedText';

const MIN_TILE_WIDTH = 64;

export default function EmergencyTiles({ countryCode }) {
  const { t } = useTranslation();
  const { callNumber } = useExternalApps();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.tiles}>
      {getEmergencyNumbers(countryCode).map(({ service, number }) => {
        const title = t(`common.emergencyServices.${service}`);
        return (
          <SurfaceCard
            key={service}
            aria-label={t('common.callLabel', { title, number })}
            onPress={() => callNumber(number)}
            style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
          >
            <ThemedText variant="headline" color="error">
              {number}
            </ThemedText>
            <ThemedText variant="tag">{title}</ThemedText>
          </SurfaceCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    borderRadius: RADIUS.button,
    paddingHorizontal: 3,
    paddingVertical: 14,
  },
});
