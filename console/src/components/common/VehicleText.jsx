import { useTranslation } from 'react-i18next';
import { getVehicleName } from '../../../../src/utils/vehicle';
import { joinDetails } from '../../../../src/utils/text';

export default function VehicleText({ vehicle }) {
  const { t } = useTranslation();
  const { plate, fuelType, year } = vehicle;
  const details = [getVehicleName(vehicle).trim(), fuelType && t(`common.fuelTypes.${fuelType}`), year];
  return (
    <span className="flex flex-wrap items-baseline gap-x-2">
      <span className="rounded border border-outline px-1.5 font-bold tracking-wide">{plate}</span>
      {joinDetails(...details)}
    </span>
  );
}
