import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { SPACING } from '../../config/theme';
import useFormatters from '../../hooks/useFormatters';
import useNow from '../../hooks/useNow';
import { joinDetails } from '../../utils/text';
import ListRow from './ListRow';
import OpeningStateText from './OpeningStateText';
import SurfaceCard from './SurfaceCard';
import ThemedIcon from './ThemedIcon';
import ThemedText from './ThemedText';

function formatInterval(t, { from, to, isUnknown }) {
  const times = from === '00:00' && to === '24:00' ? t('fuel.hours.allDay') : `${from}–${to}`;
  return isUnknown ? t('fuel.hours.uncertain', { times }) : times;
}

function formatDayTimes(t, { intervals }) {
  return intervals.map(interval => formatInterval(t, interval)).join(', ') || t('fuel.hours.closed');
}

/** Open or closed now, from an OpeningHours object. It expands to the times of the next seven days. */
export default function OpeningHoursCard({ hours }) {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatters();
  const nowMs = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const today = hours.days.find(day => formatDate(day.date) === formatDate(nowMs));
  const expansionProps = hours.days.length > 0 && {
    'aria-expanded': isExpanded,
    accessibilityHint: t('fuel.hours.showWeek'),
    onPress: () => setIsExpanded(!isExpanded),
    trailing: <ThemedIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="onSurfaceVariant" />,
  };

  return (
    <SurfaceCard style={styles.card}>
      <ListRow
        icon="clock-outline"
        title={<OpeningStateText state={hours} variant="rowTitle" />}
        subtitle={today && `${t('fuel.hours.today')}: ${formatDayTimes(t, today)}`}
        {...expansionProps}
      />
      {isExpanded && <Divider bold />}
      {isExpanded && (
        <View style={styles.week}>
          {hours.days.map(day => (
            <View key={day.date} accessible style={styles.day}>
              <ThemedText isBold={day === today}>
                {joinDetails(formatWeekday(day.date), day.isHoliday && t('fuel.hours.holiday'))}
              </ThemedText>
              <ThemedText isBold={day === today} style={styles.times}>
                {formatDayTimes(t, day)}
              </ThemedText>
            </View>
          ))}
        </View>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
  week: { paddingVertical: SPACING.md, gap: SPACING.sm },
  day: { flexDirection: 'row', gap: SPACING.lg },
  times: { flex: 1, textAlign: 'right' },
});
