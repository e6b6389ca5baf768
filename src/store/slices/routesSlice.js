import { createSlice } from '@reduxjs/toolkit';
import { ROUTE_MODES } from '../../utils/routePlan';
import { sessionEnded } from './sessionSlice';

const MAX_RECENT_LOCATION_COUNT = 8;

const routesSlice = createSlice({
  name: 'routes',
  initialState: { modes: ROUTE_MODES, recentLocations: [] },
  reducers: {
    /** The last selected mode stays selected. */
    modeToggled(state, { payload: toggledMode }) {
      const modes = ROUTE_MODES.filter(mode => state.modes.includes(mode) !== (mode === toggledMode));
      if (modes.length > 0) {
        state.modes = modes;
      }
    },
    locationChosen(state, { payload: location }) {
      const otherLocations = state.recentLocations.filter(({ label }) => label !== location.label);
      state.recentLocations = [location, ...otherLocations].slice(0, MAX_RECENT_LOCATION_COUNT);
    },
    recentLocationsCleared: state => ({ ...state, recentLocations: [] }),
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, (state, { payload }) => {
      if (payload.isVoluntary) {
        state.recentLocations = [];
      }
    }),
  selectors: {
    selectRouteModes: state => state.modes,
    selectRecentLocations: state => state.recentLocations,
  },
});

export const { modeToggled, locationChosen, recentLocationsCleared } = routesSlice.actions;
export const { selectRouteModes, selectRecentLocations } = routesSlice.selectors;
export default routesSlice;
