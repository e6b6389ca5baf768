import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { caseApi, createUserPushService } from '../services/caseApi';
import { casesReceived, selectOpenCase } from '../store/slices/casesSlice';

const POLL_INTERVAL_MS = 30_000;

/** Loads the list at the start, on return to the foreground and on reconnection. Returns whether a case is open. */
function useCasePolling(caseType) {
  const caseId = useSelector(state => selectOpenCase(state, caseType)?.id);
  caseApi.useListCasesQuery(caseType);
  caseApi.useGetCaseQuery(caseId ? { caseType, caseId } : skipToken, { pollingInterval: POLL_INTERVAL_MS });
  return Boolean(caseId);
}

/** Keeps the signed-in user's cases current: by polling, which suffices alone, and by push while a case is open. */
export default function useCaseSync() {
  const dispatch = useDispatch();
  const hasOpenBreakdownCase = useCasePolling('breakdown');
  const hasOpenAbroadCase = useCasePolling('abroad');
  const hasOpenCase = hasOpenBreakdownCase || hasOpenAbroadCase;

  useEffect(() => {
    if (!hasOpenCase) {
      return undefined;
    }
    const pushService = dispatch(createUserPushService());
    const unsubscribeMessages = pushService.onMessage(({ caseType, assistanceCase }) =>
      dispatch(casesReceived(caseType, [assistanceCase])),
    );
    const unsubscribeToken = pushService.onTokenChange(() => dispatch(caseApi.util.invalidateTags(['Case'])));
    pushService.register();
    return () => {
      unsubscribeMessages();
      unsubscribeToken();
      pushService.unregister();
    };
  }, [dispatch, hasOpenCase]);
}
