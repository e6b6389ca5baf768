import { baseApi } from '../api/baseApi';
import { selectAccountEmail, sessionEnded, sessionStarted } from '../store/slices/sessionSlice';

const sessionApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    createSession: builder.mutation({ query: data => ({ url: '/auth/login', method: 'POST', data }) }),
    deleteSession: builder.mutation({ query: data => ({ url: '/auth/logout', method: 'POST', data }) }),
  }),
});

/** Stores the tokens that sign-in, sign-up or a password reset returned for `email`. */
export function startSession({ email, tokens }) {
  return async (dispatch, getState, { httpClient }) => {
    // A link can open the sign-in screen during a session, whose data must not pass to the new account.
    if (selectAccountEmail(getState())) {
      await dispatch(signOut());
    }
    await httpClient.setTokens({ accessToken: tokens.accessToken, refreshToken: tokens.refreshToken });
    dispatch(sessionStarted({ accountEmail: email.trim().toLowerCase() }));
  };
}

/** Rejects with an ApiError. */
export function signIn({ email, password }) {
  return async dispatch => {
    const request = sessionApi.endpoints.createSession.initiate({ email, password }, { track: false });
    await dispatch(startSession({ email, tokens: await dispatch(request).unwrap() }));
  };
}

export function endSession({ isVoluntary }) {
  return (dispatch, getState) => {
    if (selectAccountEmail(getState())) {
      dispatch(sessionEnded({ isVoluntary }));
      dispatch(baseApi.util.resetApiState());
    }
  };
}

/** Works offline too: the server is told afterwards, if it can be reached. */
export function signOut() {
  return async (dispatch, getState, { httpClient }) => {
    const tokens = await httpClient.getTokens();
    await httpClient.setTokens(null);
    dispatch(endSession({ isVoluntary: true }));
    if (tokens) {
      dispatch(
        sessionApi.endpoints.deleteSession.initiate({ refreshToken: tokens.refreshToken }, { track: false }),
      );
    }
  };
}
