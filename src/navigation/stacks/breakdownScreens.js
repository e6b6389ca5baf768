export const BREAKDOWN_SCREENS = [];
