import { useTranslation } from 'react-i18next';
import useFormatters from '../../hooks/useFormatters';
import useToday from '../../hooks/useToday';
import { convertToInstant } from '../../utils/calendarDate';
import { getInspectionState } from '../../utils/vehicle';
import StatusTag from '../common/StatusTag';

/** Shows only while the inspection of `vehicle` is near or overdue. */
export default function InspectionTag({ vehicle, style }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const state = getInspectionState(vehicle, useToday());
  if (!state) {
    return null;
  }
  const month = formatMonth(convertToInstant(`${vehicle.inspectionMonth}-01`));
  return (
    <StatusTag
      tone={state === 'near' ? 'warning' : 'error'}
      label={t(`account.vehicles.inspection.${state}`, { month })}
      style={style}
    />
  );
}
