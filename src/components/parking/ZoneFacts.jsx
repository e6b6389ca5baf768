import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import useFormatters from '../../hooks/useFormatters';
import { getZoneKind } from '../../utils/zones';
import { formatZoneHours } from '../../utils/zoneText';
import ThemedText from '../common/ThemedText';

/** Maximum stay, hours, tariff and who may park, as lines of label and value. */
export default function ZoneFacts({ zone }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { maxMinutes, paidHours, timeLimitHours, tariffText, residentsOnly, spaces } = zone;
  const describeHours = hoursText => formatZoneHours(t, hoursText) ?? t('parking.hours.varying');
  const missingFeeText = getZoneKind(zone) === 'disc' ? t('parking.facts.noFee') : t('common.unknown');
  const hasNoLimit = paidHours && !timeLimitHours;
  const missingStayText = t(hasNoLimit ? 'parking.facts.noLimit' : 'common.unknown');

  const facts = residentsOnly
    ? { appliesAt: describeHours(timeLimitHours ?? paidHours ?? '24/7'), spaces }
    : {
        maxStay: maxMinutes ? formatDuration(maxMinutes * 60) : missingStayText,
        paidHours: paidHours ? describeHours(paidHours) : missingFeeText,
        timeLimitHours: timeLimitHours && timeLimitHours !== paidHours && describeHours(timeLimitHours),
        tariff: tariffText,
      };
  const entries = Object.entries({ ...facts, residentsOnly: t(residentsOnly ? 'common.yes' : 'common.no') });

  return (
    <View style={styles.facts}>
      {entries
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <View key={name} accessible style={styles.fact}>
            <ThemedText color="onSurfaceVariant" style={styles.label}>
              {t(`parking.facts.${name}`)}
            </ThemedText>
            <ThemedText style={styles.value}>{value}</ThemedText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 6 },
  // With large text the label outgrows its column, and the value moves to the next line.
  fact: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  label: { minWidth: '38%' },
  value: { flexGrow: 1, flexBasis: '56%', fontWeight: '500' },
});
