import { createSlice } from '@reduxjs/toolkit';
import { isOpenCase } from '../../utils/assistanceCase';
import { casesReceived } from './casesSlice';
import { sessionEnded, sessionStarted } from './sessionSlice';

/** A draft is over once its own case has ended, or another one is open, such as one that was opened by phone. */
function isDraftSuperseded(draft, breakdownCase) {
  const isOwnCase = breakdownCase.idempotencyKey === draft.idempotencyKey;
  return isOwnCase ? !isOpenCase(breakdownCase) : isOpenCase(breakdownCase);
}

/** `draft` is a request that the server has not confirmed: `{ accountEmail, idempotencyKey, values, savedAtMs }`. */
const breakdownSlice = createSlice({
  name: 'breakdown',
  initialState: { draft: null },
  reducers: {
    draftSaved: (state, { payload: draft }) => ({ draft }),
    draftEdited(state, { payload: values }) {
      if (state.draft) {
        state.draft.values = values;
      }
    },
    draftDiscarded: () => ({ draft: null }),
  },
  extraReducers: builder =>
    builder
      .addCase(casesReceived, (state, { payload: { caseType, cases } }) => {
        if (
          caseType === 'breakdown' &&
          state.draft &&
          cases.some(item => isDraftSuperseded(state.draft, item))
        ) {
          state.draft = null;
        }
      })
      .addCase(sessionEnded, (state, { payload }) => (payload.isVoluntary ? { draft: null } : state))
      .addCase(sessionStarted, (state, { payload }) =>
        state.draft?.accountEmail === payload.accountEmail ? state : { draft: null },
      ),
  selectors: {
    selectBreakdownDraft: state => state.draft,
    /** Null without a draft. Unlike the draft, it does not change with each keystroke. */
    selectDraftSavedAtMs: state => state.draft?.savedAtMs ?? null,
  },
});

export const { draftSaved, draftEdited, draftDiscarded } = breakdownSlice.actions;
export const { selectBreakdownDraft, selectDraftSavedAtMs } = breakdownSlice.selectors;
export default breakdownSlice;
