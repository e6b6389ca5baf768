import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { baseApi } from '../../../src/api/baseApi';
import { createHttpClient } from '../../../src/api/createHttpClient';
import { createPushService } from '../../../src/platform/pushService';
import { endSession } from '../../../src/services/sessionApi';
import sessionSlice from '../../../src/store/slices/sessionSlice';
import workspaceSlice from './workspaceSlice';

const SESSION_KEY = 'wegwart-console:session';

export function createConsoleStore(platform) {
  const httpClient = createHttpClient({
    platform,
    onSessionExpired: () => store.dispatch(endSession({ isVoluntary: false })),
  });
  const store = configureStore({
    reducer: combineSlices(baseApi, sessionSlice, workspaceSlice),
    preloadedState: { session: JSON.parse(sessionStorage.getItem(SESSION_KEY)) ?? undefined },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ thunk: { extraArgument: { httpClient } } }).concat(baseApi.middleware),
  });
  store.subscribe(() => sessionStorage.setItem(SESSION_KEY, JSON.stringify(store.getState().session)));
  setupListeners(store.dispatch);

  return { store, pushService: createPushService({ apiBaseUrl: platform.apiBaseUrl, ...httpClient }) };
}
