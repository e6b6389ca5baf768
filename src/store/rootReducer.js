import { combineReducers } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import { baseApi } from '../api/baseApi';
import abroadSlice from './slices/abroadSlice';
import breakdownSlice from './slices/breakdownSlice';
import casesSlice from './slices/casesSlice';
import deviceSlice from './slices/deviceSlice';
import favouritesSlice from './slices/favouritesSlice';
import locationSlice from './slices/locationSlice';
import onboardingSlice from './slices/onboardingSlice';
import parkingSlice from './slices/parkingSlice';
import partnerAlertsSlice from './slices/partnerAlertsSlice';
import responseCacheSlice from './slices/responseCacheSlice';
import routesSlice from './slices/routesSlice';
import savedPlansSlice from './slices/savedPlansSlice';
import sessionSlice from './slices/sessionSlice';
import settingsSlice from './slices/settingsSlice';
import snackbarSlice from './slices/snackbarSlice';
import trafficSlice from './slices/trafficSlice';
import { mergeStoredState } from './storedState';

/** Raise it together with a redux-persist `migrate` function whenever a stored slice changes its shape. */
const STORAGE_FORMAT_VERSION = 1;

export function createRootReducer(storage) {
  // Each slice has a storage key of its own, so one damaged value costs no other slice its data.
  // Without `timeout: 0`, a slow read would be given up and the stored value overwritten.
  const persistSlice = (slice, options) =>
    persistReducer(
      {
        key: slice.name,
        keyPrefix: 'wegwart:',
        version: STORAGE_FORMAT_VERSION,
        storage,
        timeout: 0,
        stateReconciler: mergeStoredState,
        ...options,
      },
      slice.reducer,
    );

  return combineReducers({
    [baseApi.reducerPath]: baseApi.reducer,
    device: deviceSlice.reducer,
    snackbar: snackbarSlice.reducer,
    abroad: persistSlice(abroadSlice),
    breakdown: persistSlice(breakdownSlice),
    cases: persistSlice(casesSlice),
    favourites: persistSlice(favouritesSlice),
    location: persistSlice(locationSlice, { whitelist: ['lastKnownPosition'] }),
    onboarding: persistSlice(onboardingSlice),
    parking: persistSlice(parkingSlice),
    partnerAlerts: persistSlice(partnerAlertsSlice),
    responseCache: persistSlice(responseCacheSlice),
    routes: persistSlice(routesSlice),
    savedPlans: persistSlice(savedPlansSlice),
    session: persistSlice(sessionSlice),
    settings: persistSlice(settingsSlice),
    traffic: persistSlice(trafficSlice),
  });
}
