import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useAddressLabel from '../../hooks/useAddressLabel';
import useFormatters from '../../hooks/useFormatters';
import useNearbyDepartures from '../../hooks/useNearbyDepartures';
import { STOP_RADIUS_METERS } from '../../utils/departures';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';

/** The other screens of the Routes tab. With both `from` and `to`, the traffic list opens for that route. */
export default function PlannerLinks({ position, from, to }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const ends = { from: useAddressLabel(from), to: useAddressLabel(to) };
  const alongRoute = from && to ? ends : undefined;
  const departures = useNearbyDepartures(position);
  const stopCount = departures.isCurrent ? departures.data.items.length : 0;
  const distance = formatDistance(STOP_RADIUS_METERS);

  return (
    <RowGroup>
      <ListRow
        icon="bus-clock"
        title={t('routes.departures.title')}
        subtitle={
          stopCount > 0
            ? t('routes.departures.summary', { count: stopCount, distance })
            : t('routes.departures.teaser')
        }
        onPress={() => navigation.navigate('Departures')}
      />
      <ListRow
        icon="traffic-cone"
        title={t(alongRoute ? 'routes.planner.trafficOnRoute' : 'routes.planner.traffic')}
        subtitle={t('routes.planner.trafficText')}
        onPress={() => navigation.navigate('TrafficList', { alongRoute })}
      />
      <ListRow
        icon="bookmark-outline"
        title={t('routes.saved.title')}
        onPress={() => navigation.navigate('SavedRoutes')}
      />
    </RowGroup>
  );
}
