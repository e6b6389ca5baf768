import { useSelector } from 'react-redux';
import { isUnreachable } from '../api/apiError';
import { caseApi } from '../services/caseApi';
import { selectCase } from '../store/slices/casesSlice';
import { selectIsOnline } from '../store/slices/deviceSlice';
import { selectIsSignedIn } from '../store/slices/sessionSlice';

const SIGNED_OUT_ERROR = { status: 401, code: 'unauthorized' };

/** One case, in the shape of a `useCachedQuery` result. */
export default function useAssistanceCase(caseType, caseId) {
  const isOnline = useSelector(selectIsOnline);
  const isSignedIn = useSelector(selectIsSignedIn);
  const data = useSelector(state => selectCase(state, caseType, caseId));
  const query = caseApi.useGetCaseQuery({ caseType, caseId }, { skip: !isSignedIn });
  const requestError = query.isError ? query.error : undefined;
  // A push message that arrived after the failed request shows that the server is reachable again.
  const hasFailedSinceUpdate = isUnreachable(requestError) && !(data?.receivedAtMs > query.startedTimeStamp);
  return {
    data,
    error: isSignedIn ? requestError : SIGNED_OUT_ERROR,
    loadedAtMs: data?.receivedAtMs,
    isOffline: !isOnline || hasFailedSinceUpdate,
    refetch: query.refetch,
  };
}
