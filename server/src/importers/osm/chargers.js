export const chargerHandler = { matchesTags: () => false, prepareImport: () => () => ({ counts: {} }) };
