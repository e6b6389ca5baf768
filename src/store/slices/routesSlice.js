import { createSlice } from '@reduxjs/toolkit';

export default createSlice({ name: 'routes', initialState: {}, reducers: {} });
