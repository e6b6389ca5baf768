export const TRAFFIC_SCREENS = [];
