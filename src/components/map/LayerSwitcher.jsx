import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChipRow from '../common/ChipRow';
import FilterChip from '../common/FilterChip';
import { MAP_LAYERS } from './mapLayers';

/** Room to the left of the selected chip, so that its neighbour stays in sight. */
const LEADING_SPACE = 120;

function LayerSwitcher({ layerId, onChange }) {
  const { t } = useTranslation();
  const rowRef = useRef(null);
  const [chipOffsets, setChipOffsets] = useState({});
  const selectedOffset = chipOffsets[layerId] ?? 0;

  useEffect(() => {
    rowRef.current.scrollTo({ x: Math.max(0, selectedOffset - LEADING_SPACE), animated: false });
  }, [selectedOffset]);

  return (
    <ChipRow ref={rowRef}>
      {MAP_LAYERS.map(({ id, icon }) => (
        <FilterChip
          key={id}
          variant="solid"
          icon={icon}
          label={t(`map.layers.${id}`)}
          isSelected={id === layerId}
          onPress={() => onChange(id)}
          onLayout={({ nativeEvent }) =>
            setChipOffsets(offsets => ({ ...offsets, [id]: nativeEvent.layout.x }))
          }
        />
      ))}
    </ChipRow>
  );
}

export default memo(LayerSwitcher);
