import { useSelector } from 'react-redux';
import { profileApi } from '../services/profileApi';
import { selectIsSignedIn } from '../store/slices/sessionSlice';
import useCachedQuery from './useCachedQuery';

/** The cached query for `GET /me`, with `isSignedIn`. A guest has no `data`. */
export default function useProfile() {
  const isSignedIn = useSelector(selectIsSignedIn);
  const query = useCachedQuery(profileApi.endpoints.getProfile, undefined, {
    skip: !isSignedIn,
    isEssential: true,
  });
  return { ...query, isSignedIn };
}
