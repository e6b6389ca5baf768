import { createSlice } from '@reduxjs/toolkit';

export default createSlice({ name: 'onboarding', initialState: {}, reducers: {} });
