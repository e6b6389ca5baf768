import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { caseApi, createUserPushService } from '../services/caseApi';
import { selectHasUnconfirmedRequest } from '../store/slices/abroadSlice';
import { selectDraftSavedAtMs } from '../store/slices/breakdownSlice';
import { casesReceived, selectOpenCase } from '../store/slices/casesSlice';

const POLL_INTERVAL_MS = 30_000;

/**
 * Loads the list at the start, on return to the foreground and on reconnection. While `hasDraft`, it also polls the
 * list, because a request may have arrived although its response was lost. Returns whether a case is open.
 */
function useCasePolling(caseType, hasDraft) {
  const caseId = useSelector(state => selectOpenCase(state, caseType)?.id);
  caseApi.useListCasesQuery(caseType, {
    pollingInterval: hasDraft && !caseId ? POLL_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });
  caseApi.useGetCaseQuery(caseId ? { caseType, caseId } : skipToken, { pollingInterval: POLL_INTERVAL_MS });
  return Boolean(caseId);
}

/** Keeps the signed-in user's cases current: by polling, which suffices alone, and by push while a case is open. */
export default function useCaseSync() {
  const dispatch = useDispatch();
  const hasBreakdownDraft = useSelector(selectDraftSavedAtMs) !== null;
  const hasAbroadDraft = useSelector(selectHasUnconfirmedRequest);
  const hasOpenBreakdownCase = useCasePolling('breakdown', hasBreakdownDraft);
  const hasOpenAbroadCase = useCasePolling('abroad', hasAbroadDraft);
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
