import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { SPACING } from '../../config/theme';
import useMapLayer from '../../hooks/useMapLayer';
import { getDistanceMeters } from '../../utils/geometry';
import NoticeBanner from '../common/NoticeBanner';
import ThemedText from '../common/ThemedText';
import ZoneCityRow from './ZoneCityRow';

/** Offers the covered `cities`, nearest first. */
export default function NoZoneData({ cities }) {
  const { t } = useTranslation();
  const { viewport } = useMapLayer();
  const getCityDistance = city => getDistanceMeters(viewport.center, city);
  const nearestCities = [...cities].sort((first, second) => getCityDistance(first) - getCityDistance(second));
  return (
    <View>
      <NoticeBanner tone="primary" icon="map-marker-off-outline" text={t('parking.noZoneData')} />
      <ThemedText variant="secondary" color="onSurfaceVariant" style={styles.hint}>
        {t('parking.chooseCity')}
      </ThemedText>
      {nearestCities.map((city, index) => (
        <View key={city.id}>
          {index > 0 && <Divider bold />}
          <ZoneCityRow item={city} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ hint: { marginTop: SPACING.md } });
