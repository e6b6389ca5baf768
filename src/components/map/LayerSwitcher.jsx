import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import ChipRow from '../common/ChipRow';
import FilterChip from '../common/FilterChip';
import { MAP_LAYERS } from './mapLayers';

function LayerSwitcher({ layerId, onChange }) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {MAP_LAYERS.map(({ id, icon }) => (
        <FilterChip
          key={id}
          variant="solid"
          icon={icon}
          label={t(`map.layers.${id}`)}
          isSelected={id === layerId}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipRow>
  );
}

export default memo(LayerSwitcher);
