export const ABROAD_JOBS = [];
