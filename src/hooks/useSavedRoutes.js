import { useSelector } from 'react-redux';
import { savedRouteApi } from '../services/savedRouteApi';
import { selectIsSignedIn } from '../store/slices/sessionSlice';
import useCachedQuery from './useCachedQuery';

/** The cached query for `GET /me/routes`, with `isSignedIn` and `savedRoutes`, which is empty for a guest. */
export default function useSavedRoutes() {
  const isSignedIn = useSelector(selectIsSignedIn);
  const query = useCachedQuery(savedRouteApi.endpoints.listSavedRoutes, undefined, {
    skip: !isSignedIn,
    isEssential: true,
  });
  return { ...query, isSignedIn, savedRoutes: query.data?.items ?? [] };
}
