import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../../config/theme';
import useFormatters from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/text';
import PressableArea from '../common/PressableArea';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import LineBadge from './LineBadge';

/** Line, direction and length of a transit leg. A press lists the stops on the way. */
export default function RideDetails({ leg }) {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const { intermediateStops } = leg;
  const isExpandable = intermediateStops.length > 0;
  const Container = isExpandable ? PressableArea : View;
  const pressProps = isExpandable && {
    'aria-expanded': isExpanded,
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <>
      <Container style={styles.summary} {...pressProps}>
        <View style={styles.row}>
          <LineBadge service={leg} />
          <ThemedText style={styles.text}>
            {t('routes.detail.direction', { headsign: leg.headsign })}
          </ThemedText>
        </View>
        <View style={styles.row}>
          <ThemedText variant="secondary" color="onSurfaceVariant" style={styles.text}>
            {joinDetails(
              t('routes.detail.stops', { count: intermediateStops.length + 1 }),
              formatDuration(leg.durationSeconds),
            )}
          </ThemedText>
          {isExpandable && (
            <ThemedIcon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={18}
              color="onSurfaceVariant"
            />
          )}
        </View>
      </Container>
      {isExpanded &&
        intermediateStops.map((stop, index) => (
          <ThemedText key={index} variant="secondary" color="onSurfaceVariant" style={styles.stop}>
            {joinDetails(formatTime(stop.departAt), stop.name)}
          </ThemedText>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: TOUCH_TARGET_SIZE, gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flexShrink: 1 },
  stop: { paddingVertical: 3 },
});
