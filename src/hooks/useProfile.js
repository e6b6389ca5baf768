import { useSelector } from 'react-redux';
import { profileApi } from '../services/profileApi';
import { selectIsSignedIn } from '../store/slices/sessionSlice';
import useAccountQuery from './useAccountQuery';

/** The cached query for `GET /me`, with `isSignedIn`. A guest has no `data`. */
export default function useProfile() {
  const isSignedIn = useSelector(selectIsSignedIn);
  return { ...useAccountQuery(profileApi.endpoints.getProfile, { isEssential: true }), isSignedIn };
}
