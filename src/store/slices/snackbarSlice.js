import { createSlice } from '@reduxjs/toolkit';

const snackbarSlice = createSlice({
  name: 'snackbar',
  initialState: { message: null },
  reducers: {
    snackbarShown: (state, { payload }) => ({ message: payload }),
    snackbarDismissed: () => ({ message: null }),
  },
  selectors: { selectSnackbarMessage: state => state.message },
});

export const { snackbarShown, snackbarDismissed } = snackbarSlice.actions;
export const { selectSnackbarMessage } = snackbarSlice.selectors;
export default snackbarSlice;
