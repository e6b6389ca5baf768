import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import useCachedQuery from '../../hooks/useCachedQuery';
import useMapLayer from '../../hooks/useMapLayer';
import { partnerApi } from '../../services/partnerApi';
import { listCategories } from '../../utils/partners';
import ChipRow from '../common/ChipRow';
import FilterChip from '../common/FilterChip';

export default function PartnerFilters() {
  const { t } = useTranslation();
  const { filters, setFilters } = useMapLayer();
  const { data: branches } = useCachedQuery(partnerApi.endpoints.listPartnerBranches);
  const categories = useMemo(() => listCategories(t, branches ?? []), [t, branches]);

  return (
    <ChipRow>
      {[{ key: null, label: t('partners.allCategories') }, ...categories].map(({ key, label, icon }) => (
        <FilterChip
          key={key ?? ''}
          label={label}
          icon={icon}
          isSelected={filters.categoryKey === key}
          onPress={() => setFilters({ categoryKey: key })}
        />
      ))}
    </ChipRow>
  );
}
