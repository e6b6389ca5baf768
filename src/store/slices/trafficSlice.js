import { createSlice } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

const INITIAL_STATE = { isAlongRoute: false, chosenRoute: null };

const trafficSlice = createSlice({
  name: 'traffic',
  initialState: INITIAL_STATE,
  reducers: {
    alongRouteSwitched: (state, { payload: isAlongRoute }) => ({ ...state, isAlongRoute }),
    /** Payload: `{ from, to }`, each `{ lat, lng, label }`. */
    trafficRouteChosen: (state, { payload: { from, to } }) => ({
      isAlongRoute: true,
      chosenRoute: { from, to },
    }),
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => INITIAL_STATE),
  selectors: { selectTrafficFilter: state => state },
});

export const { alongRouteSwitched, trafficRouteChosen } = trafficSlice.actions;
export const { selectTrafficFilter } = trafficSlice.selectors;
export default trafficSlice;
