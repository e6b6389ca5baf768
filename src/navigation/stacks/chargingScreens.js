export const CHARGING_SCREENS = [];
