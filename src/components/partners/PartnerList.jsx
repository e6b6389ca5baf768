import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import useItemsInView from '../../hooks/useItemsInView';
import useMapLayer from '../../hooks/useMapLayer';
import { getDistanceMeters } from '../../utils/geometry';
import IconAction from '../common/IconAction';
import SearchField from '../common/SearchField';
import StateMessage from '../common/StateMessage';
import LayerHeading from '../map/LayerHeading';
import LayerList from '../map/LayerList';
import PartnerRow from './PartnerRow';

const MAX_MATCH_COUNT = 50;

function listNearestBranches(branches, origin) {
  return branches
    .map(branch => ({ branch, distanceMeters: getDistanceMeters(origin, branch) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .slice(0, MAX_MATCH_COUNT)
    .map(({ branch }) => branch);
}

/** Lists the branches in view. A search, or a view without any, lists the nearest in the whole country. */
export default function PartnerList({ query, branches, isSearching }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useBottomSheet();
  const { filters, setFilters, origin } = useMapLayer();
  const { nearestItems, itemCount } = useItemsInView(branches);
  const isCountryWide = isSearching || itemCount === 0;
  const listedBranches = useMemo(
    () => (isCountryWide ? listNearestBranches(branches, origin) : nearestItems),
    [isCountryWide, branches, origin, nearestItems],
  );
  const isFiltered = isSearching || filters.categoryKey !== null;

  function getSubtitle() {
    if (branches.length === 0) {
      return null;
    }
    if (isSearching) {
      return t('partners.list.matchCount', { count: branches.length });
    }
    return itemCount === 0
      ? t('partners.list.noneInView')
      : t('partners.list.countInView', { count: itemCount });
  }

  const header = (
    <View style={styles.header}>
      <LayerHeading title={t('partners.list.title')} subtitle={getSubtitle()}>
        <IconAction
          icon="bell-outline"
          label={t('partners.alerts.title')}
          onPress={() => navigation.navigate('PartnerAlerts')}
        />
      </LayerHeading>
      <SearchField
        label={t('partners.list.search')}
        value={filters.searchText}
        onChangeText={searchText => setFilters({ searchText })}
        // The keyboard would cover the half-open sheet.
        onFocus={() => sheet.expand()}
      />
    </View>
  );
  const emptyState = isFiltered ? (
    <StateMessage
      isPlain
      icon="tag-off-outline"
      title={t('partners.list.noMatch')}
      actionLabel={t('partners.list.showAll')}
      onAction={() => setFilters({ categoryKey: null, searchText: '' })}
    />
  ) : (
    <StateMessage
      isPlain
      icon="tag-off-outline"
      title={t('partners.list.empty')}
      actionLabel={t('common.reload')}
      onAction={query.refetch}
    />
  );

  return (
    <LayerList
      query={query}
      items={listedBranches}
      header={header}
      Row={PartnerRow}
      emptyState={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
});
