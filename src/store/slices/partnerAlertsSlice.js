import { createSlice } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

/** In the order in which they are requested. */
const REQUIRED_PERMISSIONS = ['backgroundLocation', 'notifications'];

const partnerAlertsSlice = createSlice({
  name: 'partnerAlerts',
  initialState: { hasAcceptedDisclosure: false, missingPermission: null, hasMonitoringFailed: false },
  reducers: {
    partnerAlertStateChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, state => {
      state.hasAcceptedDisclosure = false;
    }),
  selectors: { selectPartnerAlertState: state => state },
});

export const { partnerAlertStateChanged } = partnerAlertsSlice.actions;
export const { selectPartnerAlertState } = partnerAlertsSlice.selectors;

async function findMissingPermission(getStatus) {
  for (const permissionName of REQUIRED_PERMISSIONS) {
    if ((await getStatus(permissionName)) !== 'granted') {
      return permissionName;
    }
  }
  return null;
}

/** Resolves to the first permission that alerts lack, or null. With `shouldPrompt` it asks for each one. */
export function resolveAlertPermissions({ shouldPrompt }) {
  return async (dispatch, getState, { platform }) => {
    const { check, request } = platform.permissions;
    const missingPermission = await findMissingPermission(shouldPrompt ? request : check);
    dispatch(partnerAlertStateChanged({ missingPermission }));
    return missingPermission;
  };
}

export default partnerAlertsSlice;
