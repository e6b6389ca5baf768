import { useTranslation } from 'react-i18next';
import useFormatters from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/text';
import ThemedText from '../common/ThemedText';

const MAX_GARAGE_DISTANCE_METERS = 1000;

/** One line about the ParkingAnswer at a destination, or nothing where no rule or close garage is known. */
export default function DestinationParkingLine({ parking: { status, nearestGarage } }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const hasUsableGarage =
    nearestGarage?.distanceMeters <= MAX_GARAGE_DISTANCE_METERS &&
    nearestGarage.openingState.isOpen !== false;
  const text = joinDetails(
    status && t(`overview.carRoute.statuses.${status}`),
    hasUsableGarage &&
      t('overview.carRoute.garageDistance', { distance: formatDistance(nearestGarage.distanceMeters) }),
  );
  if (!text) {
    return null;
  }
  return (
    <ThemedText variant="secondary" color="onSurfaceVariant">
      {text}
    </ThemedText>
  );
}
