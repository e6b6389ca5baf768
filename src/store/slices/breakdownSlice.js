import { createSlice } from '@reduxjs/toolkit';

export default createSlice({ name: 'breakdown', initialState: {}, reducers: {} });
