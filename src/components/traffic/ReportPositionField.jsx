import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MINUTE_MS } from '../../config/constants';
import { RADIUS, SPACING } from '../../config/theme';
import useCurrentPosition from '../../hooks/useCurrentPosition';
import usePlatform from '../../hooks/usePlatform';
import usePositionLabel from '../../hooks/usePositionLabel';
import { useScreenResult } from '../../hooks/useScreenResult';
import ActionButton from '../common/ActionButton';
import ListRow from '../common/ListRow';
import SectionTitle from '../common/SectionTitle';
import SurfaceCard from '../common/SurfaceCard';
import FieldMessage from '../form/FieldMessage';
import PinMarker from '../map/PinMarker';
import StillMap from '../map/StillMap';

const MAX_FIX_AGE_MS = MINUTE_MS / 2;
const MAX_ACCURACY_METERS = 100;

/** Takes the first fresh and accurate fix and keeps it while the user drives on. A pin replaces it. */
export default function ReportPositionField({ form }) {
  const { t } = useTranslation();
  const { map } = usePlatform();
  const { field, fieldState } = useController({ control: form.control, name: 'position' });
  const position = field.value;
  const location = useCurrentPosition({ maximumAgeMs: MAX_FIX_AGE_MS });
  const fix = location.position;
  const { label } = usePositionLabel(position);
  const openPinPicker = useScreenResult('PinPicker', field.onChange);
  const { setValue } = form;
  // Without a map the user cannot confirm a pin, so any fix serves.
  const isFixAccurate = Boolean(fix) && (fix.accuracyMeters <= MAX_ACCURACY_METERS || !map.isAvailable);

  useEffect(() => {
    if (!position && isFixAccurate && Date.now() - fix.timestampMs <= MAX_FIX_AGE_MS) {
      setValue('position', { lat: fix.lat, lng: fix.lng }, { shouldValidate: true });
    }
  }, [position, fix, isFixAccurate, setValue]);

  function getMissingPositionText() {
    if (location.isLocating) {
      return t('traffic.form.locating');
    }
    return t(fix ? 'traffic.form.fixInaccurate' : 'traffic.form.noFix');
  }

  return (
    <>
      <SectionTitle>{t('traffic.form.position')}</SectionTitle>
      <FieldMessage error={fieldState.error} />
      <SurfaceCard style={styles.card}>
        {position && (
          <StillMap position={position} topPadding={SPACING.xl} style={styles.map}>
            <PinMarker position={position} />
          </StillMap>
        )}
        <ListRow
          icon={position ? undefined : 'map-marker-question-outline'}
          title={label ?? getMissingPositionText()}
          subtitle={map.isAvailable && t(position ? 'traffic.form.movePin' : 'traffic.form.placePin')}
          onPress={map.isAvailable ? () => openPinPicker({ position: position ?? fix }) : undefined}
        />
      </SurfaceCard>
      {!position && !location.isLocating && (
        <ActionButton
          variant="tonal"
          icon="crosshairs-gps"
          label={t('traffic.form.useGps')}
          onPress={location.permission === 'granted' ? location.locate : location.requestAccess}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, overflow: 'hidden' },
  map: {
    height: 110,
    marginHorizontal: -SPACING.lg,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    overflow: 'hidden',
  },
});
