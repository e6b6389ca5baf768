import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import useFormatters from '../../hooks/useFormatters';
import { MODE_ICONS } from '../../utils/routePlan';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import LineBadge from './LineBadge';

const HOUR_SECONDS = 3600;

function StreetLegSummary({ leg, text, spokenText = text }) {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={`${t(`routes.modes.${leg.mode}`)} ${spokenText}`} style={styles.streetLeg}>
      <ThemedIcon name={MODE_ICONS[leg.mode]} size={22} color="onSurface" />
      <ThemedText style={styles.text}>{text}</ThemedText>
    </View>
  );
}

/** The legs of an option in one line: distance and road for a single leg, otherwise lines and minutes. */
export default function LegChain({ legs }) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatNumber } = useFormatters();
  const [firstLeg] = legs;
  const formatShortDuration = seconds =>
    seconds < HOUR_SECONDS ? formatNumber(seconds / 60) : formatDuration(seconds);

  if (legs.length === 1 && firstLeg.mode !== 'transit') {
    const distance = formatDistance(firstLeg.distanceMeters);
    const road = firstLeg.mainRoadName;
    return (
      <StreetLegSummary leg={firstLeg} text={road ? t('routes.option.via', { distance, road }) : distance} />
    );
  }
  return (
    <View style={styles.chain}>
      {legs.map((leg, index) => (
        <Fragment key={index}>
          {index > 0 && <ThemedIcon name="chevron-right" size={16} color="onSurfaceVariant" />}
          {leg.mode === 'transit' ? (
            <LineBadge service={leg} />
          ) : (
            <StreetLegSummary
              leg={leg}
              text={formatShortDuration(leg.durationSeconds)}
              spokenText={formatDuration(leg.durationSeconds)}
            />
          )}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chain: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  streetLeg: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  text: { flexShrink: 1 },
});
