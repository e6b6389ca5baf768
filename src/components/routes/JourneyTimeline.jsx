import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../../config/theme';
import useFormatters from '../../hooks/useFormatters';
import { getVisibleLineColor } from '../../utils/colorContrast';
import { listTimelineSteps } from '../../utils/routeOption';
import { MODE_ICONS } from '../../utils/routePlan';
import { joinDetails } from '../../utils/text';
import ActionButton from '../common/ActionButton';
import SurfaceCard from '../common/SurfaceCard';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import RideDetails from './RideDetails';
import TimelineRow from './TimelineRow';

const PAUSE_ICONS = { wait: 'timer-sand', change: 'swap-horizontal', park: 'parking' };

function StepNote({ icon, text, hint }) {
  return (
    <View style={styles.note}>
      <ThemedIcon name={icon} size={20} color="onSurfaceVariant" />
      <View style={styles.noteTexts}>
        <ThemedText color="onSurfaceVariant">{text}</ThemedText>
        {Boolean(hint) && (
          <ThemedText variant="secondary" color="onSurfaceVariant">
            {hint}
          </ThemedText>
        )}
      </View>
    </View>
  );
}

function StreetLegDetails({ leg }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance, formatDuration } = useFormatters();
  const roadText = leg.mainRoadName && t('routes.detail.via', { road: leg.mainRoadName });
  return (
    <>
      <StepNote
        icon={MODE_ICONS[leg.mode]}
        text={joinDetails(
          t(`routes.modes.${leg.mode}`),
          formatDuration(leg.durationSeconds),
          formatDistance(leg.distanceMeters),
        )}
        hint={leg.isEstimated ? t('routes.detail.estimated') : roadText}
      />
      {leg.garageId && (
        <ActionButton
          variant="tonal"
          label={t('routes.detail.showGarage')}
          onPress={() => navigation.navigate('GarageDetail', { garageId: leg.garageId })}
          style={styles.garageButton}
        />
      )}
    </>
  );
}

function getRailStyle(step, theme) {
  if (!step) {
    return {};
  }
  if (step.type !== 'leg' || step.leg.mode === 'walk') {
    return { color: theme.colors.outline, isThin: true };
  }
  return { color: getVisibleLineColor(step.leg.color, theme) };
}

/** An option from top to bottom: each stop with its time, and between them rides, walks and waiting times. */
export default function JourneyTimeline({ option, from, to }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { formatDuration, formatTime } = useFormatters();
  const steps = listTimelineSteps(option, { from, to });

  function renderStep(step, index) {
    if (step.type === 'point') {
      return (
        <TimelineRow
          key={index}
          isPoint
          time={formatTime(step.time)}
          {...getRailStyle(steps[index + 1], theme)}
        >
          <ThemedText variant="rowTitle">{step.name ?? t('routes.detail.garage')}</ThemedText>
          {step.platform && (
            <ThemedText variant="secondary" color="onSurfaceVariant">
              {t('routes.detail.platform', { platform: step.platform })}
            </ThemedText>
          )}
        </TimelineRow>
      );
    }
    const LegDetails = step.leg?.mode === 'transit' ? RideDetails : StreetLegDetails;
    return (
      <TimelineRow key={index} {...getRailStyle(step, theme)}>
        {step.type === 'leg' ? (
          <LegDetails leg={step.leg} />
        ) : (
          <StepNote
            icon={PAUSE_ICONS[step.kind]}
            text={t(`routes.detail.pause.${step.kind}`, { duration: formatDuration(step.seconds) })}
          />
        )}
      </TimelineRow>
    );
  }

  return <SurfaceCard>{steps.map(renderStep)}</SurfaceCard>;
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: SPACING.sm },
  noteTexts: { flex: 1 },
  garageButton: { alignSelf: 'flex-start', marginTop: SPACING.sm },
});
