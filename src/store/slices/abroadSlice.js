import { createSlice } from '@reduxjs/toolkit';

export default createSlice({ name: 'abroad', initialState: {}, reducers: {} });
