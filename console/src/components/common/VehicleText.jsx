import { useTranslation } from 'react-i18next';
import { getVehicleName } from '../../../../src/utils/vehicle';

export default function VehicleText({ vehicle }) {
  const { t } = useTranslation();
  const { plate, fuelType, year } = vehicle;
  const details = [getVehicleName(vehicle).trim(), fuelType && t(`common.fuelTypes.${fuelType}`), year];
  return (
    <span className="flex flex-wrap items-baseline gap-x-2">
      <span className="rounded border border-outline px-1.5 font-bold tracking-wide">{plate}</span>
      {details.filter(Boolean).join(' · ')}
    </span>
  );
}
