import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import useFormatters from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/text';
import SurfaceCard from '../common/SurfaceCard';
import ThemedText from '../common/ThemedText';

/** The hours of one restriction for the next seven `days`, with public holidays. */
export default function ZoneSchedule({ title, days }) {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  return (
    <SurfaceCard style={styles.card}>
      <ThemedText role="heading" variant="rowTitle">
        {t('parking.hours.week', { title })}
      </ThemedText>
      {days.map(({ date, isHoliday, intervals }) => (
        <View key={date} accessible style={styles.day}>
          <ThemedText color="onSurfaceVariant">
            {joinDetails(formatWeekday(date), isHoliday && t('fuel.hours.holiday'))}
          </ThemedText>
          <ThemedText style={styles.times}>
            {intervals.map(({ from, to }) => `${from}–${to}`).join(', ') || t('parking.hours.none')}
          </ThemedText>
        </View>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  day: { flexDirection: 'row', gap: SPACING.lg },
  times: { flex: 1, textAlign: 'right' },
});
