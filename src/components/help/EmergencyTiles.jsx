import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../config/theme';
import useExternalApps from '../../hooks/useExternalApps';
import { getEmergencyNumbers } from '../../i18n/emergencyNumbers';
import SurfaceCard from '../common/SurfaceCard';
import ThemedText from '../common/ThemedText';

export default function EmergencyTiles({ countryCode }) {
  const { t } = useTranslation();
  const { callNumber } = useExternalApps();
  return (
    <View style={styles.tiles}>
      {getEmergencyNumbers(countryCode).map(({ service, number }) => {
        const title = t(`common.emergencyServices.${service}`);
        return (
          <SurfaceCard
            key={service}
            aria-label={t('common.callLabel', { title, number })}
            onPress={() => callNumber(number)}
            style={styles.tile}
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
    minWidth: '20%',
    alignItems: 'center',
    borderRadius: RADIUS.button,
    paddingHorizontal: 3,
    paddingVertical: 14,
  },
});
