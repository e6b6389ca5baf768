import { useDispatch } from 'react-redux';
import useFavouriteSummaries from '../../hooks/useFavouriteSummaries';
import useOverview from '../../hooks/useOverview';
import { routeApi } from '../../services/routeApi';
import OpenCaseCard from '../breakdown/OpenCaseCard';
import OfflineBanner from '../common/OfflineBanner';
import TabLayout from '../layout/TabLayout';
import AreaShortcuts from './AreaShortcuts';
import FavouritesSection from './FavouritesSection';
import GreetingRow from './GreetingRow';
import HelpRequestButton from './HelpRequestButton';
import KeyCard from './KeyCard';
import LocationNotice from './LocationNotice';
import NearbySection from './NearbySection';

/** `location` is a result of `useCurrentPosition`. */
export default function OverviewContent({ location }) {
  const dispatch = useDispatch();
  const overview = useOverview(location);
  const { favourites, query: favouritesQuery } = useFavouriteSummaries();
  const isFirstFixPending = !overview.origin && (location.permission === 'unknown' || location.isLocating);
  const hasNearbyCards = Boolean(overview.origin) || isFirstFixPending;
  // A second partner would push the favourites off the first screen.
  const partnerCount = favourites.length > 0 ? 1 : 2;

  function refreshAll() {
    location.locate();
    dispatch(routeApi.util.invalidateTags(['RoutePlan']));
    return Promise.all([overview.query.refetch(), favouritesQuery.refetch()]);
  }

  const header = (
    <>
      <GreetingRow origin={overview.origin} localityName={overview.localityName} />
      <OpenCaseCard />
      {hasNearbyCards && <KeyCard overview={overview} />}
      <HelpRequestButton />
    </>
  );
  const bannerQuery = overview.query.data ? overview.query : favouritesQuery;

  return (
    <TabLayout header={header} onRefresh={refreshAll}>
      <OfflineBanner query={{ ...bannerQuery, refetch: refreshAll }} />
      <LocationNotice location={location} isCompact={hasNearbyCards} />
      {hasNearbyCards && <NearbySection overview={overview} partnerCount={partnerCount} />}
      <FavouritesSection favourites={favourites} />
      <AreaShortcuts />
    </TabLayout>
  );
}
