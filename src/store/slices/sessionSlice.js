import { createSlice } from '@reduxjs/toolkit';

const sessionSlice = createSlice({
  name: 'session',
  initialState: { accountEmail: null },
  reducers: {
    sessionStarted: (state, { payload }) => ({ accountEmail: payload.accountEmail }),
    /** Every slice with personal data clears it on this action. Payload: `{ isVoluntary }`. */
    sessionEnded: () => ({ accountEmail: null }),
  },
  selectors: {
    selectAccountEmail: state => state.accountEmail,
    selectIsSignedIn: state => state.accountEmail !== null,
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
export const { selectAccountEmail, selectIsSignedIn } = sessionSlice.selectors;
export default sessionSlice;
