import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import useFormatters from '../../hooks/useFormatters';
import { listUpcomingDepartures } from '../../utils/departures';
import { joinDetails } from '../../utils/text';
import ActionButton from '../common/ActionButton';
import RowGroup from '../common/RowGroup';
import StatusTag from '../common/StatusTag';
import ThemedText from '../common/ThemedText';
import LineBadge from './LineBadge';

const COLLAPSED_DEPARTURE_COUNT = 4;

function DepartureRow({ departure, nowMs }) {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration, formatTime } = useFormatters();
  const { arriveAt, departAt, platform, minutesLeft } = departure;
  const countdown = minutesLeft === 0 ? t('routes.departures.now') : formatDuration(minutesLeft * 60);

  return (
    <View accessible style={styles.row}>
      <View style={styles.badge}>
        <LineBadge service={departure} />
      </View>
      <View style={styles.texts}>
        <ThemedText>{departure.headsign}</ThemedText>
        <ThemedText variant="secondary" color="onSurfaceVariant">
          {joinDetails(
            t('routes.departures.arrives', { time: formatTime(arriveAt) }),
            t('routes.departures.departs', { time: formatDateTime(departAt, nowMs) }),
            platform && t('routes.detail.platform', { platform }),
          )}
        </ThemedText>
      </View>
      <ThemedText variant="rowTitle" color={minutesLeft === 0 ? 'success' : 'onSurface'} isBold>
        {minutesLeft === null ? formatTime(departAt) : countdown}
      </ThemedText>
    </View>
  );
}

/** A stop with the departures that are still to come at `nowMs`. */
export default function StopDepartures({ stop, nowMs }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const departures = listUpcomingDepartures(stop.departures, nowMs);

  return (
    <RowGroup>
      <View style={styles.row}>
        <ThemedText role="heading" variant="section" style={styles.texts}>
          {stop.name}
        </ThemedText>
        <StatusTag icon="walk" label={formatDistance(stop.distanceMeters)} />
      </View>
      {departures.slice(0, isExpanded ? undefined : COLLAPSED_DEPARTURE_COUNT).map((departure, index) => (
        <DepartureRow key={index} departure={departure} nowMs={nowMs} />
      ))}
      {departures.length === 0 && (
        <ThemedText color="onSurfaceVariant" style={styles.emptyText}>
          {t('routes.departures.none')}
        </ThemedText>
      )}
      {departures.length > COLLAPSED_DEPARTURE_COUNT && (
        <ActionButton
          variant="text"
          label={t(isExpanded ? 'routes.departures.showFewer' : 'routes.departures.showMore')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: 10 },
  badge: { minWidth: 44 },
  texts: { flex: 1 },
  emptyText: { paddingVertical: SPACING.md },
});
