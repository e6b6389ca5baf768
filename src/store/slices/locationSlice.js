import { createSlice } from '@reduxjs/toolkit';
import { MINUTE_MS } from '../../config/constants';
import { sessionEnded } from './sessionSlice';

const locationSlice = createSlice({
  name: 'location',
  initialState: {
    permission: 'unknown',
    position: null,
    lastKnownPosition: null,
    isLocating: false,
    errorCode: null,
  },
  reducers: {
    permissionChanged(state, { payload: permission }) {
      state.permission = permission;
      if (permission !== 'granted') {
        state.position = null;
      }
    },
    locatingStarted: state => ({ ...state, isLocating: true, errorCode: null }),
    positionFound: (state, { payload }) => ({
      ...state,
      isLocating: false,
      position: payload,
      lastKnownPosition: payload,
    }),
    // An earlier fix is no longer the current position: the user may have driven on.
    locatingFailed: (state, { payload }) => ({
      ...state,
      isLocating: false,
      position: null,
      errorCode: payload,
    }),
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, (state, { payload }) => {
      if (payload.isVoluntary) {
        state.lastKnownPosition = null;
      }
    }),
  selectors: { selectLocation: state => state },
});

const { permissionChanged, locatingStarted, positionFound, locatingFailed } = locationSlice.actions;

/** Takes a fix if the permission is granted; never asks for it. Resolves to the position or null. */
export function locateUser({ maximumAgeMs = MINUTE_MS } = {}) {
  return async (dispatch, getState, { platform }) => {
    const permission = await platform.permissions.check('location');
    // Android's check reports a blocked permission as denied; only a request tells them apart.
    if (permission !== 'denied' || selectLocation(getState()).permission !== 'blocked') {
      dispatch(permissionChanged(permission));
    }
    if (permission !== 'granted') {
      return null;
    }

    dispatch(locatingStarted());
    try {
      const position = await platform.location.getCurrentPosition({ maximumAgeMs });
      dispatch(positionFound(position));
      return position;
    } catch (error) {
      dispatch(locatingFailed(error.code));
      return null;
    }
  };
}

/** Shows the system prompt, or the system settings once the prompt is blocked. Resolves to the position or null. */
export function requestLocationAccess(options) {
  return async (dispatch, getState, { platform }) => {
    if (selectLocation(getState()).permission === 'blocked') {
      await platform.permissions.openSettings();
    } else {
      dispatch(permissionChanged(await platform.permissions.request('location')));
    }
    return dispatch(locateUser(options));
  };
}

export const { selectLocation } = locationSlice.selectors;
export default locationSlice;
