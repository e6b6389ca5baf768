import { createSlice } from '@reduxjs/toolkit';

export default createSlice({ name: 'favourites', initialState: {}, reducers: {} });
