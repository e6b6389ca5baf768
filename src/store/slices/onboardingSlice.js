import { createSlice } from '@reduxjs/toolkit';

const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState: { isCompleted: false },
  reducers: {
    onboardingCompleted: state => ({ ...state, isCompleted: true }),
  },
  selectors: { selectIsOnboardingCompleted: state => state.isCompleted },
});

export const { onboardingCompleted } = onboardingSlice.actions;
export const { selectIsOnboardingCompleted } = onboardingSlice.selectors;
export default onboardingSlice;
