import { array, object } from 'yup';
import { baseApi } from '../api/baseApi';
import { abroadMessageSent, casesReceived, casesRemoved, selectCases } from '../store/slices/casesSlice';
import { selectAccountEmail } from '../store/slices/sessionSlice';
import { assistanceCaseSchema } from '../utils/assistanceCaseSchema';

/** @typedef {import('../api/schema').components['schemas']['BreakdownCase']} BreakdownCase */
/** @typedef {import('../api/schema').components['schemas']['AbroadCase']} AbroadCase */

const getCasePath = (caseType, caseId) => `/${caseType}/${encodeURIComponent(caseId)}`;

function createIdempotentPost(url, { idempotencyKey, data }) {
  return { url, method: 'POST', headers: { 'Idempotency-Key': idempotencyKey }, data };
}

/** Resolves to `{ data }` or `{ error }`, or to neither when the account has changed during the request. */
async function waitForResult({ getState, queryFulfilled }) {
  const accountEmail = selectAccountEmail(getState());
  const result = await queryFulfilled.catch(failure => failure);
  return selectAccountEmail(getState()) === accountEmail ? result : {};
}

async function storeCase(caseType, lifecycle) {
  const { data } = await waitForResult(lifecycle);
  if (data) {
    lifecycle.dispatch(casesReceived(caseType, [data]));
  }
}

/** A case that was created during the request is missing from the response, but must stay. */
async function storeCaseList(caseType, lifecycle) {
  const knownCaseIds = selectCases(lifecycle.getState(), caseType).map(knownCase => knownCase.id);
  const { data } = await waitForResult(lifecycle);
  if (data) {
    const caseIds = knownCaseIds.filter(caseId => data.items.every(item => item.id !== caseId));
    lifecycle.dispatch(casesRemoved({ caseType, caseIds }));
    lifecycle.dispatch(casesReceived(caseType, data.items));
  }
}

async function storeMessage(argument, lifecycle) {
  const { data } = await waitForResult(lifecycle);
  if (data) {
    lifecycle.dispatch(abroadMessageSent(data));
  }
}

/** A failure may mean that the case has moved on, that the membership has changed, or that only the response was lost. */
const getTagsAfterFailure = (result, error) => (error ? ['CaseList', 'Profile'] : []);

const defineCaseMutation = (caseType, query) => ({
  query,
  responseSchema: assistanceCaseSchema,
  invalidatesTags: getTagsAfterFailure,
  onQueryStarted: (argument, lifecycle) => storeCase(caseType, lifecycle),
});

/** Every response is merged into the cases slice, which is what screens read. `caseType` is `breakdown` or `abroad`. */
export const caseApi = baseApi.enhanceEndpoints({ addTagTypes: ['Case', 'CaseList'] }).injectEndpoints({
  endpoints: builder => ({
    listCases: builder.query({
      query: caseType => `/${caseType}`,
      responseSchema: object({ items: array(assistanceCaseSchema) }).strict(),
      providesTags: ['CaseList'],
      onQueryStarted: storeCaseList,
    }),
    getCase: builder.query({
      query: ({ caseType, caseId }) => getCasePath(caseType, caseId),
      responseSchema: assistanceCaseSchema,
      providesTags: ['Case'],
      onQueryStarted: ({ caseType }, lifecycle) => storeCase(caseType, lifecycle),
    }),
    requestBreakdownHelp: builder.mutation(
      defineCaseMutation('breakdown', request => createIdempotentPost('/breakdown', request)),
    ),
    correctBreakdownCase: builder.mutation(
      defineCaseMutation('breakdown', ({ caseId, data }) => ({
        url: getCasePath('breakdown', caseId),
        method: 'PATCH',
        data,
      })),
    ),
    cancelBreakdownCase: builder.mutation(
      defineCaseMutation('breakdown', caseId => ({
        url: `${getCasePath('breakdown', caseId)}/cancel`,
        method: 'POST',
      })),
    ),
    requestHelpAbroad: builder.mutation(
      defineCaseMutation('abroad', request => createIdempotentPost('/abroad', request)),
    ),
    sendAbroadMessage: builder.mutation({
      query: ({ caseId, idempotencyKey, text }) =>
        createIdempotentPost(`${getCasePath('abroad', caseId)}/messages`, { idempotencyKey, data: { text } }),
      invalidatesTags: getTagsAfterFailure,
      onQueryStarted: storeMessage,
    }),
  }),
});

/** Returns the PushService of the platform, signed in as the current user. */
export function createUserPushService() {
  return (dispatch, getState, { platform, httpClient: { getAccessToken, refreshAccessToken } }) =>
    platform.createPushService({ apiBaseUrl: platform.apiBaseUrl, getAccessToken, refreshAccessToken });
}
