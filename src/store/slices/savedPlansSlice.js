import { createSlice } from '@reduxjs/toolkit';
import { savedRouteApi } from '../../services/savedRouteApi';
import { simplifyOptionLines } from '../../utils/routeOption';
import { sessionEnded } from './sessionSlice';

const INITIAL_STATE = { entriesByRouteId: {} };

/** The last options of each saved route. Unlike the response cache, this keeps them for as long as the route exists. */
const savedPlansSlice = createSlice({
  name: 'savedPlans',
  initialState: INITIAL_STATE,
  reducers: {
    /** The lines are simplified, so that 50 routes fit into one stored value. */
    savedPlanStored(state, { payload: { routeId, options, loadedAtMs } }) {
      const data = { items: options.map(simplifyOptionLines), unavailableModes: [] };
      state.entriesByRouteId[routeId] = { data, loadedAtMs };
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionEnded, () => INITIAL_STATE)
      .addMatcher(savedRouteApi.endpoints.listSavedRoutes.matchFulfilled, (state, { payload }) => {
        for (const routeId of Object.keys(state.entriesByRouteId)) {
          if (!payload.items.some(savedRoute => savedRoute.id === routeId)) {
            delete state.entriesByRouteId[routeId];
          }
        }
      }),
  selectors: { selectSavedPlan: (state, routeId) => state.entriesByRouteId[routeId] },
});

export const { savedPlanStored } = savedPlansSlice.actions;
export const { selectSavedPlan } = savedPlansSlice.selectors;
export default savedPlansSlice;
