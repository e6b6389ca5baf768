import { createSlice, nanoid } from '@reduxjs/toolkit';
import { hasSameAnswers, listAnsweredQuestions } from '../../utils/abroadRequest';
import { isOpenCase } from '../../utils/assistanceCase';
import { abroadMessageSent, casesReceived } from './casesSlice';
import { sessionEnded, sessionStarted } from './sessionSlice';

/**
 * What the server has not confirmed: `draft` is `{ idempotencyKey, answers, phone }`, and each of `unsentMessages` is
 * `{ caseId, idempotencyKey, text }`. `replyText` is typed but not yet sent.
 */
const initialState = { accountEmail: null, draft: null, unsentMessages: [], replyText: '' };

/** A draft that was changed after its case was stored stays, so that the change can be sent. */
function isDraftSuperseded(draft, abroadCase) {
  if (abroadCase.idempotencyKey !== draft.idempotencyKey) {
    return isOpenCase(abroadCase);
  }
  return !isOpenCase(abroadCase) || hasSameAnswers(draft.answers, abroadCase);
}

function removeMessages(state, messages) {
  const keys = messages.map(message => message.idempotencyKey);
  state.unsentMessages = state.unsentMessages.filter(message => !keys.includes(message.idempotencyKey));
}

const abroadSlice = createSlice({
  name: 'abroad',
  initialState,
  reducers: {
    questionAnswered: {
      prepare: (question, answer) => ({ payload: { question, answer, idempotencyKey: nanoid() } }),
      reducer(state, { payload: { question, answer, idempotencyKey } }) {
        state.draft ??= { idempotencyKey, answers: {}, phone: null };
        state.draft.answers[question] = answer;
      },
    },
    lastAnswerRemoved({ draft }) {
      delete draft.answers[listAnsweredQuestions(draft.answers).at(-1)];
    },
    callbackNumberEntered({ draft }, { payload: phone }) {
      draft.phone = phone;
    },
    replyEdited(state, { payload: text }) {
      state.replyText = text;
    },
    replySubmitted(state, { payload: message }) {
      state.unsentMessages.push(message);
      state.replyText = '';
    },
  },
  extraReducers: builder =>
    builder
      .addCase(abroadMessageSent, (state, { payload: message }) => removeMessages(state, [message]))
      .addCase(casesReceived, (state, { payload: { caseType, cases } }) => {
        if (caseType !== 'abroad') {
          return;
        }
        removeMessages(
          state,
          cases.flatMap(abroadCase => abroadCase.messages),
        );
        if (state.draft && cases.some(abroadCase => isDraftSuperseded(state.draft, abroadCase))) {
          state.draft = null;
        }
      })
      .addCase(sessionEnded, (state, { payload }) => (payload.isVoluntary ? initialState : state))
      .addCase(sessionStarted, (state, { payload: { accountEmail } }) =>
        state.accountEmail === accountEmail ? state : { ...initialState, accountEmail },
      ),
  selectors: {
    selectAbroadDraft: state => state.draft,
    /** The callback number is stored with the first attempt to send. */
    selectHasUnconfirmedRequest: state => Boolean(state.draft?.phone),
    selectUnsentMessages: state => state.unsentMessages,
    selectReplyText: state => state.replyText,
  },
});

export const { questionAnswered, lastAnswerRemoved, callbackNumberEntered, replyEdited, replySubmitted } =
  abroadSlice.actions;
export const { selectAbroadDraft, selectHasUnconfirmedRequest, selectUnsentMessages, selectReplyText } =
  abroadSlice.selectors;
export default abroadSlice;
