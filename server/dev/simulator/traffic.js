export const TRAFFIC_JOBS = [];
