import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import useFormatters from '../../hooks/useFormatters';
import RowGroup from '../common/RowGroup';
import TrafficEventRow from './TrafficEventRow';

/** Opens the event's detail screen. With `isAlongRoute`, `event.distanceMeters` counts from the route's start. */
function TrafficEventCard({ event, isAlongRoute }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const distanceKey = isAlongRoute ? 'traffic.event.after' : 'traffic.event.away';
  const distanceText =
    event.distanceMeters !== undefined && t(distanceKey, { distance: formatDistance(event.distanceMeters) });
  return (
    <RowGroup>
      <TrafficEventRow
        event={event}
        distanceText={distanceText}
        onPress={() => navigation.navigate('TrafficEvent', { eventId: event.id })}
      />
    </RowGroup>
  );
}

export default memo(TrafficEventCard);
