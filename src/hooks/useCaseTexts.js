import { useTranslation } from 'react-i18next';
import { getCasePosition, isAwaitingPatrol } from '../utils/breakdownStatus';
import { joinDetails } from '../utils/text';
import { getVehicleName } from '../utils/vehicle';
import useFormatters from './useFormatters';

/** The wording of a case that its screen, its card and its notifications share. */
export default function useCaseTexts() {
  const { t } = useTranslation();
  const { formatCoordinates, formatDateTime } = useFormatters();

  /** Null when no patrol is awaited. */
  function getArrivalText(assistanceCase) {
    if (!isAwaitingPatrol(assistanceCase)) {
      return null;
    }
    return assistanceCase.etaAt
      ? t('breakdown.status.arrival', { time: formatDateTime(assistanceCase.etaAt) })
      : t('breakdown.status.arrivalPending');
  }

  function getLocationText(breakdownCase) {
    const position = getCasePosition(breakdownCase);
    const positionText = breakdownCase.address ?? (position && formatCoordinates(position));
    return joinDetails(positionText, breakdownCase.locationDescription);
  }

  return {
    getArrivalText,
    getLocationText,
    getProblemText: ({ category, vehicle }) =>
      joinDetails(t(`breakdown.categories.${category}`), getVehicleName(vehicle).trim() || vehicle.plate),
    getReferenceText: ({ reference }) => t('breakdown.reference', { reference }),
    getStateText: (caseType, { state }) => t(`breakdown.states.${caseType}.${state}`),
  };
}
