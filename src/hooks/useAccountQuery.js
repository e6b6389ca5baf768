import { useSelector } from 'react-redux';
import { selectIsSignedIn } from '../store/slices/sessionSlice';
import useCachedQuery from './useCachedQuery';

/** The cached query of an endpoint that needs an account and no argument. A guest has no `data`. */
export default function useAccountQuery(endpoint, options) {
  const isSignedIn = useSelector(selectIsSignedIn);
  return useCachedQuery(endpoint, undefined, { ...options, skip: !isSignedIn });
}
