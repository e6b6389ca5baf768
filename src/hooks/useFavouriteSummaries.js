import { useSelector } from 'react-redux';
import { favouriteApi } from '../services/favouriteApi';
import { selectFavourites } from '../store/slices/favouritesSlice';
import { extractTarget, getSummaryName, isSameTarget, MAX_FAVOURITE_COUNT } from '../utils/favourites';
import useCachedQuery from './useCachedQuery';
import useSavedRoutes from './useSavedRoutes';

/** Returns `favourites` as `{ targetType, targetId, name, summary }`. `summary` is null while unknown or gone. */
export default function useFavouriteSummaries() {
  const favourites = useSelector(selectFavourites);
  const { savedRoutes } = useSavedRoutes();
  const targets = favourites.slice(0, MAX_FAVOURITE_COUNT).map(extractTarget);
  const query = useCachedQuery(favouriteApi.endpoints.listFavouriteSummaries, targets, {
    cacheKey: 'favouriteSummaries',
    isEssential: true,
    skip: targets.length === 0,
  });

  function findSummary(favourite) {
    if (favourite.targetType === 'route') {
      return savedRoutes.find(({ id }) => id === favourite.targetId);
    }
    return query.data?.items.find(item => isSameTarget(item, favourite))?.[favourite.targetType];
  }

  function addSummary(favourite) {
    const summary = findSummary(favourite) ?? null;
    return { ...favourite, name: getSummaryName(summary) ?? favourite.name, summary };
  }

  return { favourites: favourites.map(addSummary), query };
}
