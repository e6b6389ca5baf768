import { createSlice } from '@reduxjs/toolkit';

export default createSlice({ name: 'traffic', initialState: {}, reducers: {} });
