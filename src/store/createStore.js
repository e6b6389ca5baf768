import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { baseApi } from '../api/baseApi';
import { createHttpClient } from '../api/createHttpClient';
import { endSession } from '../services/sessionApi';
import { createRootReducer } from './rootReducer';
import { deviceChanged } from './slices/deviceSlice';

/** Thunks receive `{ platform, httpClient, flushStorage }` as their third argument. */
export function createStore(platform) {
  const httpClient = createHttpClient({
    platform,
    onSessionExpired: () => store.dispatch(endSession({ isVoluntary: false })),
  });
  const extraArgument = { platform, httpClient, flushStorage: () => persistor.flush() };
  const store = configureStore({
    reducer: createRootReducer(platform.storage),
    // Both development checks walk the whole state on each action, and the state holds thousands of map items.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
  const persistor = persistStore(store);
  return { store, persistor };
}

/** Mirrors connectivity and app state into the store, which refetches on both. Returns the teardown. */
export function connectStoreToDevice({ dispatch, getState }, platform) {
  const { onOnline, onOffline, onFocus, onFocusLost } = baseApi.internalActions;
  const unsubscribeConnectivity = platform.connectivity.subscribe(isOnline => {
    if (isOnline !== getState().device.isOnline) {
      dispatch(deviceChanged({ isOnline }));
      dispatch(isOnline ? onOnline() : onOffline());
    }
  });
  const unsubscribeAppState = platform.appState.subscribe(isAppActive => {
    dispatch(deviceChanged({ isAppActive }));
    dispatch(isAppActive ? onFocus() : onFocusLost());
  });
  return () => {
    unsubscribeConnectivity();
    unsubscribeAppState();
    dispatch(baseApi.util.resetApiState());
  };
}
