import { createSlice } from '@reduxjs/toolkit';

export default createSlice({ name: 'parking', initialState: {}, reducers: {} });
