import { useSelector } from 'react-redux';
import { partnerApi } from '../services/partnerApi';
import { selectIsSignedIn } from '../store/slices/sessionSlice';
import useCachedQuery from './useCachedQuery';

/** The cached query for the user's alerts, with `isSignedIn`. A guest has no `data`. */
export default function usePartnerAlerts() {
  const isSignedIn = useSelector(selectIsSignedIn);
  const query = useCachedQuery(partnerApi.endpoints.listPartnerAlerts, undefined, {
    skip: !isSignedIn,
    isEssential: true,
  });
  return { ...query, isSignedIn };
}
