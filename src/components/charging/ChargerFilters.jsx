import { useTranslation } from 'react-i18next';
import useMapLayer from '../../hooks/useMapLayer';
import { FILTER_CONNECTORS, FILTER_POWERS_KW } from '../../utils/chargers';
import ChipRow from '../common/ChipRow';
import FilterChip from '../common/FilterChip';

export default function ChargerFilters() {
  const { t } = useTranslation();
  const { filters, setFilters } = useMapLayer();

  const renderChip = (filterName, value, label) => (
    <FilterChip
      key={value}
      role="checkbox"
      label={label}
      isSelected={filters[filterName] === value}
      onPress={() => setFilters({ [filterName]: filters[filterName] === value ? null : value })}
    />
  );

  return (
    <ChipRow>
      {FILTER_CONNECTORS.map(connector =>
        renderChip('connector', connector, t(`charging.connectorNames.${connector}`, connector)),
      )}
      {FILTER_POWERS_KW.map(minKw => renderChip('minKw', minKw, t('charging.minPower', { minKw })))}
    </ChipRow>
  );
}
