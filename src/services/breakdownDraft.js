import { nanoid } from '@reduxjs/toolkit';
import { draftDiscarded, draftSaved, selectBreakdownDraft } from '../store/slices/breakdownSlice';
import { selectAccountEmail } from '../store/slices/sessionSlice';
import { createRequestBody } from '../utils/breakdownRequest';
import { caseApi } from './caseApi';

/**
 * Stores `values` as the draft and sends it once. Resolves to the case; rejects with an ApiError and keeps the draft.
 * Every attempt for one draft carries the same idempotency key, so the server never makes a second case of it.
 */
export function sendBreakdownRequest(values) {
  return async (dispatch, getState, { flushStorage }) => {
    const idempotencyKey = selectBreakdownDraft(getState())?.idempotencyKey ?? nanoid();
    const accountEmail = selectAccountEmail(getState());
    dispatch(draftSaved({ accountEmail, idempotencyKey, values, savedAtMs: Date.now() }));
    await flushStorage();

    const request = { idempotencyKey, data: createRequestBody(values) };
    const breakdownCase = await dispatch(caseApi.endpoints.requestBreakdownHelp.initiate(request)).unwrap();
    dispatch(draftDiscarded());
    return breakdownCase;
  };
}
