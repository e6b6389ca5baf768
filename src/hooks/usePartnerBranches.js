import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { partnerApi } from '../services/partnerApi';
import { filterBranches } from '../utils/partners';
import useCachedQuery from './useCachedQuery';
import useDebouncedValue from './useDebouncedValue';
import useMapLayer from './useMapLayer';

const NO_BRANCHES = [];
const SEARCH_DELAY_MS = 200;

/** The partner layer's query, and the `branches` that pass its filters. */
export default function usePartnerBranches() {
  const { t } = useTranslation();
  const { filters } = useMapLayer();
  const query = useCachedQuery(partnerApi.endpoints.listPartnerBranches);
  const allBranches = query.data ?? NO_BRANCHES;
  const searchText = useDebouncedValue(filters.searchText.trim(), SEARCH_DELAY_MS);
  const branches = useMemo(
    () => filterBranches(t, allBranches, { categoryKey: filters.categoryKey, searchText }),
    [t, allBranches, filters.categoryKey, searchText],
  );
  // A stored response covers the whole country too, so it can tell that nothing matches.
  return { query: { ...query, isCurrent: true }, branches, isSearching: searchText !== '' };
}
