import { createSlice } from '@reduxjs/toolkit';

const deviceSlice = createSlice({
  name: 'device',
  initialState: { isOnline: true, isAppActive: true },
  reducers: {
    deviceChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectIsAppActive: state => state.isAppActive,
  },
});

export const { deviceChanged } = deviceSlice.actions;
export const { selectIsOnline, selectIsAppActive } = deviceSlice.selectors;
export default deviceSlice;
