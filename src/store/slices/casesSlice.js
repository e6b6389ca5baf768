import { createSlice } from '@reduxjs/toolkit';
import { compareNewestFirst, isOpenCase, isOutdatedUpdate } from '../../utils/assistanceCase';
import { sessionEnded } from './sessionSlice';

/** The user's cases by `caseType`, newest first, each with the `receivedAtMs` of its last confirmation. */
const initialState = { breakdown: [], abroad: [] };

function mergeCase(knownCases, receivedCase) {
  const index = knownCases.findIndex(knownCase => knownCase.id === receivedCase.id);
  if (index === -1) {
    knownCases.push(receivedCase);
    knownCases.sort(compareNewestFirst);
  } else if (!isOutdatedUpdate(knownCases[index], receivedCase)) {
    knownCases[index] = receivedCase;
  }
}

const casesSlice = createSlice({
  name: 'cases',
  initialState,
  reducers: {
    casesReceived: {
      prepare: (caseType, cases) => ({ payload: { caseType, cases, receivedAtMs: Date.now() } }),
      reducer(state, { payload: { caseType, cases, receivedAtMs } }) {
        cases.forEach(receivedCase => mergeCase(state[caseType], { ...receivedCase, receivedAtMs }));
      },
    },
    casesRemoved(state, { payload: { caseType, caseIds } }) {
      state[caseType] = state[caseType].filter(knownCase => !caseIds.includes(knownCase.id));
    },
    abroadMessageSent(state, { payload: message }) {
      const messages = state.abroad.find(knownCase => knownCase.id === message.caseId)?.messages;
      if (messages?.every(knownMessage => knownMessage.id !== message.id)) {
        messages.push(message);
      }
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectCases: (state, caseType) => state[caseType],
    selectCase: (state, caseType, caseId) => state[caseType].find(knownCase => knownCase.id === caseId),
    selectOpenCase: (state, caseType) => state[caseType].find(isOpenCase),
  },
});

export const { casesReceived, casesRemoved, abroadMessageSent } = casesSlice.actions;
export const { selectCases, selectCase, selectOpenCase } = casesSlice.selectors;
export default casesSlice;
