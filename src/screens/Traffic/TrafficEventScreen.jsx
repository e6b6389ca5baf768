import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import ActionButton from '../../components/common/ActionButton';
import ListRow from '../../components/common/ListRow';
import NoticeBanner from '../../components/common/NoticeBanner';
import OfflineBanner from '../../components/common/OfflineBanner';
import QueryView from '../../components/common/QueryView';
import RowGroup from '../../components/common/RowGroup';
import StateMessage from '../../components/common/StateMessage';
import ThemedText from '../../components/common/ThemedText';
import DetailLayout from '../../components/layout/DetailLayout';
import MapDetailLayout from '../../components/layout/MapDetailLayout';
import NearbyCameras from '../../components/traffic/NearbyCameras';
import TrafficEventMarker from '../../components/traffic/TrafficEventMarker';
import useCachedQuery from '../../hooks/useCachedQuery';
import useFocusedPolling from '../../hooks/useFocusedPolling';
import useDistanceText from '../../hooks/useDistanceText';
import useFormatters from '../../hooks/useFormatters';
import useOpenMap from '../../hooks/useOpenMap';
import usePlatform from '../../hooks/usePlatform';
import { NATIONWIDE_TRAFFIC_CACHE_KEY, TRAFFIC_POLL_INTERVAL_MS } from '../../hooks/useTrafficEvents';
import useTrafficEventTexts from '../../hooks/useTrafficEventTexts';
import { trafficApi } from '../../services/trafficApi';
import { selectStoredResponse } from '../../store/slices/responseCacheSlice';
import { joinDetails } from '../../utils/text';
import { TRAFFIC_EVENT_APPEARANCES } from '../../utils/trafficEvent';
import { decodeTrafficLine } from '../../utils/trafficFlow';

/** Until its own request answers, the event comes from the stored list, so that it also opens offline. */
function useTrafficEventQuery(eventId) {
  const query = useCachedQuery(
    trafficApi.endpoints.getTrafficEvent,
    eventId,
    useFocusedPolling(TRAFFIC_POLL_INTERVAL_MS),
  );
  const storedList = useSelector(state => selectStoredResponse(state, NATIONWIDE_TRAFFIC_CACHE_KEY));
  const listedEvent = storedList?.data.items.find(event => event.id === eventId);
  return !query.isCurrent && listedEvent
    ? { ...query, data: listedEvent, loadedAtMs: storedList.loadedAtMs }
    : query;
}

function TrafficEventDetail({ query }) {
  const event = query.data;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { MapPolyline } = usePlatform().map;
  const { formatDate, formatTime } = useFormatters();
  const openMap = useOpenMap();
  const { title, subtype, direction, delay, period } = useTrafficEventTexts(event);
  const distance = useDistanceText(event);
  const { icon, tone, markerBackground } = TRAFFIC_EVENT_APPEARANCES[event.type];
  const formatInstant = instant => `${formatDate(instant)}, ${formatTime(instant)}`;

  const marker = (
    <>
      {event.polyline && (
        <MapPolyline
          coordinates={decodeTrafficLine(event.polyline)}
          color={colors[markerBackground]}
          width={6}
        />
      )}
      <TrafficEventMarker item={event} isSelected />
    </>
  );
  const showOnMap = () => openMap('traffic', { lat: event.lat, lng: event.lng });
  return (
    <MapDetailLayout
      position={event}
      marker={marker}
      title={title}
      subtitle={joinDetails(direction, distance && t('traffic.event.away', { distance }))}
      footer={<ActionButton icon="map-outline" label={t('traffic.showOnMap')} onPress={showOnMap} />}
    >
      <OfflineBanner query={query} />
      {event.isPlanned && (
        <NoticeBanner tone="primary" icon="calendar-clock" text={`${t('traffic.event.planned')} ${period}`} />
      )}
      {event.description !== '' && <ThemedText selectable>{event.description}</ThemedText>}
      <RowGroup>
        {delay && (
          <ListRow icon="timer-sand" tone="error" title={delay} subtitle={t('traffic.event.delay')} />
        )}
        {subtype && <ListRow icon={icon} tone={tone} title={subtype} subtitle={t('traffic.event.effect')} />}
        <ListRow icon="clock-start" title={formatInstant(event.start)} subtitle={t('traffic.event.start')} />
        {event.end && (
          <ListRow icon="clock-end" title={formatInstant(event.end)} subtitle={t('traffic.event.end')} />
        )}
      </RowGroup>
      <NearbyCameras position={event} />
    </MapDetailLayout>
  );
}

/** Params: `eventId`. */
export default function TrafficEventScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useTrafficEventQuery(route.params.eventId);
  const hasEnded = query.error?.status === 404;
  if (query.data && !hasEnded) {
    return <TrafficEventDetail query={query} />;
  }
  return (
    <DetailLayout title={t('traffic.event.title')}>
      {hasEnded ? (
        <StateMessage
          icon="check-circle-outline"
          tone="success"
          title={t('traffic.event.endedTitle')}
          text={t('traffic.event.endedText')}
          actionLabel={t('traffic.map.openList')}
          onAction={() => navigation.popTo('TrafficList')}
        />
      ) : (
        <QueryView query={query} area="traffic" />
      )}
    </DetailLayout>
  );
}
