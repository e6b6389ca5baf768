export const BREAKDOWN_JOBS = [];
