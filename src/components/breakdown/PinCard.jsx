import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../config/theme';
import useFormatters from '../../hooks/useFormatters';
import useNow from '../../hooks/useNow';
import usePlatform from '../../hooks/usePlatform';
import usePositionLabel from '../../hooks/usePositionLabel';
import { useScreenResult } from '../../hooks/useScreenResult';
import { createConfirmedPin, createPinFromFix, findPinProblem } from '../../utils/breakdownRequest';
import ListRow from '../common/ListRow';
import SurfaceCard from '../common/SurfaceCard';
import ThemedText from '../common/ThemedText';
import PinMarker from '../map/PinMarker';
import StillMap from '../map/StillMap';
import LocationDescriptionField from './LocationDescriptionField';
import MissingPinRow from './MissingPinRow';
import PinNotice from './PinNotice';

const MAP_HEIGHT = 116;
const PIN_CLEARANCE = 36;

/** The `pin` field of a form. Without a pin it asks for the road instead. `location` comes from `useCurrentPosition`. */
export default function PinCard({ control, location }) {
  const { t } = useTranslation();
  const { map } = usePlatform();
  const { formatDistance } = useFormatters();
  const nowMs = useNow();
  const { field, fieldState } = useController({ control, name: 'pin' });
  const pin = field.value;
  const { label } = usePositionLabel(pin);
  const confirmPin = position => field.onChange(createConfirmedPin(position, Date.now()));
  const openPinPicker = useScreenResult('PinPicker', confirmPin);
  const pickOnMap = () =>
    openPinPicker({ title: t('breakdown.pin.pickerTitle'), position: pin && { lat: pin.lat, lng: pin.lng } });

  if (!pin) {
    return (
      <SurfaceCard style={styles.missingPin}>
        <MissingPinRow location={location} onPickOnMap={pickOnMap} />
        <LocationDescriptionField control={control} />
      </SurfaceCard>
    );
  }

  // A failed validation has judged the pin at a later time than the last tick of `nowMs`.
  const problem = findPinProblem(pin, fieldState.error ? Date.now() : nowMs);
  const isAwaitingFix = location.isLocating && pin.checkedAtMs === null && !fieldState.error;
  const fix = location.position;
  const hasOtherFix = fix !== null && (fix.lat !== pin.lat || fix.lng !== pin.lng);
  const accuracyText =
    pin.accuracyMeters === null
      ? t('breakdown.pin.placedByHand')
      : t('breakdown.pin.accuracy', { distance: formatDistance(pin.accuracyMeters) });

  return (
    <SurfaceCard style={styles.card}>
      <StillMap position={pin} topPadding={PIN_CLEARANCE} style={styles.map}>
        <PinMarker position={pin} label={t('breakdown.pin.label')} />
      </StillMap>
      <View style={styles.content}>
        <ListRow
          title={label}
          subtitle={isAwaitingFix ? t('breakdown.pin.locating') : accuracyText}
          onPress={map.isAvailable ? pickOnMap : () => field.onChange(null)}
          trailing={
            <ThemedText variant="label" color="primary">
              {t(map.isAvailable ? 'common.change' : 'breakdown.pin.remove')}
            </ThemedText>
          }
        />
        {problem && !isAwaitingFix && (
          <PinNotice
            problem={problem}
            hasError={Boolean(fieldState.error)}
            onConfirm={() => confirmPin(pin)}
            onUseFix={hasOtherFix && (() => field.onChange(createPinFromFix(fix, fix.timestampMs)))}
          />
        )}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  map: {
    height: MAP_HEIGHT,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  content: { paddingHorizontal: SPACING.lg },
  missingPin: { paddingTop: SPACING.xs, gap: SPACING.sm },
});
