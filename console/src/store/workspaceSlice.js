import { createSlice, nanoid } from '@reduxjs/toolkit';
import { sessionEnded } from '../../../src/store/slices/sessionSlice';

const initialState = { isSessionExpired: false, replyDrafts: {}, toast: null };

const workspaceSlice = createSlice({
  name: 'workspace',
  initialState,
  reducers: {
    /** Each wording gets its own key, so that a retry sends nothing twice and an edit is not dropped. */
    replyDraftChanged: {
      prepare: ({ caseId, text }) => ({ payload: { caseId, text, idempotencyKey: nanoid() } }),
      reducer: (state, { payload }) => {
        state.replyDrafts[payload.caseId] = payload;
      },
    },
    replySent: (state, { payload }) => {
      delete state.replyDrafts[payload.caseId];
    },
    toastShown: (state, { payload }) => {
      state.toast = { text: payload };
    },
    toastHidden: state => {
      state.toast = null;
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, (state, { payload }) => ({
      ...initialState,
      isSessionExpired: !payload.isVoluntary,
    })),
  selectors: {
    selectIsSessionExpired: state => state.isSessionExpired,
    selectReplyDraft: (state, caseId) => state.replyDrafts[caseId],
    selectToast: state => state.toast,
  },
});

export const { replyDraftChanged, replySent, toastHidden, toastShown } = workspaceSlice.actions;
export const { selectIsSessionExpired, selectReplyDraft, selectToast } = workspaceSlice.selectors;
export default workspaceSlice;
