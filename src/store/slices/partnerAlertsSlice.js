import { createSlice } from '@reduxjs/toolkit';

export default createSlice({ name: 'partnerAlerts', initialState: {}, reducers: {} });
