export const garageHandler = { matchesTags: () => false, prepareImport: () => () => ({ counts: {} }) };
