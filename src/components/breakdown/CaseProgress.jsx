import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../config/theme';
import useFormatters from '../../hooks/useFormatters';
import { PROGRESS_STATES } from '../../utils/breakdownStatus';
import ThemedText from '../common/ThemedText';

const MIN_STEP_WIDTH = 62;

/** The four steps from request to arrival, each with the time at which it was reached. */
export default function CaseProgress({ breakdownCase: { state, timeline } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { formatTime } = useFormatters();
  const reachedIndex = Math.max(...timeline.map(step => PROGRESS_STATES.indexOf(step.state)));
  return (
    <View style={styles.steps}>
      {PROGRESS_STATES.map((stepState, index) => {
        const reachedAt = timeline.find(step => step.state === stepState)?.reachedAt;
        const isCurrent = stepState === state;
        const barColor = index <= reachedIndex ? colors.primary : colors.outlineVariant;
        return (
          <View key={stepState} accessible style={[styles.step, { flexBasis: MIN_STEP_WIDTH * fontScale }]}>
            <View style={[styles.bar, { backgroundColor: barColor }]} />
            <ThemedText
              variant="secondary"
              isBold={isCurrent}
              color={index <= reachedIndex ? 'onSurface' : 'onSurfaceVariant'}
            >
              {t(`breakdown.steps.${stepState}`)}
            </ThemedText>
            {reachedAt && (
              <ThemedText variant="secondary" color="onSurfaceVariant">
                {formatTime(reachedAt)}
              </ThemedText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  step: { flexGrow: 1 },
  bar: { height: 6, borderRadius: RADIUS.pill, marginBottom: SPACING.xs },
});
