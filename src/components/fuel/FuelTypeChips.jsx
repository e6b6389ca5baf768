import { useTranslation } from 'react-i18next';
import { PRICED_FUEL_TYPES } from '../../config/constants';
import { useLayerFuelType } from '../../hooks/useFuelLayer';
import useMapLayer from '../../hooks/useMapLayer';
import ChipRow from '../common/ChipRow';
import FilterChip from '../common/FilterChip';

export default function FuelTypeChips() {
  const { t } = useTranslation();
  const { setFilters } = useMapLayer();
  const selectedFuelType = useLayerFuelType();
  return (
    <ChipRow>
      {PRICED_FUEL_TYPES.map(fuelType => (
        <FilterChip
          key={fuelType}
          label={t(`common.fuelTypes.${fuelType}`)}
          isSelected={fuelType === selectedFuelType}
          onPress={() => setFilters({ fuelType })}
        />
      ))}
    </ChipRow>
  );
}
