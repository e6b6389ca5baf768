import { createSlice } from '@reduxjs/toolkit';

const parkingSlice = createSlice({
  name: 'parking',
  initialState: { reminder: null },
  reducers: {
    reminderScheduled: (state, { payload }) => ({ ...state, reminder: payload }),
    reminderCancelled: state => ({ ...state, reminder: null }),
  },
  selectors: { selectParkingReminder: state => state.reminder },
});

export const { reminderScheduled, reminderCancelled } = parkingSlice.actions;
export const { selectParkingReminder } = parkingSlice.selectors;
export default parkingSlice;
