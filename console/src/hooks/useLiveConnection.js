import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { baseApi } from '../../../src/api/baseApi';
import usePlatform from '../../../src/hooks/usePlatform';

const CONNECT_TIMEOUT_MS = 5000;
const TAG_BY_CASE_TYPE = { breakdown: 'BreakdownCase', abroad: 'AbroadCase' };

/** Reloads cases when the socket reports a change. Returns `connecting`, `connected` or `lost`. */
export default function useLiveConnection() {
  const { pushService } = usePlatform();
  const dispatch = useDispatch();
  const [status, setStatus] = useState('connecting');

  useEffect(() => {
    const connectTimeout = setTimeout(() => setStatus('lost'), CONNECT_TIMEOUT_MS);
    const unsubscribers = [
      pushService.onMessage(({ caseType }) =>
        dispatch(baseApi.util.invalidateTags([TAG_BY_CASE_TYPE[caseType]])),
      ),
      pushService.onTokenChange(() => {
        clearTimeout(connectTimeout);
        setStatus('connected');
        dispatch(baseApi.util.invalidateTags(Object.values(TAG_BY_CASE_TYPE)));
      }),
      pushService.onDisconnect(() => setStatus('lost')),
    ];
    pushService.register();
    return () => {
      clearTimeout(connectTimeout);
      unsubscribers.forEach(unsubscribe => unsubscribe());
      pushService.unregister();
    };
  }, [dispatch, pushService]);

  return status;
}
