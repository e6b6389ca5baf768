import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useCarRouteInfo from '../../hooks/useCarRouteInfo';
import useFormatters from '../../hooks/useFormatters';
import { listRides } from '../../utils/routeOption';
import { joinDetails } from '../../utils/text';
import StatusTag from '../common/StatusTag';
import SurfaceCard from '../common/SurfaceCard';
import ThemedText from '../common/ThemedText';
import DestinationParkingLine from './DestinationParkingLine';
import LegChain from './LegChain';
import OptionHeadline from './OptionHeadline';
import TrafficDelayTag from './TrafficDelayTag';

export default function RouteOptionCard({ option, isFastest, onPress }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const rides = listRides(option);
  const { data: carRouteInfo } = useCarRouteInfo(option);
  const eventCount = carRouteInfo?.trafficEvents.length ?? 0;
  const delaySeconds = carRouteInfo?.delaySeconds ?? 0;

  return (
    <SurfaceCard onPress={onPress} style={styles.card}>
      <OptionHeadline option={option}>
        <View style={styles.tags}>
          {isFastest && delaySeconds === 0 && <StatusTag tone="success" label={t('routes.option.fastest')} />}
          {delaySeconds > 0 && <TrafficDelayTag delaySeconds={delaySeconds} />}
          {delaySeconds === 0 && eventCount > 0 && (
            <StatusTag tone="error" label={t('overview.carRoute.eventCount', { count: eventCount })} />
          )}
        </View>
      </OptionHeadline>
      <LegChain legs={option.legs} />
      {carRouteInfo && <DestinationParkingLine parking={carRouteInfo.parking} />}
      {rides.length > 0 && (
        <ThemedText variant="secondary" color="onSurfaceVariant">
          {joinDetails(
            option.mode === 'combined' && t(`routes.option.${option.legs[0].mode}`),
            t('routes.option.firstRide', { stop: rides[0].from.name, time: formatTime(rides[0].departAt) }),
            rides.length === 1
              ? t('routes.option.direct')
              : t('routes.option.changes', { count: rides.length - 1 }),
          )}
        </ThemedText>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 6 },
});
