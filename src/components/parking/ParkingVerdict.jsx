import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../config/theme';
import useFormatters from '../../hooks/useFormatters';
import useWeekTimeFormatter from '../../hooks/useWeekTimeFormatter';
import { listDeadlines } from '../../utils/parkingAnswer';
import { joinDetails } from '../../utils/text';
import { formatDeadline } from '../../utils/zoneText';
import IconTile from '../common/IconTile';
import SurfaceCard from '../common/SurfaceCard';
import ThemedText from '../common/ThemedText';
import { PARKING_APPEARANCES } from './parkingAppearances';

/** The one answer: the status, until when it holds, and the next time to act. */
export default function ParkingVerdict({ answer }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDuration } = useFormatters();
  const formatWeekTime = useWeekTimeFormatter();
  const { status, statusUntil, maxMinutes, dateTime, zone } = answer;
  const [deadline, laterDeadline] = listDeadlines(answer);
  const { icon, tone } = PARKING_APPEARANCES[status ?? 'unknown'];
  const hasRule = status !== null && status !== 'unknown';
  const untilText = statusUntil && t('parking.check.until', { time: formatWeekTime(statusUntil) });
  const arrivalText = t('parking.check.arrival', { time: formatWeekTime(dateTime) });
  const laterDeadlineText =
    laterDeadline && formatDeadline(t, laterDeadline.reason, formatWeekTime(laterDeadline.deadlineMs));
  const stayText = maxMinutes && t('parking.maxStayShort', { duration: formatDuration(maxMinutes * 60) });

  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} size={56} isRound />
        <View style={styles.texts}>
          <ThemedText role="heading" aria-live="polite" variant="screenTitle">
            {status ? t(`parking.check.statuses.${status}`) : t('parking.noZoneData')}
          </ThemedText>
          <ThemedText color="onSurfaceVariant">
            {hasRule
              ? joinDetails(untilText, status === 'fee' && zone.tariffText)
              : t('parking.check.readSign')}
          </ThemedText>
        </View>
      </View>
      {deadline && (
        <View accessible style={[styles.deadline, { backgroundColor: colors.background }]}>
          <ThemedText variant="label" color="onSurfaceVariant">
            {t(`parking.check.deadlines.${deadline.reason}`)}
          </ThemedText>
          <ThemedText variant="keyFigure">{formatWeekTime(deadline.deadlineMs)}</ThemedText>
          <ThemedText variant="secondary" color="onSurfaceVariant">
            {deadline.reason === 'leave' ? joinDetails(arrivalText, stayText) : laterDeadlineText}
          </ThemedText>
        </View>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  deadline: { padding: SPACING.lg, borderRadius: RADIUS.tile },
});
