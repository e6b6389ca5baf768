export const FUEL_JOBS = [];
