import { useTranslation } from 'react-i18next';
import { TRAFFIC_EVENT_APPEARANCES } from '../../utils/trafficEvent';
import ChipRow from '../common/ChipRow';
import FilterChip from '../common/FilterChip';

const TYPE_CHOICES = [null, ...Object.keys(TRAFFIC_EVENT_APPEARANCES)];

/** A `type` of null stands for all types. */
export default function TrafficTypeChips({ type, onChange, variant, style }) {
  const { t } = useTranslation();
  return (
    <ChipRow style={style}>
      {TYPE_CHOICES.map(choice => (
        <FilterChip
          key={choice ?? 'all'}
          label={choice ? t(`traffic.types.${choice}`) : t('traffic.list.allTypes')}
          variant={variant}
          isSelected={choice === type}
          onPress={() => onChange(choice)}
        />
      ))}
    </ChipRow>
  );
}
