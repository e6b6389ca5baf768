export const fuelStationHandler = { matchesTags: () => false, prepareImport: () => () => ({ counts: {} }) };
