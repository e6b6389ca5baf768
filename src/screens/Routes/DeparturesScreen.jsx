import { useTranslation } from 'react-i18next';
import LocationPrompt from '../../components/common/LocationPrompt';
import QueryView from '../../components/common/QueryView';
import StateMessage from '../../components/common/StateMessage';
import ThemedText from '../../components/common/ThemedText';
import DetailLayout from '../../components/layout/DetailLayout';
import StopDepartures from '../../components/routes/StopDepartures';
import useCurrentPosition from '../../hooks/useCurrentPosition';
import useFormatters from '../../hooks/useFormatters';
import useNearbyDepartures from '../../hooks/useNearbyDepartures';
import useNow from '../../hooks/useNow';
import { STOP_RADIUS_METERS } from '../../utils/departures';

const COUNTDOWN_INTERVAL_MS = 10_000;

export default function DeparturesScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const location = useCurrentPosition();
  const query = useNearbyDepartures(location.position);
  const nowMs = useNow(COUNTDOWN_INTERVAL_MS);
  const isWaitingForPosition = location.isLocating || location.permission === 'unknown';

  function renderBoard({ items, hasTimetable }) {
    if (items.length === 0) {
      const state = hasTimetable ? 'empty' : 'noTimetable';
      return (
        <StateMessage
          icon="bus-stop"
          title={t(`routes.departures.${state}Title`, { distance: formatDistance(STOP_RADIUS_METERS) })}
          text={t(`routes.departures.${state}Text`)}
          actionLabel={t('routes.saved.plan')}
          onAction={() => navigation.navigate('RoutesTab', { screen: 'Routes', pop: true })}
        />
      );
    }
    return (
      <>
        {items.map(stop => (
          <StopDepartures key={`${stop.name} ${stop.lat}`} stop={stop} nowMs={nowMs} />
        ))}
        <ThemedText variant="secondary" color="onSurfaceVariant" isCentered>
          {t('routes.option.timetableNote')}
        </ThemedText>
      </>
    );
  }

  return (
    <DetailLayout
      title={t('routes.departures.title')}
      onRefresh={() => Promise.all([location.locate(), query.refetch()])}
    >
      {location.position || isWaitingForPosition ? (
        <QueryView query={query} area="routes">
          {renderBoard}
        </QueryView>
      ) : (
        <LocationPrompt location={location} text={t('routes.departures.locationText')} />
      )}
    </DetailLayout>
  );
}
