import { createSlice } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    language: 'system',
    theme: 'system',
    units: 'metric',
    preferredFuel: 'diesel',
    areNotificationsEnabled: true,
    homeLocation: null,
    litresPerFill: 45,
    litresPer100Km: 6.5,
    kilogramsPerFill: 15,
    kilogramsPer100Km: 4.5,
  },
  reducers: {
    settingsChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, (state, { payload }) => {
      if (payload.isVoluntary) {
        state.homeLocation = null;
      }
    }),
  selectors: { selectSettings: state => state },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
export default settingsSlice;
