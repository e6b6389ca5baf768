import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import useAnnouncement from '../../hooks/useAnnouncement';
import useCaseTexts from '../../hooks/useCaseTexts';
import useFormatters from '../../hooks/useFormatters';
import { isAwaitingPatrol } from '../../utils/breakdownStatus';
import { joinDetails } from '../../utils/text';
import ThemedText from '../common/ThemedText';

function ArrivalFigure({ breakdownCase, nowMs }) {
  const { t } = useTranslation();
  const { formatDuration, formatDateTime } = useFormatters();
  const { getArrivalText } = useCaseTexts();
  const { etaAt } = breakdownCase;
  if (etaAt === null) {
    return <ThemedText variant="tabTitle">{getArrivalText(breakdownCase)}</ThemedText>;
  }
  const remainingSeconds = (Date.parse(etaAt) - nowMs) / 1000;
  if (remainingSeconds < 0) {
    return (
      <ThemedText variant="tabTitle">
        {t('breakdown.status.wasExpected', { time: formatDateTime(etaAt) })}
      </ThemedText>
    );
  }
  return (
    <View style={styles.figure}>
      <ThemedText variant="keyFigure">{formatDuration(remainingSeconds)}</ThemedText>
      <ThemedText variant="rowTitle" color="onSurfaceVariant">
        {getArrivalText(breakdownCase)}
      </ThemedText>
    </View>
  );
}

/** The state of an open case and, while the patrol is awaited, its arrival time. */
export default function CaseHeadline({ breakdownCase, nowMs }) {
  const { getStateText, getArrivalText } = useCaseTexts();
  const stateText = getStateText('breakdown', breakdownCase);
  useAnnouncement(joinDetails(stateText, getArrivalText(breakdownCase)));
  const isAwaited = isAwaitingPatrol(breakdownCase);
  return (
    <View>
      <ThemedText
        role="heading"
        variant={isAwaited ? 'body' : 'tabTitle'}
        color={isAwaited ? 'onSurfaceVariant' : 'onSurface'}
      >
        {stateText}
      </ThemedText>
      {isAwaited && <ArrivalFigure breakdownCase={breakdownCase} nowMs={nowMs} />}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.md },
});
