import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { RADIUS, SPACING } from '../../config/theme';
import useIsElectricDriver from '../../hooks/useIsElectricDriver';
import useNow from '../../hooks/useNow';
import useOpenMap from '../../hooks/useOpenMap';
import { selectSettings } from '../../store/slices/settingsSlice';
import { getPricedFuelType, isPriceExpired } from '../../utils/fuelPrice';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import CheapestFuelCard from './CheapestFuelCard';
import KeyCardFrame from './KeyCardFrame';
import NearestChargerCard from './NearestChargerCard';

/** The cheapest station, or the nearest charger for an electric car. `overview` is a result of `useOverview`. */
export default function KeyCard({ overview }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openMap = useOpenMap();
  const nowMs = useNow();
  const { preferredFuel } = useSelector(selectSettings);
  const isElectric = useIsElectricDriver();
  const { data, error } = overview.query;
  const fieldName = isElectric ? 'charger' : 'fuelStation';
  const title = t(
    isElectric ? 'overview.nearestCharger' : `overview.cheapest.${getPricedFuelType(preferredFuel)}`,
  );

  if (!data && !error) {
    return (
      <KeyCardFrame title={title} footnote={t('common.loading')}>
        <View style={[styles.skeleton, { backgroundColor: colors.headerOverlay }]} />
      </KeyCardFrame>
    );
  }
  const target = data?.[fieldName];
  if (target && isElectric) {
    return <NearestChargerCard charger={target} distanceText={overview.formatDistanceTo(target)} />;
  }
  if (target && !isPriceExpired(target.price, nowMs)) {
    return <CheapestFuelCard station={target} distanceText={overview.formatDistanceTo(target)} />;
  }
  const isNothingNear = target === null && !data.failedFields.includes(fieldName);
  return (
    <KeyCardFrame
      title={title}
      footnote={t('overview.searchOnMap')}
      aside={<ThemedIcon name="chevron-right" color="onHeaderVariant" />}
      onPress={() => openMap(isElectric ? 'charging' : 'fuel')}
    >
      <ThemedText variant="section" color="onHeader" style={styles.message}>
        {t(isNothingNear ? `overview.empty.${fieldName}` : 'overview.unavailable')}
      </ThemedText>
    </KeyCardFrame>
  );
}

const styles = StyleSheet.create({
  skeleton: { width: 132, height: 32, marginVertical: 6, borderRadius: RADIUS.tag },
  message: { marginVertical: SPACING.xs },
});
