import { useTranslation } from 'react-i18next';
import useMapLayer from '../../hooks/useMapLayer';
import ChipRow from '../common/ChipRow';
import FilterChip from '../common/FilterChip';

export default function GarageFilters() {
  const { t } = useTranslation();
  const { filters, setFilters } = useMapLayer();
  return (
    <ChipRow>
      {Object.entries(filters).map(([name, isSelected]) => (
        <FilterChip
          key={name}
          role="checkbox"
          label={t(`parking.garage.${name}`)}
          isSelected={isSelected}
          onPress={() => setFilters({ [name]: !isSelected })}
        />
      ))}
    </ChipRow>
  );
}
